// ─── Ringing back: one caller in the list ────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RingBack } from '#domain/model/ringBack';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { useIsCramped } from '../../theme/useIsCramped';
import { CallerMark } from '../calls/CallerMark';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import { RingBackButton } from './RingBackButton';
import { RingBackStatus } from './RingBackStatus';
import { triesText } from './ringBackText';

export function RingBackRow({ entry }: { entry: RingBack }): ReactNode {
  const navigation = useNavigation();
  const name = usePartyName(entry.id, entry.misses[0]?.callerName ?? null);
  const cramped = useIsCramped();

  return (
    <Row
      title={name}
      leading={!cramped && <CallerMark name={name} number={entry.id} size={42} />}
      detail={
        <>
          <Words kind="hint" tone="quiet">
            {triesText(entry)}
          </Words>
          <RingBackStatus entry={entry} />
        </>
      }
      opens={entry.id}
      onPress={() => navigation.navigate('RingBack', { number: entry.id })}
      actions={entry.isOpen && <RingBackButton entry={entry} label={`Ring back ${name}`} />}
    />
  );
}

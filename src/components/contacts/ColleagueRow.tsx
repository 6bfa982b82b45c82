// ─── Component: a colleague in a list, with their presence ───────────────────

import type { ReactNode } from 'react';

import type { Extension } from '#domain/model/extension';
import { useAccount } from '../../context/AccountContext';
import { placeCall } from '../../services/calling/placeCall';
import { RoundButton } from '../ui/RoundButton';
import { Row, type RowProps } from '../ui/Row';
import { Words } from '../ui/Words';
import { PresenceAvatar, PresenceLine } from './Presence';

interface ColleagueRowProps extends Pick<RowProps, 'onPress'> {
  extension: Extension;
  note?: string;
  /** In place of the Call button. */
  actions?: ReactNode;
}

export function ColleagueRow({ extension, note, actions, onPress }: ColleagueRowProps): ReactNode {
  const { id, name, number } = extension;
  const isOwn = id === useAccount().user.extensionId;
  const call = (
    <RoundButton icon="call-outline" label={`Call ${name}`} onPress={() => placeCall(number)} />
  );

  return (
    <Row
      title={isOwn ? `${name} (you)` : name}
      leading={<PresenceAvatar extension={extension} />}
      detail={
        <>
          <PresenceLine extension={extension} />
          {note !== undefined && (
            <Words kind="hint" tone="warning">
              {note}
            </Words>
          )}
        </>
      }
      actions={!isOwn && (actions ?? call)}
      opens={id}
      onPress={onPress}
    />
  );
}

// ─── Call: the small card that floats over the app ───────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePartyName } from '../../hooks/contacts/usePartyName';
import type { Call } from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { setMinimised } from '../../stores/callStore';
import { CallerMark } from '../calls/CallerMark';
import { Words } from '../ui/Words';
import { CallStatus } from './CallStatus';
import { FloatingCard } from './FloatingCard';

export function MinimisedCall({ call }: { call: Call }): ReactNode {
  const name = usePartyName(call.number, call.name);
  return (
    <FloatingCard
      label="Minimised call"
      open={{ label: `Return to the call with ${name}`, run: () => setMinimised(false) }}
      end={{ label: 'Hang up', run: () => dispatch({ type: 'hangUp', id: call.id }) }}
    >
      <CallerMark name={name} number={call.number} size={44} />
      <Words kind="tag" centred numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {name}
      </Words>
      <CallStatus call={call} kind="tag" />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ name: { alignSelf: 'stretch' } });

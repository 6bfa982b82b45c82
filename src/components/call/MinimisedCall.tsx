// ─── Call: the small card that floats over the app ───────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePartyName } from '../../hooks/contacts/usePartyName';
import type { Call } from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { setMinimised } from '../../stores/callStore';
import { SPACE } from '../../theme/metrics';
import { Monogram } from '../ui/Monogram';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { CallStatus } from './CallStatus';
import { FloatingCard } from './FloatingCard';
import { HangUpButton } from './RoundControl';

export function MinimisedCall({ call }: { call: Call }): ReactNode {
  const name = usePartyName(call.number, call.name);
  return (
    <FloatingCard label="Minimised call">
      <Tap
        aria-label={`Return to the call with ${name}`}
        onPress={() => setMinimised(false)}
        style={styles.face}
      >
        <Monogram name={name} size={44} />
        <Words kind="tag" centred numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Words>
        <CallStatus call={call} kind="tag" />
      </Tap>
      <HangUpButton
        onPress={() => dispatch({ type: 'hangUp', id: call.id })}
        style={styles.hangUp}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
  name: { alignSelf: 'stretch' },
  hangUp: { alignSelf: 'center' },
});

// ─── Call: taking a screened call, or sending it to voicemail ────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREENING_KEYS } from '#domain/model/call';
import type { Call } from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { useCallStore } from '../../stores/callStore';
import { SPACE } from '../../theme/metrics';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { CallControls } from './CallControls';
import { RoundControl } from './RoundControl';

const BUTTON_SIZE = 72;

export function ScreeningChoices({ call }: { call: Call }): ReactNode {
  const [accepted, setAccepted] = useState(false);
  const canSendKeys = useCallStore(({ line }) => line === 'ready') && call.phase === 'connected';
  const press = (keys: string): void => dispatch({ type: 'press', id: call.id, keys });

  function accept(): void {
    press(SCREENING_KEYS.accept);
    setAccepted(true);
  }

  // Show the controls at once, since the sound connects before the server reports the acceptance.
  if (accepted) return <CallControls call={call} />;
  return (
    <Stack gap="lg" style={styles.choices}>
      <Notice icon="ear" text="Listen for the caller’s name. They can’t hear you yet." />
      <Stack across style={styles.buttons}>
        <RoundControl
          fill="danger"
          icon="recording"
          label="Send to voicemail"
          size={BUTTON_SIZE}
          disabled={!canSendKeys}
          onPress={() => press(SCREENING_KEYS.voicemail)}
        />
        <RoundControl
          fill="success"
          icon="call"
          label="Accept"
          size={BUTTON_SIZE}
          disabled={!canSendKeys}
          onPress={accept}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  choices: { paddingBottom: SPACE.lg },
  buttons: { alignItems: 'flex-start' },
});

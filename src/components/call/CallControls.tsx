// ─── Call: mute, keypad, speaker, hold, transfer, add and hang up ────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import {
  canCommand,
  canTransfer,
  isHeld,
  isLive,
  type Call,
} from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { SPACE } from '../../theme/metrics';
import { Stack } from '../ui/Stack';
import { AudioRouteControl } from './AudioRouteControl';
import { DestinationSheet } from './DestinationSheet';
import { KeypadSheet } from './KeypadSheet';
import { HangUpButton, RoundControl } from './RoundControl';

export function CallControls({ call }: { call: Call }): ReactNode {
  const { id, muted } = call;
  const short = useIsShortScreen();
  const [sheet, setSheet] = useState<'keypad' | 'transfer' | 'add' | null>(null);
  const close = (): void => setSheet(null);

  const held = isHeld(call);
  const connected = call.phase === 'connected';

  return (
    <Stack gap={short ? 'row' : 'lg'} style={!short && styles.roomy}>
      {call.mode === 'voip' && (
        <Stack across>
          <RoundControl
            icon={muted ? 'mic-off' : 'mic'}
            label="Mute"
            on={muted}
            disabled={!isLive(call)}
            onPress={() => dispatch({ type: 'mute', id, muted: !muted })}
          />
          <RoundControl
            icon="keypad"
            label="Keypad"
            disabled={!connected}
            onPress={() => setSheet('keypad')}
          />
          <AudioRouteControl disabled={!isLive(call)} />
        </Stack>
      )}
      <Stack across>
        <RoundControl
          icon={held ? 'play' : 'pause'}
          label={held ? 'Resume' : 'Hold'}
          fill={held ? 'brand' : undefined}
          disabled={!canCommand(call)}
          onPress={() => dispatch({ type: 'hold', id, held: !held })}
        />
        <RoundControl
          icon="arrow-redo"
          label="Transfer"
          disabled={!canTransfer(call)}
          onPress={() => setSheet('transfer')}
        />
        <RoundControl
          icon="person-add"
          label="Add person"
          disabled={!canCommand(call)}
          onPress={() => setSheet('add')}
        />
      </Stack>
      <HangUpButton
        size={short ? 58 : 72}
        onPress={() => dispatch({ type: 'hangUp', id })}
        style={styles.hangUp}
      />

      {connected && sheet === 'keypad' && <KeypadSheet callId={id} onClose={close} />}
      {connected && (sheet === 'transfer' || sheet === 'add') && (
        <DestinationSheet call={call} purpose={sheet} onClose={close} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingHorizontal: SPACE.row, paddingBottom: SPACE.lg },
  hangUp: { alignSelf: 'center' },
});

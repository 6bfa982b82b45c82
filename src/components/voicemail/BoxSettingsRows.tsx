// ─── Component: one box's PIN and e-mail forwarding ──────────────────────────

import { useState, type ReactNode } from 'react';

import type { VoicemailBox } from '#domain/model/voicemail';
import { useAccount } from '../../context/AccountContext';
import { useBoxSettings } from '../../hooks/voicemail/useBoxSettings';
import { setEmailForwarding } from '../../services/voicemail/boxSettings';
import { showFailure } from '../../stores/toastStore';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { SwitchRow } from '../ui/SwitchRow';
import { PinSheet } from './PinSheet';

export function BoxSettingsRows({ box }: { box: VoicemailBox }): ReactNode {
  const { user } = useAccount();
  const { loading, hasPin, pin, emailOn, emailUnsent } = useBoxSettings(box.id);
  const [editing, setEditing] = useState(false);
  const [revealed, setRevealed] = useState(false);

  function pinStatus(): string {
    if (loading) return 'Checking…';
    if (revealed && pin) return pin;
    return hasPin ? 'Set' : 'Not set';
  }

  return (
    <>
      <Row
        icon="keypad-outline"
        title="PIN"
        detail={pinStatus()}
        onPress={() => setEditing(true)}
        actions={
          pin !== undefined && (
            <RoundButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide PIN' : 'Show PIN'}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
      <SwitchRow
        icon="mail-outline"
        title="Forward to e-mail"
        detail={user.email}
        disabled={loading}
        on={emailOn}
        unsent={emailUnsent}
        onChange={(on) => setEmailForwarding(box.id, on).catch(showFailure)}
      />
      <PinSheet open={editing} box={box} hasPin={hasPin} onClose={() => setEditing(false)} />
    </>
  );
}

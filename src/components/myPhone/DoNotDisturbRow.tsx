// ─── My phone: the Do Not Disturb switch ─────────────────────────────────────

import type { ReactNode } from 'react';

import { useCallHandling } from '../../hooks/myPhone/useCallHandling';
import { SwitchRow } from '../ui/SwitchRow';

export function DoNotDisturbRow(): ReactNode {
  const [handling, change] = useCallHandling();
  return (
    <SwitchRow
      icon="moon-outline"
      title="Do Not Disturb"
      detail="Send every call to voicemail"
      on={handling.doNotDisturb}
      onChange={(doNotDisturb) => change({ doNotDisturb })}
    />
  );
}

// ─── My phone: the Do Not Disturb switch ─────────────────────────────────────

import type { ReactNode } from 'react';

import { useCallHandling } from '../../hooks/myPhone/useCallHandling';
import { SwitchRow } from '../ui/SwitchRow';

export function DoNotDisturbRow(): ReactNode {
  const doNotDisturb = useCallHandling('doNotDisturb');
  return (
    <SwitchRow
      icon="moon-outline"
      title="Do Not Disturb"
      detail="Send every call to voicemail"
      {...doNotDisturb}
    />
  );
}

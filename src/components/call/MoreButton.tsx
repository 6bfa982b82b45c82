// ─── Call: the menu of what else can be done with a call ─────────────────────

import { useState, type ReactNode } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useIsStranger } from '../../hooks/customers/useIsStranger';
import { useAction } from '../../hooks/data/useAction';
import { navigationRef } from '../../navigation/navigationRef';
import { commandCall, moveToCarrier } from '../../services/calling/callCommands';
import type { Call } from '../../services/calling/machine/call';
import { setMinimised } from '../../stores/callStore';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { RoundButton } from '../ui/RoundButton';

function saveAsCustomer({ number }: Call): void {
  setMinimised(true);
  navigationRef.navigate('CustomerEditor', { number });
}

export function MoreButton({ call }: { call: Call }): ReactNode {
  const [open, setOpen] = useState(false);
  const { run, busy } = useAction((command: () => Promise<void>) => command());
  const hasDeskPhone = Boolean(useAccount().extension?.deskDeviceId);
  const isStranger = useIsStranger(call.number);

  const items: MenuItem[] = [];
  if (!call.server?.others.length) {
    items.push({
      icon: 'people',
      title: 'Park',
      detail: 'Holds the call for any colleague to take. It rings you back if nobody does.',
      run: () => run(() => commandCall(call, { kind: 'park' })),
    });
  }
  if (hasDeskPhone) {
    items.push({
      icon: 'desktop',
      title: 'Move to desk phone',
      detail: 'Rings your desk phone, and the call carries on there.',
      run: () => run(() => commandCall(call, { kind: 'moveToDesk' })),
    });
  }
  if (call.mode === 'voip') {
    items.push({
      icon: 'cellular',
      title: 'Move to carrier',
      detail: 'Rings your mobile, and the call carries on there.',
      run: () => run(() => moveToCarrier(call)),
    });
  }
  if (isStranger) {
    items.push({
      icon: 'person-add',
      title: 'Save as customer',
      detail: 'The call carries on while you type.',
      run: () => saveAsCustomer(call),
    });
  }

  if (items.length === 0) return null;
  return (
    <>
      <RoundButton
        icon="ellipsis-horizontal"
        tone="ink"
        label="More"
        busy={busy}
        onPress={() => setOpen(true)}
      />
      <MenuSheet open={open} title="This call" items={items} onClose={() => setOpen(false)} />
    </>
  );
}

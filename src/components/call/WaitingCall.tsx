// ─── Call: the call that waits behind the one in front ───────────────────────

import type { ReactNode } from 'react';

import { usePartyName } from '../../hooks/contacts/usePartyName';
import { isLive, type Call } from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { RoundButton } from '../ui/RoundButton';
import { CallCard } from './CallCard';
import { HangUpButton } from './RoundControl';

export function WaitingCall({ call }: { call: Call }): ReactNode {
  const { id } = call;
  const name = usePartyName(call.number, call.name);

  if (!isLive(call)) {
    return (
      <CallCard name={name} status="Hung up while on hold" tone="danger" role="alert">
        <RoundButton
          icon="close"
          tone="ink"
          label="Dismiss"
          onPress={() => dispatch({ type: 'dismiss', id })}
        />
      </CallCard>
    );
  }
  return (
    <CallCard name={name} status="On hold" tone="warning">
      <RoundButton
        fill="brand"
        icon="swap-vertical"
        label={`Swap to ${name}`}
        onPress={() => dispatch({ type: 'hold', id, held: false })}
      />
      <HangUpButton
        label={`End the call with ${name}`}
        onPress={() => dispatch({ type: 'hangUp', id })}
      />
    </CallCard>
  );
}

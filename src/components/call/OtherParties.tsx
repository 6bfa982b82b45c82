// ─── Call: added people, and someone being asked about a transfer ────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CallCommand } from '#domain/api/callControl';
import type { ActiveCall } from '#domain/model/call';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { useAction } from '../../hooks/data/useAction';
import { commandCall } from '../../services/calling/callCommands';
import type { Call } from '../../services/calling/machine/call';
import { Button } from '../ui/Button';
import { Monogram } from '../ui/Monogram';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { HangUpButton } from './RoundControl';

function OtherParty({
  call,
  party,
}: {
  call: Call;
  party: ActiveCall['others'][number];
}): ReactNode {
  const name = usePartyName(party.remoteE164, party.remoteName);
  const { run, busy } = useAction((command: CallCommand) => commandCall(call, command));
  const isRinging = party.state === 'ringing';
  const row = { title: name, leading: <Monogram name={name} size={40} /> };

  if (party.role === 'added') {
    const drop = (): void => run({ kind: 'dropParty', partyId: party.id });
    return (
      <Row
        {...row}
        detail={isRinging ? 'Ringing…' : 'In this call'}
        actions={<HangUpButton label={`Drop ${name}`} busy={busy} onPress={drop} />}
      />
    );
  }
  return (
    <Stack gap="row">
      <Row {...row} highlighted detail={isRinging ? 'Ringing…' : 'Talking privately'} />
      <Stack across gap="row">
        <Button
          look="glass"
          label="Cancel"
          aria-label="Cancel transfer"
          disabled={busy}
          onPress={() => run({ kind: 'cancelTransfer' })}
        />
        <Button
          label="Complete transfer"
          disabled={busy || isRinging}
          onPress={() => run({ kind: 'completeTransfer' })}
          style={styles.wide}
        />
      </Stack>
    </Stack>
  );
}

export function OtherParties({ call }: { call: Call }): ReactNode {
  return call.server?.others.map((party) => (
    <OtherParty key={party.id} call={call} party={party} />
  ));
}

const styles = StyleSheet.create({ wide: { flex: 1 } });

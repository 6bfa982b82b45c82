// ─── Calls: live calls that one tap brings to this phone ─────────────────────

import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { ActiveCall } from '#domain/model/call';
import type { ParkedCall, RingingCall } from '#domain/model/takeableCall';
import { useCallsElsewhere } from '../../hooks/calls/useCallsElsewhere';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { useAction } from '../../hooks/data/useAction';
import { switchToMobile, takeCall } from '../../services/calling/placeCall';
import { SPACE } from '../../theme/metrics';
import { CallCard } from '../call/CallCard';
import { Elapsed } from '../call/Elapsed';
import { RecordingControl } from '../recording/RecordingControl';
import { Button } from '../ui/Button';

/** Further cards scroll, so that the dialpad and the log keep their room. */
const MOST_OF_WINDOW = 0.28;

function DeskCard({ call }: { call: ActiveCall }): ReactNode {
  const name = usePartyName(call.remoteE164, call.remoteName);
  const move = useAction(() => switchToMobile(call));
  const isActive = call.state === 'active';
  const state = isActive ? <Elapsed since={call.answeredAt ?? call.startedAt} /> : 'on hold';

  return (
    <CallCard
      name={name}
      status={<>Desk phone · {state}</>}
      tone={isActive ? 'success' : 'warning'}
    >
      <Button
        label="Switch to mobile"
        disabled={!isActive}
        busy={move.busy}
        onPress={move.run}
        style={styles.action}
      />
    </CallCard>
  );
}

export function ParkedCard({ call }: { call: ParkedCall }): ReactNode {
  const name = usePartyName(call.remoteE164, call.remoteName);
  const take = useAction(() => takeCall(call, 'park'));
  const status = (
    <>
      <Elapsed since={call.since} /> · Parked on {call.code} by {call.parkedByName}
    </>
  );

  return (
    <CallCard name={name} status={status} tone="warning">
      <Button
        label="Take"
        aria-label={`Take the call with ${name}`}
        busy={take.busy}
        onPress={take.run}
        style={styles.action}
      />
    </CallCard>
  );
}

function RingingCard({ call }: { call: RingingCall }): ReactNode {
  const name = usePartyName(call.remoteE164, call.remoteName);
  const take = useAction(() => takeCall(call, 'teammate'));

  return (
    <CallCard name={name} status={`Ringing ${call.extensionName}`} tone="success">
      <Button
        label="Pick up"
        aria-label={`Pick up the call from ${name}`}
        busy={take.busy}
        onPress={take.run}
        style={styles.action}
      />
    </CallCard>
  );
}

export function OtherPhonesCards(): ReactNode {
  const { onDesk, ringing } = useCallsElsewhere();
  return (
    <>
      {onDesk.map((call) => (
        <Fragment key={call.id}>
          <DeskCard call={call} />
          <RecordingControl call={call} />
        </Fragment>
      ))}
      {ringing.map((call) => (
        <RingingCard key={call.id} call={call} />
      ))}
    </>
  );
}

export function CallsElsewhere(): ReactNode {
  const { parked, count } = useCallsElsewhere();
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;

  if (count === 0) return null;
  return (
    <ScrollView style={{ maxHeight }} contentContainerStyle={styles.cards}>
      <OtherPhonesCards />
      {parked.map((call) => (
        <ParkedCard key={call.callId} call={call} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  action: { minWidth: 88, maxWidth: '48%', paddingVertical: SPACE.xs },
});

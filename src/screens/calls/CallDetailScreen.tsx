// ─── Screen: one call, and how it was handled ────────────────────────────────

import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import type { CallLog } from '#domain/model/call';
import { eventsOfType } from '#domain/model/callEvent';
import { MAX_BLOCKED_NUMBERS } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { PartyHeading } from '../../components/call/PartyHeading';
import { DIRECTIONS, outcomeText } from '../../components/calls/callLogLooks';
import { CallParticulars } from '../../components/calls/CallParticulars';
import { CallVoicemail } from '../../components/calls/CallVoicemail';
import { SaveCustomerButton } from '../../components/customers/SaveCustomerButton';
import { FollowUp } from '../../components/history/FollowUp';
import { Pending } from '../../components/list/Pending';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { CallRecordingCard } from '../../components/recording/CallRecordingCard';
import { ReturnedNote } from '../../components/ringBack/ReturnedNote';
import { Fact } from '../../components/ui/Fact';
import { RoundButton } from '../../components/ui/RoundButton';
import { Stack } from '../../components/ui/Stack';
import { useAccount } from '../../context/AccountContext';
import { useCallLog } from '../../hooks/calls/useCallLog';
import { useAction } from '../../hooks/data/useAction';
import { useParams } from '../../navigation/useParams';
import { placeCall } from '../../services/calling/placeCall';
import { blockingReceipt, setBlocked } from '../../services/session/preferences';
import { showDone } from '../../stores/toastStore';
import { lengthInUnits, momentText } from '../../utils/timeText';

const ACTION = { captioned: true, size: 56 };

function BlockButton({ number }: { number: string }): ReactNode {
  const { blockedNumbers } = useAccount().user.preferences;
  const isBlocked = blockedNumbers.includes(number);

  const toggle = useAction(async () => {
    if (!isBlocked && blockedNumbers.length >= MAX_BLOCKED_NUMBERS) {
      throw new Refusal('resource-exhausted', 'Your blocked list is full. Unblock a number first.');
    }
    await setBlocked(number, !isBlocked, blockingReceipt(!isBlocked));
  });

  const label = isBlocked ? 'Unblock' : 'Block';
  return <RoundButton {...ACTION} icon="ban" tone="danger" label={label} onPress={toggle.run} />;
}

function Actions({ number }: { number: string }): ReactNode {
  const copy = useAction(async () => {
    await setStringAsync(number);
    showDone('Number copied');
  });

  return (
    <Stack across centred gap="xl">
      <RoundButton
        {...ACTION}
        fill="success"
        icon="call"
        label="Call back"
        onPress={() => placeCall(number)}
      />
      <RoundButton {...ACTION} icon="copy-outline" label="Copy" onPress={copy.run} />
      {number.startsWith('+') && <BlockButton number={number} />}
    </Stack>
  );
}

function Detail({ call }: { call: CallLog }): ReactNode {
  const { direction, remoteE164, callerIdUsed } = call;
  const outcome = outcomeText(call);
  const message = eventsOfType(call.events ?? [], 'messageLeft').at(-1);
  const [recorded] = eventsOfType(call.events ?? [], 'recordingStarted');

  return (
    <Scroller>
      <PartyHeading number={remoteE164} name={call.remoteName} size={76} />
      <ReturnedNote returned={call.returned} centred />
      {remoteE164 !== '' && <Actions number={remoteE164} />}
      <SaveCustomerButton number={remoteE164} name={call.remoteName} />
      {recorded && <CallRecordingCard callId={recorded.callId} expected />}
      {message && <CallVoicemail message={message} />}
      <FollowUp kind="call" number={remoteE164} name={call.remoteName} at={call.startedAt} />
      <CallParticulars call={call} businessE164={callerIdUsed}>
        <Fact name="When" value={momentText(call.startedAt)} />
        {direction !== 'missed' && (
          <>
            {outcome ? (
              <Fact name="Outcome" value={outcome} />
            ) : (
              <Fact name="Duration" value={lengthInUnits(call.durationSec)} />
            )}
            <Fact name="Mode" value={call.mode === 'voip' ? 'VoIP' : 'Carrier'} />
          </>
        )}
      </CallParticulars>
    </Scroller>
  );
}

export function CallDetailScreen(): ReactNode {
  const { row: call, ...status } = useCallLog(useParams<'CallDetail'>().callLogId);
  return (
    <Page title={call ? `${DIRECTIONS[call.direction].label} call` : 'Call'}>
      {call ? (
        <Detail call={call} />
      ) : (
        <Pending
          status={status}
          empty={{
            icon: 'call-outline',
            title: 'Call not found',
            hint: 'Look for it under Recent.',
          }}
        />
      )}
    </Page>
  );
}

// ─── Screen: the company’s record of one call ────────────────────────────────

import type { ReactNode } from 'react';

import { localTimeOf } from '#domain/localTime';
import { eventsOfType } from '#domain/model/callEvent';
import { callRecordsOf, type CallRecord } from '#domain/model/callRecord';
import { handlingText, kindText } from '#domain/reports/callText';
import { dateText } from '#domain/reports/periods';
import { PartyHeading } from '../../../components/call/PartyHeading';
import { CallParticulars } from '../../../components/calls/CallParticulars';
import { HistoryButton } from '../../../components/history/HistoryButton';
import { Pending } from '../../../components/list/Pending';
import { Page } from '../../../components/page/Page';
import { Scroller } from '../../../components/page/Scroller';
import { CallRecordingCard } from '../../../components/recording/CallRecordingCard';
import { Fact } from '../../../components/ui/Fact';
import { useAccount } from '../../../context/AccountContext';
import { useLiveDocument } from '../../../hooks/data/useLiveDocument';
import { useParams } from '../../../navigation/useParams';
import { lengthInUnits } from '../../../utils/timeText';

function Detail({ call }: { call: CallRecord }): ReactNode {
  const { timeZone } = useAccount().company;
  const { direction, outsideE164, businessE164, returned, talkSec } = call;
  const wasRecorded = eventsOfType(call.events, 'recordingStarted').some(
    ({ callId }) => callId === call.id,
  );
  const onCompanyClock = (at: number): string => {
    const { date, time } = localTimeOf(at, timeZone);
    return `${dateText(date)}, ${time}`;
  };

  return (
    <Scroller>
      {outsideE164 !== null && (
        <>
          <PartyHeading number={outsideE164} name={call.outsideName} size={76} />
          <HistoryButton number={outsideE164} />
        </>
      )}
      <CallRecordingCard callId={call.id} expected={wasRecorded} />
      <CallParticulars call={call} businessE164={businessE164} tabIndex={0}>
        <Fact name="When" value={onCompanyClock(call.startedAt)} />
        <Fact name="Outcome" value={handlingText(call)} />
        {returned && (
          <Fact name="Rung back" value={`${returned.by.name}, ${onCompanyClock(returned.at)}`} />
        )}
        {direction === 'in' && call.kind === 'voice' && (
          <Fact name="Wait" value={lengthInUnits(call.waitSec)} />
        )}
        {talkSec > 0 && <Fact name="Talk time" value={lengthInUnits(talkSec)} />}
      </CallParticulars>
    </Scroller>
  );
}

export function CallRecordScreen(): ReactNode {
  const { company } = useAccount();
  const { callId } = useParams<'AdminCall'>();
  const { row: call, ...status } = useLiveDocument(callRecordsOf(company.id), callId);
  return (
    <Page title={call ? kindText(call) : 'Call'}>
      {call ? (
        <Detail call={call} />
      ) : (
        <Pending
          status={status}
          empty={{
            icon: 'call-outline',
            title: 'Call not found',
            hint: 'Look for it in the call log.',
          }}
        />
      )}
    </Page>
  );
}

// ─── Screen: scheduling or editing a meeting ─────────────────────────────────

import type { ReactNode } from 'react';

import { Pending } from '../../components/list/Pending';
import { MeetingForm } from '../../components/meetings/MeetingForm';
import { NO_MEETING, NOT_ON_PLAN } from '../../components/meetings/meetingText';
import { Page } from '../../components/page/Page';
import { useAccount } from '../../context/AccountContext';
import { useMeeting } from '../../hooks/meetings/useMeeting';
import { useParams } from '../../navigation/useParams';

export function PlanMeetingScreen(): ReactNode {
  const { meetingId } = useParams<'PlanMeeting'>();
  const { conferencing } = useAccount().company;
  const stored = useMeeting(meetingId);
  if (conferencing && (!meetingId || stored.row)) return <MeetingForm meeting={stored.row} />;

  return (
    <Page title={meetingId ? 'Edit meeting' : 'Schedule a meeting'}>
      <Pending status={stored} empty={conferencing ? NO_MEETING : NOT_ON_PLAN} />
    </Page>
  );
}

// ─── Screen: scheduling or editing a meeting ─────────────────────────────────

import type { ReactNode } from 'react';

import { Pending } from '../../components/list/Pending';
import { MeetingForm } from '../../components/meetings/MeetingForm';
import { NO_MEETING } from '../../components/meetings/meetingText';
import { Page } from '../../components/page/Page';
import { useMeeting } from '../../hooks/meetings/useMeeting';
import { useParams } from '../../navigation/useParams';

export function PlanMeetingScreen(): ReactNode {
  const { meetingId } = useParams<'PlanMeeting'>();
  const stored = useMeeting(meetingId);
  if (!meetingId || stored.row) return <MeetingForm meeting={stored.row} />;

  return (
    <Page title="Edit meeting">
      <Pending status={stored} empty={NO_MEETING} />
    </Page>
  );
}

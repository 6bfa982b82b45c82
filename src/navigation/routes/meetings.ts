// ─── Routes: meetings ────────────────────────────────────────────────────────

import { MeetingScreen } from '../../screens/meetings/MeetingScreen';
import { PlanMeetingScreen } from '../../screens/meetings/PlanMeetingScreen';
import { route } from '../route';

export const meetingsRoutes = {
  Meeting: route<{ meetingId: string }>('meeting/:meetingId', () => MeetingScreen),
  PlanMeeting: route<{ meetingId?: string } | undefined>('plan-meeting', () => PlanMeetingScreen),
};

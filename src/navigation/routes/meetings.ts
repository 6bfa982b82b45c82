// ─── Routes: meetings ────────────────────────────────────────────────────────

import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

export type MeetingsParams = {
  Meeting: { meetingId: string };
  PlanMeeting: { meetingId?: string } | undefined;
};

export const meetingsRoutes: Routes<MeetingsParams> = {
  Meeting: {
    path: 'meeting/:meetingId',
    screen: onDemand(() => import('../../screens/meetings/MeetingScreen')),
  },
  PlanMeeting: {
    path: 'plan-meeting',
    screen: onDemand(() => import('../../screens/meetings/PlanMeetingScreen')),
  },
};

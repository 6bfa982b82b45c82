// ─── Routes: meetings ────────────────────────────────────────────────────────

import { later } from '../../later/later';
import type { Routes } from '../route';

export type MeetingsParams = {
  Meeting: { meetingId: string };
  PlanMeeting: { meetingId?: string } | undefined;
};

export const meetingsRoutes: Routes<MeetingsParams> = {
  Meeting: {
    path: 'meeting/:meetingId',
    screen: later('MeetingScreen'),
  },
  PlanMeeting: {
    path: 'plan-meeting',
    screen: later('PlanMeetingScreen'),
  },
};

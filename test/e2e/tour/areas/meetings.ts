// ─── Tour: planning and finding meetings ─────────────────────────────────────

import { seed as seedMeetings } from '#dev/seed/areas/meetings';
import { comingMeetings } from '#domain/queries/meetings';
import { findRows } from '../../../support/server';
import type { Area } from '../guide';

export const meetings: Area<{ meetingId: string }> = {
  async seed(sample) {
    const { id, companyId } = sample.staff.amara;
    await seedMeetings(sample);
    const coming = await findRows(comingMeetings(companyId, id), 10);
    return { meetingId: coming.find(({ hostId }) => hostId === id)!.id };
  },

  stops: {
    async Meetings({ openTab, sheet }) {
      await openTab('Sales catch-up');
      await sheet('Join by ID', 'Join a meeting');
    },
    Meeting: ({ open }, meeting) => open('Access code', meeting),
    PlanMeeting: ({ open }, meeting) => open('Starts at', meeting),
  },
};

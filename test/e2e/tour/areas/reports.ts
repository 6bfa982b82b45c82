// ─── Tour: reports ───────────────────────────────────────────────────────────

import { madeUpCall } from '#dev/seed/madeUpCalls';
import { callRecordsOf } from '#domain/model/callRecord';
import { periodsIn } from '#domain/reports/periods';
import { putRows } from '../../../support/bulkRows';
import { tallyCalls } from '../../../support/reports';
import type { Area } from '../guide';

const QUEUE = { id: 'sales', name: 'Sales and trade enquiries, north of England' };
const MONTH = { period: 'month_2026-01-01' };
const QUEUE_ON_MONDAY = {
  period: 'day_2026-01-12',
  subject: `queue_${QUEUE.id}`,
  name: QUEUE.name,
};

export const reports: Area<{ callId: string }> = {
  async seed({ company, staff, people: { tom } }) {
    const people = [staff.amara, staff.tom].map(({ extension: { id, name, number } }) => ({
      id,
      name,
      number,
    }));
    const board = {
      timeZone: company.timeZone,
      businessE164: tom.directNumber,
      menu: { id: 'menu', name: 'Main menu' },
      queues: [QUEUE],
      agents: people,
      people,
    };
    const records = periodsIn({ from: '2026-01-05', to: '2026-01-17' }, 'day').flatMap(({ from }) =>
      Array.from({ length: 12 }, () => madeUpCall(board, from)).flat(),
    );
    await putRows(callRecordsOf(company.id), records);
    await tallyCalls();
    return { callId: records.find(({ returned }) => returned)!.id };
  },

  stops: {
    async AdminReports({ open, scrollTo }) {
      await open('Figures count from', MONTH);
      await scrollTo('Calls in by day');
      await scrollTo('By line');
    },
    AdminSubjectReport: ({ open }) => open('Picked up while in this queue', QUEUE_ON_MONDAY),
    async AdminCallLog({ open, sheet }) {
      await open('Answered by', QUEUE_ON_MONDAY);
      await sheet(/^Show:/, 'Show');
    },
    AdminCall: ({ open }, { callId }) => open('How it was handled', { callId }),
    AdminUsage: ({ open }) => open('Incoming', MONTH),
  },
};

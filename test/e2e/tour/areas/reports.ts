// ─── Tour: reports ───────────────────────────────────────────────────────────

import { madeUpCall } from '#dev/seed/madeUpCalls';
import { callRecordsOf } from '#domain/model/callRecord';
import { periodsIn } from '#domain/reports/periods';
import { putRows } from '../../../support/bulkRows';
import { tallyCalls } from '../../../support/reports';
import type { Area } from '../guide';

const QUEUE = { id: 'sales', name: 'Sales and trade enquiries, north of England' };
const WEEK = { period: 'week_2026-01-12' };
const QUEUE_IN_WEEK = { ...WEEK, subject: `queue_${QUEUE.id}`, name: QUEUE.name };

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
      await open('Against', WEEK);
      await scrollTo('Calls in by day');
      await scrollTo('By line');
    },
    AdminSubjectReport: ({ open }) => open('Picked up while in this queue', QUEUE_IN_WEEK),
    async AdminCallLog({ open, sheet }) {
      await open('Answered by', QUEUE_IN_WEEK);
      await sheet(/^Show:/, 'Show');
    },
    AdminCall: ({ open }, { callId }) => open('How it was handled', { callId }),
    AdminUsage: ({ open }) => open('Incoming', { period: 'month_2026-01-01' }),
  },
};

// ─── API: reports ────────────────────────────────────────────────────────────

import { z } from 'zod';

import { returns, type Operations } from './operation';

export interface UsageLine {
  unit: 'minutes' | 'pages' | 'texts' | 'MB';
  name: string;
  amount: number;
}

export const monthField = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Give a month, as 2026-03.');

export const reportsOperations = {
  readUsage: {
    access: 'admin',
    input: z.object({ month: monthField }),
    output: returns<UsageLine[]>(),
  },
  setWeeklyReport: { access: 'admin', input: z.object({ isWanted: z.boolean() }) },
} satisfies Operations;

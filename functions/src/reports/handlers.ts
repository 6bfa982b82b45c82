// ─── Handlers: reports ───────────────────────────────────────────────────────

import type { reportsOperations } from '#domain/api/reports';
import { COMPANIES } from '#domain/model/company';
import { USERS } from '#domain/model/user';
import { refTo, requireRow } from '../core/database';
import type { Handlers } from '../core/handlers';
import { usageIn } from './usage';

export const reportsHandlers: Handlers<typeof reportsOperations> = {
  async readUsage({ month }, caller) {
    return usageIn(await requireRow('company', COMPANIES, caller.companyId), month);
  },

  async setWeeklyReport({ isWanted }, caller) {
    await refTo(USERS, caller.id).update({ getsWeeklyReport: isWanted });
  },
};

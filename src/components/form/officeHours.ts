// ─── Form: the hours that a new schedule starts with ─────────────────────────

import type { Schedule } from '#domain/schemas/fields';

export const OFFICE_HOURS: Schedule = { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };

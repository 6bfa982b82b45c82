// ─── Admin: the receptionist editor's form ───────────────────────────────────

import type { Control } from 'react-hook-form';

import type { ReceptionistInput } from '#domain/api/admin/callHandling';

export type ReceptionistControl = Control<ReceptionistInput, unknown, ReceptionistInput>;

export const BLANK_RECEPTIONIST: Omit<ReceptionistInput, 'id'> = {
  name: '',
  numberId: null,
  greetingId: null,
  menu: [],
  dialByName: true,
  whenNoChoice: null,
  followsCompanyHours: true,
  openingHours: [],
  holidays: [],
  closedGreetingId: null,
  whenClosed: null,
};

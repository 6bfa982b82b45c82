// ─── API: company settings, which leave out the paid plan flag ───────────────

import { z } from 'zod';

import { editable } from '../../admin/edit';
import { timeZoneField } from '../../admin/timeZone';
import { calendarSchema } from '../../schemas/calendar';
import { destinationPolicySchema, emergencyRegistrationSchema } from '../../schemas/company';
import {
  e164Field,
  emailField,
  extensionNumberField,
  idField,
  instantField,
  nameField,
} from '../../schemas/fields';
import type { Operations } from '../operation';

export const companyDetailsInput = z.object({ name: nameField, timeZone: timeZoneField });
export type CompanyDetails = z.infer<typeof companyDetailsInput>;

const supportDeskInput = z.object({
  phone: e164Field.or(extensionNumberField).nullable(),
  email: emailField.nullable(),
});
export type SupportDeskInput = z.infer<typeof supportDeskInput>;

const closureInput = z.object({ until: instantField, greetingId: idField.nullable() });
export type ClosureInput = z.infer<typeof closureInput>;

export const companyOperations = {
  saveOpeningHours: { access: 'admin', input: editable(calendarSchema) },
  /** While the company is closed already, this changes the closure's end and its message. */
  closeNow: { access: 'admin', input: closureInput },
  reopenNow: { access: 'admin', input: z.object({}) },
  saveCompanyDetails: { access: 'admin', input: editable(companyDetailsInput) },
  saveDestinationPolicy: { access: 'admin', input: editable(destinationPolicySchema) },
  saveSupportDesk: { access: 'admin', input: editable(supportDeskInput) },
  saveEmergencyRegistration: { access: 'admin', input: editable(emergencyRegistrationSchema) },
} satisfies Operations;

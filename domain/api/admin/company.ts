// ─── API: company settings, which leave out the paid plan flag ───────────────

import { z } from 'zod';

import { editable } from '../../admin/edit';
import { timeZoneField } from '../../admin/timeZone';
import { destinationPolicySchema, emergencyRegistrationSchema } from '../../schemas/company';
import { e164Field, emailField, extensionNumberField, nameField } from '../../schemas/fields';
import type { Operations } from '../operation';

export const companyDetailsInput = z.object({ name: nameField, timeZone: timeZoneField });
export type CompanyDetails = z.infer<typeof companyDetailsInput>;

const supportDeskInput = z.object({
  phone: e164Field.or(extensionNumberField).nullable(),
  email: emailField.nullable(),
});
export type SupportDeskInput = z.infer<typeof supportDeskInput>;

export const companyOperations = {
  saveCompanyDetails: { access: 'admin', input: editable(companyDetailsInput) },
  saveDestinationPolicy: { access: 'admin', input: editable(destinationPolicySchema) },
  saveSupportDesk: { access: 'admin', input: editable(supportDeskInput) },
  saveEmergencyRegistration: { access: 'admin', input: editable(emergencyRegistrationSchema) },
} satisfies Operations;

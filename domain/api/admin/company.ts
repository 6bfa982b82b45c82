// ─── API: company settings, which leave out the paid plan flag ───────────────

import { z } from 'zod';

import { timeZoneField } from '../../admin/timeZone';
import { destinationPolicySchema } from '../../schemas/company';
import { e164Field, emailField, nameField } from '../../schemas/fields';
import type { Operations } from '../operation';

export const companyOperations = {
  saveCompanyDetails: {
    access: 'admin',
    input: z.object({ name: nameField, timeZone: timeZoneField }),
  },
  saveDestinationPolicy: { access: 'admin', input: destinationPolicySchema },
  saveSupportDesk: {
    access: 'admin',
    input: z.object({ phone: e164Field.nullable(), email: emailField.nullable() }),
  },
} satisfies Operations;

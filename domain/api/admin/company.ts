// ─── API: company settings, which leave out the paid plan flag ───────────────

import { z } from 'zod';

import { timeZoneField } from '../../admin/timeZone';
import { companySchema, destinationPolicySchema } from '../../model/company';
import { nameField } from '../../model/fields';
import type { Operations } from '../operation';

export const companyOperations = {
  saveCompanyDetails: {
    access: 'admin',
    input: z.object({ name: nameField, timeZone: timeZoneField }),
  },
  saveDestinationPolicy: { access: 'admin', input: destinationPolicySchema },
  saveSupportDesk: { access: 'admin', input: companySchema.shape.supportDesk },
} satisfies Operations;

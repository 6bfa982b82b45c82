// ─── Schemas: a customer, for the editor, the importer and the server ────────

import { z } from 'zod';

import { MAX_CUSTOMER_NUMBERS, MAX_DETAIL_LENGTH } from '../model/customer';
import { MAX_NAME_LENGTH } from '../model/user';
import { e164Field, emailField, lineField, nameField, optionalField } from './fields';

export const NUMBER_NEEDED = 'Enter a phone number.';

export const customerSchema = z.object({
  name: nameField,
  organisation: lineField(MAX_NAME_LENGTH),
  numbers: z
    .array(e164Field)
    .overwrite((numbers) => [...new Set(numbers)])
    .min(1, NUMBER_NEEDED)
    .max(MAX_CUSTOMER_NUMBERS, `A customer can have ${MAX_CUSTOMER_NUMBERS} numbers at most.`),
  email: optionalField(emailField).transform((email) => email ?? ''),
  detail: lineField(MAX_DETAIL_LENGTH),
});

// ─── API: the company's phone numbers ────────────────────────────────────────

import { z } from 'zod';

import { editable } from '../../admin/edit';
import { NUMBER_ROUTES, NUMBER_TYPES, TARGET_OF_ROUTE } from '../../model/phoneNumber';
import { MAX_NAME_LENGTH } from '../../model/user';
import { ringBackMinutesField } from '../../schemas/callHandling';
import { e164Field, idField, lineField, paragraphsField } from '../../schemas/fields';
import { textBodyField } from '../../schemas/text';
import { returns, type Operations } from '../operation';

export const numberInput = z
  .object({
    e164: e164Field,
    label: lineField(MAX_NAME_LENGTH),
    route: z.enum(NUMBER_ROUTES),
    assignedTo: idField.nullable(),
    ringBackMinutes: ringBackMinutesField,
    missedCallText: textBodyField.nullish(),
  })
  .refine(({ route, assignedTo }) => !TARGET_OF_ROUTE[route] || assignedTo !== null, {
    path: ['assignedTo'],
    error: 'Choose where it goes.',
  });
export type NumberInput = z.infer<typeof numberInput>;

export const numberRequestInput = z.object({
  type: z.enum(NUMBER_TYPES),
  note: paragraphsField(500),
});
export type NumberRequestInput = z.infer<typeof numberRequestInput>;

export const numberOperations = {
  listFreeNumbers: {
    access: 'admin',
    input: z.object({ type: z.enum(NUMBER_TYPES) }),
    output: returns<string[]>(),
  },
  /** Takes the number from the operator's stock, unless the company has it already. */
  saveNumber: { access: 'admin', input: editable(numberInput) },
  requestNumber: { access: 'admin', input: numberRequestInput },
} satisfies Operations;

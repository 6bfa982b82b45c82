// ─── Component: what the customer editor holds ───────────────────────────────

import { z } from 'zod';

import type { Customer, CustomerDetails } from '#domain/model/customer';
import { displayNumber } from '#domain/phoneDisplay';
import { customerSchema, NUMBER_NEEDED } from '#domain/schemas/customer';
import { optionalTypedNumber } from '#domain/typedNumber';

export type CustomerDraft = Omit<CustomerDetails, 'numbers'> & { numbers: { typed: string }[] };

export type CustomerEditorParams = {
  customerId?: string;
  /** A number to add, in E.164. Commas part several. */
  number?: string;
  /** For a new customer. */
  name?: string;
};

export function customerFormSchema(country: string): z.ZodType<CustomerDetails, CustomerDraft> {
  return customerSchema.extend({
    numbers: z
      .array(z.object({ typed: optionalTypedNumber(country) }))
      .refine((fields) => fields.some(({ typed }) => typed), {
        message: NUMBER_NEEDED,
        path: [0, 'typed'],
      })
      .transform((fields) => fields.flatMap(({ typed }) => typed ?? []))
      .pipe(customerSchema.shape.numbers),
  });
}

export function draftOf(
  customer: Customer | null,
  { number, name }: CustomerEditorParams,
  country: string,
): CustomerDraft {
  const numbers = new Set([...(customer?.numbers ?? []), ...(number ? number.split(',') : [])]);
  const fields = [...numbers].map((e164) => ({ typed: displayNumber(e164, country) }));
  return {
    name: customer?.name ?? name ?? '',
    organisation: customer?.organisation ?? '',
    numbers: fields.length > 0 ? fields : [{ typed: '' }],
    email: customer?.email ?? '',
    detail: customer?.detail ?? '',
  };
}

// ─── Admin: the form of "Try a call" ─────────────────────────────────────────

import { z } from 'zod';

import { trialCallSchema, type TrialCall } from '#domain/api/calls';
import { optionalTypedNumber } from '#domain/typedNumber';

export interface TypedTrial {
  to: string | null;
  from: string;
  date: string;
  time: string;
  keys: string;
}

const { to, keys } = trialCallSchema.shape;

const typedKeys = z
  .string()
  .transform((text) => text.split(/[\s,;#]+/).filter(Boolean))
  .refine((entries) => keys.safeParse(entries).success, 'Use digits and the star key, like 1, 2.');

export function trialForm(country: string): z.ZodType<TrialCall, TypedTrial> {
  return trialCallSchema.extend({
    to: z.string().nullable().pipe(z.string('Choose a number or an extension.')).pipe(to),
    from: optionalTypedNumber(country),
    keys: typedKeys,
  });
}

// ─── Schemas: where a company may call, and where help is sent ───────────────

import { z } from 'zod';

import { countryField, e164Field, lineField } from './fields';

export const destinationPolicySchema = z.object({
  allowedCountries: z.array(countryField).max(250),
  allowPremiumRate: z.boolean(),
  allowPersonalNumbers: z.boolean(),
  maxSimultaneousCalls: z.number().int().min(1).max(100),
  /** Outside calls, faxes and text messages that one user may start in a day. */
  maxDailyUses: z.number().int().min(1).max(100_000),
});

export const emergencyRegistrationSchema = z.object({
  /** The form starts with null. */
  e164: z.string().nullable().pipe(z.string('Choose a number.')).pipe(e164Field),
  address: lineField(200).min(10, 'Enter the full address, with its postcode.'),
});

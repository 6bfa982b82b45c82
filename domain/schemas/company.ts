// ─── Schemas: where a company may call ───────────────────────────────────────

import { z } from 'zod';

import { countryField } from './fields';

export const destinationPolicySchema = z.object({
  allowedCountries: z.array(countryField).max(250),
  allowPremiumRate: z.boolean(),
  allowPersonalNumbers: z.boolean(),
  maxSimultaneousCalls: z.number().int().min(1).max(100),
  /** Outside calls, faxes and text messages that one user may start in a day. */
  maxDailyUses: z.number().int().min(1).max(100_000),
});

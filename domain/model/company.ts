// ─── Model: Company ──────────────────────────────────────────────────────────

import { z } from 'zod';

import type { Collection } from '../collection';
import { countryField, e164Field, emailField, idField, nameField } from './fields';

export const destinationPolicySchema = z.object({
  allowedCountries: z.array(countryField).max(250),
  allowPremiumRate: z.boolean(),
  allowPersonalNumbers: z.boolean(),
  maxSimultaneousCalls: z.number().int().min(1).max(100),
  /** Outside calls, faxes and text messages that one user may start in a day. */
  maxDailyUses: z.number().int().min(1).max(100_000),
});
export type DestinationPolicy = z.infer<typeof destinationPolicySchema>;

export const companySchema = z.object({
  id: idField,
  name: nameField,
  country: countryField,
  timeZone: z.string(),
  defaultMusicOnHoldId: idField.nullable(),
  /** The paid plan flag. Only the operator's command writes it. */
  conferencing: z.boolean(),
  destinationPolicy: destinationPolicySchema,
  supportDesk: z.object({ phone: e164Field.nullable(), email: emailField.nullable() }),
});
export type Company = z.infer<typeof companySchema>;

export const COMPANIES: Collection<Company> = { path: 'companies' };

export function newCompany(
  details: Pick<Company, 'id' | 'name' | 'country' | 'timeZone'>,
): Company {
  return {
    ...details,
    defaultMusicOnHoldId: null,
    conferencing: false,
    destinationPolicy: {
      allowedCountries: [details.country],
      allowPremiumRate: false,
      allowPersonalNumbers: false,
      maxSimultaneousCalls: 6,
      maxDailyUses: 500,
    },
    supportDesk: { phone: null, email: null },
  };
}

/** The one SSO provider whose sign-ins count for a company. The rules build the same id. */
export function ssoProviderId(companyId: string): string {
  return `oidc.company-${companyId}`;
}

// ─── Model: PhoneNumber ──────────────────────────────────────────────────────

import { z } from 'zod';

import type { Collection } from '../collection';
import type { Destination } from './callHandling';
import { countryField, e164Field, idField, MAX_NAME_LENGTH } from './fields';

export const numberTypeSchema = z.enum(['local', 'freephone', 'nongeographic']);
export type NumberType = z.infer<typeof numberTypeSchema>;

export const numberRouteSchema = z.enum([
  'none',
  'extension',
  'receptionist',
  'queue',
  'fax',
  'conference',
  'carrierAccess',
]);
export type NumberRoute = z.infer<typeof numberRouteSchema>;

/** What `assignedTo` names, for the routes that need it. */
export const TARGET_OF_ROUTE: Partial<Record<NumberRoute, Destination['kind']>> = {
  extension: 'extension',
  receptionist: 'receptionist',
  queue: 'queue',
  fax: 'extension',
};

export const phoneNumberSchema = z.object({
  /** The number itself, so that two companies cannot hold it and a call finds it in one read. */
  id: e164Field,
  /** Null while the number is in the operator's stock. */
  companyId: idField.nullable(),
  e164: e164Field,
  country: countryField,
  type: numberTypeSchema,
  label: z.string().max(MAX_NAME_LENGTH),
  route: numberRouteSchema,
  /** The extension, receptionist or queue that `route` names. For fax, the receiving extension. */
  assignedTo: idField.nullable(),
});
export type PhoneNumber = z.infer<typeof phoneNumberSchema>;

/** How a number looks in the operator's stock. */
export const UNCLAIMED = { companyId: null, label: '', route: 'none', assignedTo: null } as const;

export const PHONE_NUMBERS: Collection<PhoneNumber> = { path: 'phoneNumbers' };

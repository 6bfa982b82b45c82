// ─── Model: Extension, which is also the directory entry ─────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { idField, nameField } from './fields';

export const extensionNumberField = z
  .string()
  .trim()
  .regex(/^\d{3,5}$/, 'Use 3 to 5 digits.');

export const extensionSchema = z.object({
  id: idField,
  companyId: idField,
  number: extensionNumberField,
  name: nameField,
  userId: idField.nullable(),
  voicemailBoxId: idField,
  /** The desk phone's SIP account. */
  deskDeviceId: idField.nullable(),
  screeningOn: z.boolean(),
  doNotDisturb: z.boolean(),
  takesQueueCalls: z.boolean(),
  /** Presence: on a call while this is not empty. */
  liveCallIds: z.array(idField),
  searchKeys: z.array(z.string()),
  keypadKeys: z.array(z.string()),
});
export type Extension = z.infer<typeof extensionSchema>;

export const extensionsOf = companyCollection<Extension>('extensions');

/** Keyed by extension number, which keeps numbers unique and makes dialling one a single read. */
export interface ExtensionClaim {
  id: string;
  extensionId: string;
}

export const extensionClaimsOf = companyCollection<ExtensionClaim>('extensionClaims');

// ─── API: people and their extensions ────────────────────────────────────────

import { z } from 'zod';

import { editable } from '../../admin/edit';
import { importRowSchema, type ImportPlan, type ImportRow } from '../../admin/importPlan';
import type { Reference } from '../../admin/references';
import type { Table } from '../../import/listColumns';
import { IMPORT_BATCH_SIZE, MAX_IMPORT_ROWS, MAX_LIST_BYTES } from '../../import/listFormat';
import { LIST_KINDS } from '../../import/listKinds';
import type { BadRow } from '../../import/listRows';
import { ROLES } from '../../model/user';
import { MAX_BOX_MEMBERS } from '../../model/voicemail';
import { emailField, extensionNumberField, idField, nameField } from '../../schemas/fields';
import { returns, type Operations } from '../operation';

const personFields = z.object({
  displayName: nameField,
  role: z.enum(ROLES),
  /** Null leaves the person with whatever they have. */
  extensionNumber: extensionNumberField.nullable(),
  /** Agrees to hand over a spare extension of that number, with its messages and call history. */
  takeOverSpare: z.boolean().default(false),
});

export const invitationInput = personFields.extend({ email: emailField });
export type InvitationInput = z.infer<typeof invitationInput>;

const personInput = personFields.extend({
  userId: idField,
  /** Can be corrected until they have signed in. */
  email: emailField.optional(),
});
export type PersonInput = z.infer<typeof personInput>;

export const extensionInput = z.object({
  id: idField,
  number: extensionNumberField,
  userId: idField.nullable(),
  /** These two count only while nobody holds the extension. */
  name: nameField,
  listenerExtensionIds: z.array(idField).max(MAX_BOX_MEMBERS - 1, 'Choose fewer people.'),
});
export type ExtensionInput = z.infer<typeof extensionInput>;

export interface ImportPreview extends ImportPlan {
  /** Rows of `alreadyHere` whose invitation never left. Importing them again sends it. */
  unsent: ImportRow[];
}

export interface ImportOutcome {
  added: number;
  /** Invitations that could not be e-mailed. */
  unsent: number;
  bad: BadRow[];
}

const somebody = z.object({ userId: idField });

const removalInput = somebody.extend({
  /** The extension that takes over their calls and messages. Null leaves them with a spare. */
  successorId: idField.nullable().default(null),
});
export type RemovalInput = z.infer<typeof removalInput>;

export const peopleOperations = {
  invitePerson: { access: 'admin', input: invitationInput, output: returns<{ mailed: boolean }>() },
  /** `mailed` is null unless a corrected address called for a new invitation. */
  savePerson: {
    access: 'admin',
    input: editable(personInput),
    output: returns<{ mailed: boolean | null }>(),
  },
  resendInvitation: { access: 'admin', input: somebody },
  signOutEverywhere: { access: 'admin', input: somebody },
  /** What sends calls, faxes or messages to a person. */
  listDependents: { access: 'admin', input: somebody, output: returns<Reference[]>() },
  /** Also withdraws an invitation. */
  removePerson: { access: 'admin', input: removalInput },
  deleteLeaversNote: { access: 'admin', input: z.object({ noteId: idField }) },
  saveExtension: { access: 'admin', input: editable(extensionInput) },
  suggestExtensionNumber: {
    access: 'admin',
    input: z.object({}),
    output: returns<string | null>(),
  },
  readSpreadsheet: {
    access: 'admin',
    input: z.object({
      kind: z.enum(LIST_KINDS).default('people'),
      base64: z.string().max(Math.ceil(MAX_LIST_BYTES / 3) * 4),
    }),
    output: returns<Table>(),
  },
  previewImport: {
    access: 'admin',
    input: z.object({ rows: z.array(importRowSchema).max(MAX_IMPORT_ROWS) }),
    output: returns<ImportPreview>(),
  },
  importPeople: {
    access: 'admin',
    input: z.object({ rows: z.array(importRowSchema).max(IMPORT_BATCH_SIZE) }),
    output: returns<ImportOutcome>(),
  },
} satisfies Operations;

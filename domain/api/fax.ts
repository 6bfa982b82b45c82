// ─── API: faxes ──────────────────────────────────────────────────────────────

import { z } from 'zod';

import { MAX_COVER_NOTE_LENGTH, problemWithFiles, type FaxFileFacts } from '../fax/limits';
import { e164Field, idField, lineField, paragraphsField } from '../schemas/fields';
import { returns, type Operations } from './operation';

export const coverNoteField = paragraphsField(MAX_COVER_NOTE_LENGTH);

/** The rules on a fax's content that the form and the server share. */
export function checkFaxContent(
  { coverNote, files }: { coverNote: string; files: FaxFileFacts[] },
  context: z.RefinementCtx,
): void {
  const isEmpty = !coverNote && files.length === 0;
  const message = isEmpty ? 'Attach a file or write a cover note.' : problemWithFiles(files);
  if (message) context.addIssue({ code: 'custom', path: ['files'], message });
}

/** Uploaded beforehand under the `faxUploadKey` of its id. */
const uploadedFile = z.object({
  id: z.uuid(),
  name: lineField(512),
  mime: lineField(255),
  sizeBytes: z.number().int().nonnegative(),
});

const faxContent = z.object({
  to: e164Field,
  coverNote: coverNoteField,
  files: z.array(uploadedFile),
});

const oneFax = z.object({ faxId: idField });

export const faxOperations = {
  /** The app chooses the id, so a repeated request sends nothing twice. */
  sendFax: {
    access: 'member',
    input: faxContent.extend({ faxId: z.uuid() }).superRefine(checkFaxContent),
  },
  /** The pages that `sendFax` would make of the same content. */
  previewFax: {
    access: 'member',
    input: faxContent.superRefine(checkFaxContent),
    output: returns<{ pages: number; pdfBase64: string }>(),
  },
  /** Names the try that failed, so that a repeated request dials only once. */
  retryFax: { access: 'member', input: oneFax.extend({ failedAttemptId: idField.nullable() }) },
  /** Also stops a fax whose `sendFax` request is still on its way or at work. */
  cancelFax: { access: 'member', input: z.object({ faxId: z.uuid() }) },
  markFax: {
    access: 'member',
    input: oneFax.extend({
      marks: z.object({ read: z.boolean(), deleted: z.boolean() }).partial(),
    }),
  },
  forwardFax: {
    access: 'member',
    input: oneFax.extend({ copyId: z.uuid(), extensionId: idField }),
  },
} satisfies Operations;

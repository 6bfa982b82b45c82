// ─── Service: a fax that has not reached the server yet ──────────────────────

import { z } from 'zod';

import { checkFaxContent, coverNoteField } from '#domain/api/fax';
import { problemWithPages } from '#domain/fax/limits';
import { typedNumber } from '#domain/typedNumber';
import type { LocalFile } from '../media/localFiles';

export interface FaxFile extends LocalFile {
  /** Null when only the server can count them. */
  pages: number | null;
}

export interface FaxDraft {
  to: string;
  coverNote: string;
  files: FaxFile[];
}

export function faxDraftSchema(country: string): z.ZodType<FaxDraft, FaxDraft> {
  return z
    .object({ to: typedNumber(country), coverNote: coverNoteField, files: z.custom<FaxFile[]>() })
    .superRefine(
      (draft, context) => {
        checkFaxContent(draft, context);
        const message = problemWithPages(draft.files, Boolean(draft.coverNote));
        if (message) context.addIssue({ code: 'custom', path: ['files'], message });
      },
      // Also while the number is wrong, so that everything is said at once.
      { when: () => true },
    );
}

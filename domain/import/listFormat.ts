// ─── Import: what one kind of list holds ─────────────────────────────────────

import { MEGABYTE } from '../mediaKeys';

export const MAX_IMPORT_ROWS = 5000;
export const MAX_LIST_BYTES = 10 * MEGABYTE;
export const IMPORT_BATCH_SIZE = 50;

export interface ListColumn {
  title: string;
  /** Matched against a heading without its case, spaces, punctuation or bracketed notes. Best first. */
  headings: RegExp[];
}

export interface ListFormat {
  columns: Record<string, ListColumn>;
  /** A row of headings has one of these, and one of `keyColumns`. */
  nameColumns: string[];
  /** What tells the rows apart. The first is also recognised by its values. */
  keyColumns: [string, ...string[]];
  isKeyValue(cell: string): boolean;
  /** Completes "That file has no names or …". */
  keysText: string;
}

export const NAME_COLUMNS = {
  fullName: {
    title: 'Full name',
    headings: [
      /^(full|display)name$/,
      /^(employee|staff|contact|customer|client)?name$/,
      /^(employee|person|customer|client)$/,
    ],
  },
  firstName: { title: 'First name', headings: [/^(first|given|fore)names?$/, /^first$/] },
  lastName: { title: 'Last name', headings: [/^(last|family|sur|second)name$/, /^last$/] },
} satisfies Record<string, ListColumn>;

const EMAIL_WORDS = '(e?mail)(address)?';

export const EMAIL_COLUMN: ListColumn = {
  title: 'E-mail',
  headings: [
    new RegExp(`^(work|business|company|office)${EMAIL_WORDS}$`),
    new RegExp(`^(employee|staff|primary)?${EMAIL_WORDS}$`),
    // Google Contacts, Microsoft 365 and FreePBX.
    /^(email1value|userprincipalname|voicemailemail)$/,
  ],
};

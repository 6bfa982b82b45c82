// ─── Meetings: guests’ addresses as they are typed or pasted ─────────────────

import { z } from 'zod';

import { emailField } from '../schemas/fields';

/** A mail program's "Tom Ferreira <tom@work.com>", whose name may hold a comma, or else one word. */
const ENTRY = /(?:"[^"]*"\s*|[^<>@"]*)<[^<>]*>|[^\s,;]+/g;
const LONGEST_LIST = 5000;

/** Nothing is dropped: the first entry that is not an address is named in the error. */
export const addressListField = z
  .string()
  .max(LONGEST_LIST)
  .transform((typed, context) =>
    (typed.match(ENTRY) ?? []).map((entry) => {
      const { data: address } = emailField.safeParse(entry);
      if (!address) context.addIssue(`“${entry.trim()}” isn’t an e-mail address.`);
      return address ?? entry;
    }),
  );

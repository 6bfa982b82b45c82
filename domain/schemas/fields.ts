// ─── Schemas: fields that many inputs share ──────────────────────────────────

import { z } from 'zod';

import { ID_PATTERN } from '../collection';
import { MAX_NAME_LENGTH } from '../model/user';
import { asOneLine, asParagraphs, emailIn, extensionIn } from '../pasted';
import './defaultWording';

export const idField = z.string().regex(ID_PATTERN, 'That id is not valid.');

export const e164Field = z.string().regex(/^\+[1-9]\d{5,14}$/, 'Enter a full phone number.');

/** Milliseconds since 1970, which survive JSON and sort as numbers. */
export const instantField = z.number().int().nonnegative();

export const countryField = z.string().regex(/^[A-Z]{2}$/, 'Use a two-letter country code.');

export const mediaKeyField = z.string().min(1).max(512);

export const emailField = z
  .string()
  .overwrite(emailIn)
  .pipe(z.email('Enter an e-mail address, like name@company.com.').max(254));

/** Any text of one line that a person types. */
export function lineField(longest: number): z.ZodString {
  return z.string().overwrite(asOneLine).max(longest);
}

/** Any text of several lines that a person types. */
export function paragraphsField(longest: number): z.ZodString {
  return z.string().overwrite(asParagraphs).max(longest);
}

export const nameField = lineField(MAX_NAME_LENGTH).min(1, 'Enter a name.');

export const dateField = z.iso.date('Choose a date.');

export const clockTimeField = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, like 09:00.');

/** ISO days (Monday is 1). An end at or before the start runs into the next day. */
export const scheduleField = z.object({
  days: z.array(z.number().int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
  start: clockTimeField,
  end: clockTimeField,
});
export type Schedule = z.infer<typeof scheduleField>;

export const extensionNumberField = z
  .string()
  .overwrite(extensionIn)
  .regex(/^\d{3,5}$/, 'Use 3 to 5 digits.');

/** A typed field where leaving it empty gives null. */
export function optionalField(field: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

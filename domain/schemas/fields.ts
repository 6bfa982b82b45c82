// ─── Schemas: fields that many inputs share ──────────────────────────────────

import { z } from 'zod';

import { ID_PATTERN } from '../collection';
import { MAX_NAME_LENGTH } from '../model/user';
import { emailIn, extensionIn, withoutInvisibleMarks } from '../pasted';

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

export const nameField = z
  .string()
  .overwrite((text) =>
    withoutInvisibleMarks(text)
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  )
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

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

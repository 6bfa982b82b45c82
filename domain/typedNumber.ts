// ─── Domain: a form field that holds an outside number ───────────────────────

import { z } from 'zod';

import { readDialString, type DialString } from './dialling';
import { optionalField } from './schemas/fields';

function problemWith(read: DialString): string {
  switch (read.kind) {
    case 'invalid':
      return read.reason;
    case 'emergency':
      return 'An emergency number cannot be used here.';
    case 'extension':
    case 'service':
      return 'Enter a full phone number, with its area code.';
    case 'external':
      return 'Enter the number without an extension or pauses.';
  }
}

function numberField(country: string, takesExtension: boolean): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const read = readDialString(text, country);
    if (read.kind === 'external' && !read.postDial) return read.e164;
    if (read.kind === 'extension' && takesExtension) return read.number;

    context.addIssue({ code: 'custom', message: problemWith(read) });
    return z.NEVER;
  });
}

/** Accepts a number as people type it, and gives E.164. */
export function typedNumber(country: string): z.ZodType<string, string> {
  return numberField(country, false);
}

/** The same, where leaving it empty gives null. */
export function optionalTypedNumber(country: string): z.ZodType<string | null, string> {
  return optionalField(typedNumber(country));
}

/** Gives E.164, or an extension's digits. */
export function typedNumberOrExtension(country: string): z.ZodType<string, string> {
  return numberField(country, true);
}

// ─── Schemas: the words of a text ────────────────────────────────────────────

import type { z } from 'zod';

import { MAX_TEXT_LENGTH, MAX_TEXT_PARTS, sizeOfText } from '../texts/parts';
import { paragraphsField } from './fields';

export const textBodyField: z.ZodString = paragraphsField(MAX_TEXT_LENGTH)
  .min(1, 'Write the text.')
  .refine(
    (body) => sizeOfText(body).parts <= MAX_TEXT_PARTS,
    `A text can have ${MAX_TEXT_PARTS} parts. Shorten this one.`,
  );

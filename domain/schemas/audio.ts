// ─── Schemas: a sound clip ───────────────────────────────────────────────────

import { z } from 'zod';

import { mediaKeyField } from './fields';

/** Audio as callers hear it: an 8 kHz mono 16-bit WAV, with its loudness (0 to 1) for drawing. */
export const clipSchema = z.object({
  mediaKey: mediaKeyField,
  durationSec: z.number().int().nonnegative(),
  waveform: z.array(z.number().min(0).max(1)).max(64),
});

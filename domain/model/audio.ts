// ─── Model: Greeting and MusicOnHold ─────────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { idField, mediaKeyField, nameField } from './fields';

export const CLIP_SAMPLE_RATE = 8000;
export const CLIP_MIME = 'audio/wav';
export const MAX_CLIP_MINUTES = 5;
export const AUDIO_FORMATS_TEXT = 'M4A, MP3, WAV or WebM';

/** Audio as callers hear it: an 8 kHz mono 16-bit WAV, with its loudness (0 to 1) for drawing. */
export const clipSchema = z.object({
  mediaKey: mediaKeyField,
  durationSec: z.number().int().nonnegative(),
  waveform: z.array(z.number().min(0).max(1)).max(64),
});
export type Clip = z.infer<typeof clipSchema>;

export const greetingSchema = clipSchema.extend({
  id: idField,
  /** A user for a personal greeting; the company for one that admins manage. */
  ownerId: idField,
  kind: z.enum(['voicemail', 'receptionist', 'queue']),
  name: nameField,
});
export type Greeting = z.infer<typeof greetingSchema>;

export const greetingsOf = companyCollection<Greeting>('greetings');

export const musicOnHoldSchema = clipSchema.extend({
  id: idField,
  companyId: idField,
  name: nameField,
});
export type MusicOnHold = z.infer<typeof musicOnHoldSchema>;

export const musicOnHoldOf = companyCollection<MusicOnHold>('musicOnHold');

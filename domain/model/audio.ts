// ─── Model: Greeting and MusicOnHold ─────────────────────────────────────────

import type { z } from 'zod';

import { companyCollection } from '../collection';
import type { clipSchema } from '../schemas/audio';

export const CLIP_SAMPLE_RATE = 8000;
export const CLIP_MIME = 'audio/wav';
export const MAX_CLIP_MINUTES = 5;
export const AUDIO_FORMATS_TEXT = 'M4A, MP3, WAV, AMR or WebM';

export type Clip = z.infer<typeof clipSchema>;

export const GREETING_KINDS = ['voicemail', 'receptionist', 'queue'] as const;

export interface Greeting extends Clip {
  id: string;
  /** A user for a personal greeting; the company for one that admins manage. */
  ownerId: string;
  kind: (typeof GREETING_KINDS)[number];
  name: string;
}

export const greetingsOf = companyCollection<Greeting>('greetings');

export interface MusicOnHold extends Clip {
  id: string;
  companyId: string;
  name: string;
}

export const musicOnHoldOf = companyCollection<MusicOnHold>('musicOnHold');

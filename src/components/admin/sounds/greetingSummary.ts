// ─── Admin: a greeting's second line ─────────────────────────────────────────

import type { Greeting } from '#domain/model/audio';
import { lengthInUnits } from '../../../utils/timeText';

const MADE_FOR: Record<Greeting['kind'], string> = {
  receptionist: 'For a receptionist',
  queue: 'For a queue',
  voicemail: 'For a voicemail box',
};

export function greetingSummary({ kind, durationSec }: Greeting): string {
  return `${MADE_FOR[kind]} · ${lengthInUnits(durationSec)}`;
}

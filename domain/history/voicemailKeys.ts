// ─── History: what a voicemail is found by ───────────────────────────────────

import type { Voicemail } from '../model/voicemail';
import { partyKeysFor } from './partySearch';

type Searched = Pick<Voicemail, 'fromE164' | 'fromName' | 'transcript'>;

const WRITTEN_NUMBER = /\d[\d ()-]+\d/g;

export function voicemailWords({ fromName, transcript }: Searched): string {
  return [fromName, transcript].filter(Boolean).join(' ');
}

/** The caller's name and number, and the words and numbers that they said. */
export function voicemailKeysFor(voicemail: Searched): string[] {
  const spokenNumbers = voicemail.transcript?.match(WRITTEN_NUMBER) ?? [];
  const keys = [
    ...partyKeysFor(voicemail.fromE164, voicemailWords(voicemail)),
    ...spokenNumbers.flatMap((number) => partyKeysFor(number.replace(/\D/g, ''))),
  ];
  return [...new Set(keys)];
}

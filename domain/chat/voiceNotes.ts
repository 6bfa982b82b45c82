// ─── Domain: a voice note, which is a shared file with a length ──────────────

export const VOICE_NOTE = 'Voice note';

const LOUDEST_DIGIT = 9;

/** One digit for each bar, because the rules cannot measure a list inside a file. */
export function packWaveform(levels: number[]): string {
  return levels.map((level) => Math.round(Math.min(1, level) * LOUDEST_DIGIT)).join('');
}

export function unpackWaveform(digits: string): number[] {
  return [...digits].map((digit) => Number(digit) / LOUDEST_DIGIT);
}

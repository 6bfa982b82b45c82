// ─── Telephony: making and recognising tones ─────────────────────────────────

export const SAMPLE_RATE = 8000;

/** Far enough apart to tell from one another in one 20 ms frame, also when mixed. */
export const TONES = { low: 600, middle: 1000, high: 1400, highest: 1800 };

const TONE_AMPLITUDE = 8000;
const FAINTEST_TONE = 800;
const SMALLEST_SHARE_OF_POWER = 0.15;

/** Zero hertz is silence. `offset` is the number of samples already played. */
export function toneSamples(hz: number, length: number, offset = 0) {
  return Int16Array.from(
    { length },
    (_, index) => TONE_AMPLITUDE * Math.sin((2 * Math.PI * hz * (offset + index)) / SAMPLE_RATE),
  );
}

/** The two tones of a key: one for its row of the keypad, and one for its column. */
export function keySamples(key: string, length: number, offset: number) {
  const place = '123456789*0#'.indexOf(key);
  const row = toneSamples([697, 770, 852, 941][Math.floor(place / 3)], length, offset);
  const column = toneSamples([1209, 1336, 1477][place % 3], length, offset);
  return row.map((sample, index) => sample + column[index]);
}

export function loudness(samples: Int16Array) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

export function amplitudeAt(frame: Int16Array, hz: number) {
  let inPhase = 0;
  let outOfPhase = 0;
  frame.forEach((sample, index) => {
    const angle = (2 * Math.PI * hz * index) / SAMPLE_RATE;
    inPhase += sample * Math.cos(angle);
    outOfPhase += sample * Math.sin(angle);
  });
  return (2 * Math.hypot(inPhase, outOfPhase)) / frame.length;
}

export function holdsTone(frame: Int16Array, hz: number) {
  const amplitude = amplitudeAt(frame, hz);
  const shareOfPower = amplitude ** 2 / 2 / loudness(frame) ** 2;
  return amplitude > FAINTEST_TONE && shareOfPower > SMALLEST_SHARE_OF_POWER;
}

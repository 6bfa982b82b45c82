// ─── Telephony: what one end of a call hears ─────────────────────────────────

import { mulaw } from 'alawmulaw';

import { eventually } from '../eventually';
import { holdsTone, loudness } from './tones';

const KEPT_FRAMES = 1500;
const WINDOW_FRAMES = 15;
const ENOUGH_FRAMES = 12;
const ABSENCE_MS = 700;
const STRAY_FRAMES = 3;
const QUIETEST_SOUND = 100;

type FrameTest = (samples: Int16Array) => boolean;

const isSound: FrameTest = (samples) => loudness(samples) > QUIETEST_SOUND;

export function waitUntil<Value>(what: string, look: () => Value | undefined | false, ms?: number) {
  const failure = new Error(`Waited in vain until ${what}.`);
  return eventually(look, ms).catch(() => Promise.reject(failure));
}

export class Listener {
  private frames: { at: number; pcmu: Uint8Array }[] = [];

  protected takeFrame(pcmu: Uint8Array) {
    this.frames.push({ at: Date.now(), pcmu });
    if (this.frames.length > KEPT_FRAMES) this.frames.shift();
  }

  /** Waits until this tone is arriving steadily. */
  hears(hz: number, timeoutMs?: number) {
    return this.awaitSteady(`${hz} Hz is heard`, (samples) => holdsTone(samples, hz), timeoutMs);
  }

  /** Waits for any prompt, music or voice. */
  hearsSound() {
    return this.awaitSteady('something is heard', isSound);
  }

  /** Waits for a stretch without this tone. */
  doesNotHear(hz: number) {
    return this.awaitAbsence(`${hz} Hz stops`, (samples) => holdsTone(samples, hz));
  }

  hearsSilence() {
    return this.awaitAbsence('the line is silent', isSound);
  }

  /** How many 20 ms frames of the last half minute held this tone. */
  framesOf(hz: number, since = 0) {
    return this.timesOf(hz, since).length;
  }

  /** When each of those frames arrived. */
  timesOf(hz: number, since = 0) {
    return this.frames
      .filter(({ at, pcmu }) => at >= since && holdsTone(mulaw.decode(pcmu), hz))
      .map(({ at }) => at);
  }

  /** The 20 ms frames that have arrived since then, of the last half minute. */
  samplesSince(since: number, most = KEPT_FRAMES) {
    const recent = this.frames.slice(-most).filter(({ at }) => at >= since);
    return recent.map(({ pcmu }) => mulaw.decode(pcmu));
  }

  private async awaitSteady(what: string, matches: FrameTest, timeoutMs?: number) {
    const since = Date.now();
    const count = () => this.samplesSince(since, WINDOW_FRAMES).filter(matches).length;
    await waitUntil(what, () => count() >= ENOUGH_FRAMES, timeoutMs);
  }

  private async awaitAbsence(what: string, matches: FrameTest) {
    const earliest = Date.now() + ABSENCE_MS;
    const count = () => this.samplesSince(Date.now() - ABSENCE_MS).filter(matches).length;
    await waitUntil(what, () => Date.now() >= earliest && count() <= STRAY_FRAMES);
  }
}

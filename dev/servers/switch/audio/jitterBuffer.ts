// ─── Stand-in switch: evens out audio that arrives in bursts ─────────────────

import { FRAME_SAMPLES, joined, type Samples } from './frames';

const SAMPLES_TO_START = 2 * FRAME_SAMPLES;
const MOST_SAMPLES = 15 * FRAME_SAMPLES;

export class JitterBuffer {
  private waiting: Samples = new Int16Array(0);
  private isFlowing = false;

  add(samples: Samples): void {
    this.waiting = joined([this.waiting, samples]).subarray(-MOST_SAMPLES);
  }

  nextFrame(): Samples | undefined {
    this.isFlowing = this.waiting.length >= (this.isFlowing ? FRAME_SAMPLES : SAMPLES_TO_START);
    if (!this.isFlowing) return undefined;

    const frame = this.waiting.subarray(0, FRAME_SAMPLES);
    this.waiting = this.waiting.subarray(FRAME_SAMPLES);
    return frame;
  }
}

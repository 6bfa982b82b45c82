// ─── Pretend carrier: an outside party played by a script ────────────────────

import { TRUNK } from '#domain/switchContract/events';
import type { AudioSource, Samples } from '../audio/frames';
import { Leg } from '../legs/leg';
import { wait } from '../steps/waiting';

const NETWORK_DELAY_SECONDS = 0.05;

/** `signal` aborts when the call ends. */
export type Script = (robot: RobotLeg, signal: AbortSignal) => Promise<void> | void;

export class RobotLeg extends Leg {
  says?: AudioSource;
  lastHeard?: Samples;

  constructor(script: Script) {
    super(TRUNK);
    const call = new AbortController();
    this.once('ended', () => call.abort());
    wait(NETWORK_DELAY_SECONDS, call.signal)
      .then(() => script(this, call.signal))
      .catch(this.fail);
  }

  override async answer(): Promise<void> {
    this.markAnswered();
  }

  protected nextVoice(): Samples | undefined {
    return this.says?.();
  }

  protected deliver(frame: Samples): void {
    this.lastHeard = frame;
  }

  protected disconnect(): void {}
}

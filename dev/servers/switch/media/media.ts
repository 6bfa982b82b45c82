// ─── Stand-in switch: what carries a SIP leg's sound ─────────────────────────

import type { Samples } from '../audio/frames';
import type { VideoLines } from './videoLines';

export interface Media {
  readonly video?: VideoLines;
  offer(): Promise<string>;
  answer(offer: string): Promise<string>;
  acceptAnswer(answer: string): Promise<void>;
  send(frame: Samples): void;
  /** Where this is missing, keys travel as SIP INFO. */
  sendKey?(key: string): void;
  close(): void;
}

export interface MediaListener {
  onAudio(samples: Samples): void;
  /** RTCP has arrived. */
  onReport(): void;
  onKey(key: string): void;
  onFailure(error: unknown): void;
}

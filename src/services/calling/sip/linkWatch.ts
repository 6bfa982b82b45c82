// ─── SIP: watches a session's media, and mends it when it stops ──────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

import type { LinkQuality } from '../machine/call';
import type { Line } from './line';
import { createLinkMeter, sampleOf } from './linkMeter';

export interface LinkWatcher {
  /** False while the session is held, when silence is no fault. */
  expectsSound(): boolean;
  linkChanged(link: LinkQuality): void;
}

const SAMPLE_EVERY_MS = 1000;
const RESTART_EVERY_MS = 5000;

/** Returns the function that stops watching. */
export function watchLink(
  line: Line,
  session: RTCSession,
  watcher: LinkWatcher,
  onLost: () => void,
): () => void {
  const meter = createLinkMeter(Date.now());
  let reported: LinkQuality | undefined;
  let restartedAt = 0;

  function report(link: LinkQuality): void {
    if (link !== reported) watcher.linkChanged(link);
    reported = link;
  }

  /** JsSIP ends a call whose re-INVITE fails, so one is sent only on a socket known to work. */
  function restartIce(): void {
    if (!line.isReady) return;
    restartedAt = Date.now();
    session.renegotiate({ rtcOfferConstraints: { iceRestart: true } });
  }

  function mend(): void {
    if (Date.now() - restartedAt < RESTART_EVERY_MS) return;
    restartedAt = Date.now();
    line.check(restartIce);
  }

  async function takeSample(): Promise<void> {
    // A connection that has just closed gives no statistics.
    const stats = await session.connection.getStats().catch(() => undefined);
    if (!stats || session.isEnded()) return;

    const link = meter(sampleOf(stats), Date.now(), watcher.expectsSound());
    if (link === 'lost') return onLost();
    if (link === 'reconnecting') mend();
    report(line.isReady ? link : 'reconnecting');
  }

  const sampler = setInterval(takeSample, SAMPLE_EVERY_MS);
  // The re-INVITE also tells the switch which socket now carries this call.
  const stopListening = line.onStatus(() => (line.isReady ? restartIce() : report('reconnecting')));
  return () => {
    clearInterval(sampler);
    stopListening();
  };
}

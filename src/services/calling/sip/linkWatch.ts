// ─── SIP: watches a session's media, and mends it when it stops ──────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

import type { LinkQuality } from '../machine/call';
import { requestInDialog } from './dialogRequests';
import { restartIce } from './iceRestart';
import type { Line } from './line';
import { createLinkMeter, sampleOf } from './linkMeter';

export interface LinkWatcher {
  linkChanged(link: LinkQuality): void;
}

interface Remedies {
  giveUp(): void;
  offerFec(): void;
}

const SAMPLE_EVERY_MS = 1000;
const MEND_EVERY_MS = 4000;
const BROKEN_STATES: RTCPeerConnectionState[] = ['disconnected', 'failed'];

/** Returns the function that stops watching. */
export function watchLink(
  line: Line,
  session: RTCSession,
  watcher: LinkWatcher,
  { giveUp, offerFec }: Remedies,
): () => void {
  const meter = createLinkMeter(Date.now());
  let reported: LinkQuality | undefined;
  // The path is made while the call rings, and may have broken since.
  let isStalled = BROKEN_STATES.includes(session.connection.connectionState);
  let mendedAt = 0;

  function report(link: LinkQuality): void {
    if (link !== reported) watcher.linkChanged(link);
    reported = link;
  }

  function restartIfStalled(): void {
    if (!isStalled || session.isEnded()) return;
    mendedAt = Date.now();
    // It is tried again for as long as the media stays away.
    restartIce(session).catch(() => undefined);
  }

  /** Whatever stopped the media has probably killed the socket too, so that is checked first. */
  function mend(): void {
    if (Date.now() - mendedAt < MEND_EVERY_MS) return;
    mendedAt = Date.now();
    line.check(restartIfStalled);
  }

  function moveToNewSocket(): void {
    // It fails when this socket is lost too, and the next one repeats it.
    requestInDialog(session, 'UPDATE').catch(() => undefined);
    restartIfStalled();
  }

  async function takeSample(): Promise<void> {
    // A connection that has just closed gives no statistics.
    const stats = await session.connection.getStats().catch(() => undefined);
    if (!stats || session.isEnded()) return;

    const sample = sampleOf(stats);
    const reading = meter(sample, Date.now());
    if (reading.link === 'lost') return giveUp();
    isStalled = reading.isStalled;
    if (isStalled) mend();
    else if (sample.lostSentPackets > 0) offerFec();
    report(line.isReady ? reading.link : 'reconnecting');
  }

  restartIfStalled();
  const sampler = setInterval(takeSample, SAMPLE_EVERY_MS);
  const stopListening = line.onStatus(() =>
    line.isReady ? moveToNewSocket() : report('reconnecting'),
  );
  return () => {
    clearInterval(sampler);
    stopListening();
  };
}

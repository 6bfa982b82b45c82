// ─── SIP: judging a connection by its statistics ─────────────────────────────

import type { LinkQuality } from '../machine/call';

const NO_MEDIA_LIMIT_MS = 15_000;
/** Two samples without a packet start the repair, which is usually over before the user is told. */
const STALL_MS = 1500;
const RECONNECTING_MS = 4000;
const WINDOW_SAMPLES = 5;

const POOR = { loss: 0.08, jitterSec: 0.1, roundTripSec: 0.7 };
const FAIR = { loss: 0.03, jitterSec: 0.05, roundTripSec: 0.35 };

/** Totals since the call began, except for the two in seconds. */
export interface LinkSample {
  /** Everything on the media path: sound, video and RTCP. */
  pathPackets: number;
  packets: number;
  lostPackets: number;
  /** Ours that the switch has reported missing. */
  lostSentPackets: number;
  jitterSec: number;
  roundTripSec: number;
}

const NOTHING: LinkSample = {
  pathPackets: 0,
  packets: 0,
  lostPackets: 0,
  lostSentPackets: 0,
  jitterSec: 0,
  roundTripSec: 0,
};

export function sampleOf(report: RTCStatsReport): LinkSample {
  const sample = { ...NOTHING };
  report.forEach((stats) => {
    if (stats.type === 'inbound-rtp' && stats.kind === 'audio') {
      sample.packets += stats.packetsReceived ?? 0;
      sample.lostPackets += stats.packetsLost ?? 0;
      sample.jitterSec = stats.jitter ?? 0;
    } else if (stats.type === 'remote-inbound-rtp' && stats.kind === 'audio') {
      sample.lostSentPackets += stats.packetsLost ?? 0;
    } else if (stats.type === 'transport') {
      sample.pathPackets += stats.packetsReceived ?? 0;
      sample.roundTripSec = report.get(stats.selectedCandidatePairId)?.currentRoundTripTime ?? 0;
    }
  });
  return sample;
}

function qualityBetween(first: LinkSample, last: LinkSample): LinkQuality {
  const lost = Math.max(0, last.lostPackets - first.lostPackets);
  const loss = lost / Math.max(1, lost + last.packets - first.packets);
  const exceeds = (limit: typeof POOR): boolean =>
    loss > limit.loss || last.jitterSec > limit.jitterSec || last.roundTripSec > limit.roundTripSec;

  if (exceeds(POOR)) return 'poor';
  return exceeds(FAIR) ? 'fair' : 'good';
}

interface LinkReading {
  link: LinkQuality | 'lost';
  isStalled: boolean;
}

/**
 * The switch sends RTCP every second, so the path is alive even while the far end sends no sound.
 * Replies to ICE checks prove less: Asterisk also gives them to an address that it sends no media to.
 */
export function createLinkMeter(
  connectedAt: number,
): (sample: LinkSample, at: number) => LinkReading {
  let recent: LinkSample[] = [];
  let aliveAt = connectedAt;

  return (sample, at) => {
    const previous = recent.at(-1) ?? NOTHING;
    if (sample.pathPackets > previous.pathPackets) aliveAt = at;
    recent = [...recent, sample].slice(-WINDOW_SAMPLES);

    const silentMs = at - aliveAt;
    if (silentMs >= NO_MEDIA_LIMIT_MS) return { link: 'lost', isStalled: true };
    if (silentMs >= RECONNECTING_MS) return { link: 'reconnecting', isStalled: true };
    // A path that has yet to deliver anything is still being set up.
    const isStalled = silentMs >= STALL_MS && sample.pathPackets > 0;
    return { link: qualityBetween(recent[0] ?? sample, sample), isStalled };
  };
}

// ─── SIP: judging a connection by its statistics ─────────────────────────────

import type { LinkQuality } from '../machine/call';

const NO_MEDIA_LIMIT_MS = 15_000;
/** Longer than the gap between two ICE keep-alives. */
const STALL_MS = 4000;
const WINDOW_SAMPLES = 5;

const POOR = { loss: 0.08, jitterSec: 0.1, roundTripSec: 0.7 };
const FAIR = { loss: 0.03, jitterSec: 0.05, roundTripSec: 0.35 };

/** Totals since the call began, except for the two in seconds. */
export interface LinkSample {
  packets: number;
  lostPackets: number;
  keepAlives: number;
  jitterSec: number;
  roundTripSec: number;
}

const NOTHING: LinkSample = {
  packets: 0,
  lostPackets: 0,
  keepAlives: 0,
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
    } else if (stats.type === 'candidate-pair' && stats.nominated) {
      sample.keepAlives += stats.responsesReceived ?? 0;
      sample.roundTripSec = stats.currentRoundTripTime ?? 0;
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

type LinkMeter = (sample: LinkSample, at: number, expectsSound: boolean) => LinkQuality | 'lost';

/** A held call may get no sound, so there an answered keep-alive shows that the path still works. */
export function createLinkMeter(connectedAt: number): LinkMeter {
  let recent: LinkSample[] = [];
  let aliveAt = connectedAt;

  return (sample, at, expectsSound) => {
    const previous = recent.at(-1) ?? NOTHING;
    const keptAlive = !expectsSound && sample.keepAlives > previous.keepAlives;
    if (sample.packets > previous.packets || keptAlive) aliveAt = at;
    recent = [...recent, sample].slice(-WINDOW_SAMPLES);

    if (at - aliveAt >= NO_MEDIA_LIMIT_MS) return 'lost';
    if (at - aliveAt >= STALL_MS) return 'reconnecting';
    return qualityBetween(recent[0] ?? sample, sample);
  };
}

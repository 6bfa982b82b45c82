// ─── Stand-in switch: ringback, from Asterisk's own table of tones ───────────

import { readFileSync } from 'node:fs';

import type { ToneZone } from '#domain/switchContract/toneZones';
import { fromRoot } from '#scripts/paths';
import { joined, type Samples } from './frames';
import { tone } from './tones';

const ZONE = /^\[(\w+)\]\s+description = .*\s+ring = (.*)$/gm;

/** Takes one part of a cadence, such as "400+450/400". */
function burst(part: string): Samples {
  const [pitches = '', milliseconds] = part.split('/');
  return tone(Number(milliseconds) / 1000, ...pitches.split('+').map(Number));
}

const RINGBACKS = new Map(
  [...readFileSync(fromRoot('switch/indications.conf'), 'utf8').matchAll(ZONE)].map(
    ([, zone, cadence = '']) => [zone, joined(cadence.split(',').map(burst))],
  ),
);

export function ringbackOf(zone: ToneZone = 'uk'): Samples {
  const ringback = RINGBACKS.get(zone);
  if (!ringback) throw new Error(`switch/indications.conf has no zone "${zone}".`);
  return ringback;
}

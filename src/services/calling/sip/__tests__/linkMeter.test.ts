// ─── Tests: judging a connection ─────────────────────────────────────────────

import { createLinkMeter, type LinkSample } from '../linkMeter';

const CLEAN = { packets: 0, lostPackets: 0, keepAlives: 0, jitterSec: 0.01, roundTripSec: 0.05 };

/** The verdict after each second, starting with the first. */
function verdicts(
  seconds: number,
  at: (second: number) => Partial<LinkSample>,
  expectsSound = true,
) {
  const meter = createLinkMeter(0);
  return Array.from({ length: seconds }, (_, index) =>
    meter({ ...CLEAN, ...at(index + 1) }, (index + 1) * 1000, expectsSound),
  );
}

test.each([
  ['good', 0, {}],
  ['fair', 2, {}],
  ['poor', 8, {}],
  ['poor', 0, { roundTripSec: 0.9 }],
  ['fair', 0, { jitterSec: 0.06 }],
])('is %s when %d of 50 packets are lost, with %j', (quality, lost, delays) => {
  const sample = (second: number) => ({
    packets: (50 - lost) * second,
    lostPackets: lost * second,
    ...delays,
  });
  expect(verdicts(5, sample).at(-1)).toBe(quality);
});

test('old losses are forgiven', () => {
  const sample = (second: number) => ({ packets: 50 * second, lostPackets: second > 1 ? 30 : 0 });
  expect(verdicts(6, sample)).toEqual(['good', 'poor', 'poor', 'poor', 'poor', 'good']);
});

test('media that stops is lost 15 s after its last packet, though keep-alives go on', () => {
  const afterLastPacket = verdicts(20, (second) => ({ packets: 50, keepAlives: second }));

  expect(afterLastPacket.indexOf('reconnecting')).toBe(4);
  expect(afterLastPacket.indexOf('lost')).toBe(15);
});

test('a held call lives on keep-alives alone, and is lost without them', () => {
  const everyThirdSecond = (second: number) => ({ keepAlives: Math.floor(second / 3) });

  expect(new Set(verdicts(60, everyThirdSecond, false))).toEqual(new Set(['good']));
  expect(verdicts(15, () => ({}), false).at(-1)).toBe('lost');
});

// ─── Tests: judging a connection ─────────────────────────────────────────────

import { createLinkMeter, type LinkSample } from '../linkMeter';

const CLEAN = {
  packets: 0,
  lostPackets: 0,
  lostSentPackets: 0,
  jitterSec: 0.01,
  roundTripSec: 0.05,
};

type Samples = (second: number) => Partial<LinkSample>;

/** The reading after each second, starting with the first. */
function readings(seconds: number, at: Samples) {
  const meter = createLinkMeter(0);
  return Array.from({ length: seconds }, (_, index) => {
    const sample = { ...CLEAN, ...at(index + 1) };
    return meter({ pathPackets: sample.packets, ...sample }, (index + 1) * 1000);
  });
}

const verdicts = (seconds: number, at: Samples) => readings(seconds, at).map(({ link }) => link);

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

test('a dead path is mended after 2 s, shown after 4 s and lost after 15 s', () => {
  const afterLastPacket = readings(20, () => ({ packets: 50 }));

  expect(afterLastPacket.findIndex(({ isStalled }) => isStalled)).toBe(2);
  expect(afterLastPacket.findIndex(({ link }) => link === 'reconnecting')).toBe(4);
  expect(afterLastPacket.findIndex(({ link }) => link === 'lost')).toBe(15);
});

test('a path that is slow to start is left alone for 4 s', () => {
  expect(readings(4, () => ({})).map(({ isStalled }) => isStalled)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('a far end that sends no sound is no fault while RTCP arrives', () => {
  const quiet = readings(60, (second) => ({ packets: 50, pathPackets: 50 + second }));
  expect(quiet).toEqual(Array(60).fill({ link: 'good', isStalled: false }));
});

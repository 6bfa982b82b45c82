// ─── Tests: asking WebRTC for FEC on the switch's behalf ─────────────────────

import { askingForFec } from '../opusFec';

const OPUS = 'a=rtpmap:107 opus/48000/2';
const KEYS = 'a=fmtp:101 0-16';

const sdpOf = (lines: string[]) => [...lines, 'a=sendrecv', ''].join('\r\n');

test.each([
  [
    [OPUS, KEYS],
    [OPUS, 'a=fmtp:107 useinbandfec=1', KEYS],
  ],
  [
    [OPUS, 'a=fmtp:107 usedtx=1'],
    [OPUS, 'a=fmtp:107 useinbandfec=1;usedtx=1'],
  ],
])('%j gains the parameter', (given, expected) => {
  expect(askingForFec(sdpOf(given))).toBe(sdpOf(expected));
});

test.each([
  [['a=rtpmap:0 PCMU/8000', KEYS]],
  [[OPUS, 'a=fmtp:107 useinbandfec=1']],
  [[OPUS, 'a=fmtp:107 useinbandfec=0']],
])('%j is left alone', (given) => {
  expect(askingForFec(sdpOf(given))).toBe(sdpOf(given));
});

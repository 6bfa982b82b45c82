// ─── Tests: reading session descriptions ─────────────────────────────────────

import {
  audioDirection,
  audioPort,
  bundlingOnlyOpenSections,
  keyPayloadType,
  withoutCandidates,
} from '../media/sdp';

const description = (...lines: string[]) => lines.map((line) => `${line}\r\n`).join('');

test('only the audio section says whether a call is on hold', () => {
  expect(audioDirection(description('m=audio 9', 'm=video 9', 'a=inactive'))).toBe('sendrecv');
  expect(audioDirection(description('m=audio 9', 'a=sendonly', 'm=video 9'))).toBe('sendonly');
});

test('the far end chooses its port and the payload type of keys', () => {
  const offer = description(
    'm=audio 41000 RTP/AVP 0 110 96',
    'a=rtpmap:110 telephone-event/48000',
    'a=rtpmap:96 telephone-event/8000',
  );
  expect([audioPort(offer), keyPayloadType(offer)]).toEqual([41000, 96]);
});

test('no candidate is left for the switch to look up or probe', () => {
  const offer = description(
    'm=audio 9',
    'a=candidate:1 1 udp 2113937151 3f2a.local 50000 typ host',
    'a=end-of-candidates',
    'a=mid:0',
  );
  expect(withoutCandidates(offer)).toBe(description('m=audio 9', 'a=mid:0'));
});

test('a camera that has left is taken out of the bundle', () => {
  const sections = [
    'm=audio 9 RTP',
    'a=mid:0',
    'm=video 0 RTP',
    'a=mid:1',
    'm=video 9 RTP',
    'a=mid:2',
  ];
  expect(bundlingOnlyOpenSections(description('a=group:BUNDLE 0 1 2', ...sections))).toBe(
    description('a=group:BUNDLE 0 2', ...sections),
  );
});

// ─── Tests: reading the switch's offers ──────────────────────────────────────

import { legsByLine, withoutVideo } from '../switchOffers';

const OFFER = [
  ['v=0'],
  ['m=audio 9 UDP/TLS/RTP/SAVPF 0', 'a=mid:0', 'a=sendrecv'],
  ['m=video 9 UDP/TLS/RTP/SAVPF 96', 'a=mid:1', 'a=sendrecv'],
  ['m=video 0 UDP/TLS/RTP/SAVPF 96', 'a=mid:2', 'a=label:gone', 'a=inactive'],
  ['m=video 10004 UDP/TLS/RTP/SAVPF 96', 'a=mid:video-3', 'a=label:1767.4', 'a=sendonly'],
]
  .flat()
  .join('\r\n');

test('only an open, labelled video line shows a leg', () => {
  expect([...legsByLine(OFFER)]).toEqual([['video-3', '1767.4']]);
});

test('declining video leaves the audio alone', () => {
  expect(withoutVideo(OFFER).match(/sendrecv|sendonly|inactive/g)).toEqual([
    'sendrecv',
    'inactive',
    'inactive',
    'inactive',
  ]);
});

// ─── Tests: the wait for ICE candidates ──────────────────────────────────────

import { EventEmitter } from 'node:events';

import type { RTCSession } from 'jssip/lib/RTCSession';

import { boundIceWait } from '../iceWait';

const IPV6 = 'candidate:1 1 udp 2122262783 2001:db8::7 50000 typ host generation 0';
const IPV4 = 'candidate:2 1 udp 2122194687 192.0.2.7 50001 typ host generation 0';

function gatheringSession() {
  const session = new EventEmitter();
  const ready = jest.fn(() => session.emit('sdp'));
  boundIceWait(session as unknown as RTCSession);
  const find = (candidate: string) =>
    session.emit('icecandidate', { candidate: { candidate }, ready });
  return { ready, find };
}

beforeEach(() => jest.useFakeTimers());

test('an offer or an answer leaves with the first IPv4 candidate', () => {
  const { ready, find } = gatheringSession();
  find(IPV6);
  expect(ready).not.toHaveBeenCalled();

  find(IPV4);
  jest.runAllTimers();
  expect(ready).toHaveBeenCalledTimes(1);
});

test('a network without IPv4 waits 300 ms at most', () => {
  const { ready, find } = gatheringSession();
  find(IPV6);
  jest.advanceTimersByTime(300);
  expect(ready).toHaveBeenCalledTimes(1);
});

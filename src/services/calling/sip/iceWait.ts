// ─── SIP: how long an offer or answer waits for ICE candidates ───────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

/**
 * The switch has a public address and learns ours from the checks that reach it, also through a
 * relay that is found later. So at first, any candidate that the switch can pair with will do.
 */
const FIRST_TRY = { enough: / udp \d+ [\d.]+ /i, atMostMs: 300 };
/** A restart means that something went wrong, so it holds out for a relay. */
const RESTART = { enough: / typ relay/, atMostMs: 1000 };

/** Left alone, JsSIP waits for every candidate: 40 s when one server is silent. */
export function boundIceWait(session: RTCSession): void {
  let patience = FIRST_TRY;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function stopWaiting(): void {
    clearTimeout(deadline);
    deadline = undefined;
  }

  session.on('icecandidate', ({ candidate, ready }) => {
    const { enough, atMostMs } = patience;
    deadline ??= setTimeout(ready, atMostMs);
    if (enough.test(candidate.candidate)) ready();
  });
  session.on('accepted', () => (patience = RESTART));
  session.on('sdp', stopWaiting);
  session.on('ended', stopWaiting);
  session.on('failed', stopWaiting);
}

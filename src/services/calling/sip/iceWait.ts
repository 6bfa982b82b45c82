// ─── SIP: how long an offer or answer waits for ICE candidates ───────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

/**
 * The switch has a public address and learns ours from the checks that reach it, also through a
 * relay that is found later. So any candidate that the switch can pair with will do.
 */
const UDP_OVER_IPV4 = / udp \d+ [\d.]+ /i;
const LONGEST_WAIT_MS = 300;

/** Left alone, JsSIP waits for every candidate: 40 s when one server is silent. */
export function boundIceWait(session: RTCSession): void {
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function stopWaiting(): void {
    clearTimeout(deadline);
    deadline = undefined;
  }

  session.on('icecandidate', ({ candidate, ready }) => {
    deadline ??= setTimeout(ready, LONGEST_WAIT_MS);
    if (UDP_OVER_IPV4.test(candidate.candidate)) ready();
  });
  session.on('sdp', stopWaiting);
  session.on('ended', stopWaiting);
  session.on('failed', stopWaiting);
}

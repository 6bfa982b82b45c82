// ─── SIP: moves a session's media to a new network path ──────────────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

import { requestInDialog } from './dialogRequests';

/** Asterisk's checks of this address stay on its own host, and neither succeed nor fail at once. */
const NOWHERE = { address: '127.0.0.1', discardPort: 9 };
const REQUEST_PENDING = 491;

/**
 * Asterisk restarts ICE only for a list of candidates that differs from the last, and reads the
 * address 0.0.0.0 as hold. It learns the real address from the checks that reach it.
 */
export function withPlaceholderCandidate(sdp: string): string {
  const { address, discardPort } = NOWHERE;
  const foundation = Date.now();
  const candidate = `a=candidate:${foundation} 1 udp 1 ${address} ${discardPort} typ host`;
  return sdp
    .replaceAll('c=IN IP4 0.0.0.0', `c=IN IP4 ${address}`)
    .replace('a=ice-ufrag:', `${candidate}\r\na=ice-ufrag:`);
}

function refuseCrossingOffer({ reject }: { reject(options: object): void }): void {
  reject({ status_code: REQUEST_PENDING });
}

/**
 * The offer is applied here only once the switch has answered it. JsSIP's `renegotiate` applies it
 * first, and WebRTC then checks the new path with the switch's old password. If that check
 * overtakes the offer it succeeds, WebRTC keeps the old password, and the path is dead for good.
 *
 * A failure leaves the session as it was, for another try.
 */
export async function restartIce(session: RTCSession): Promise<void> {
  const { connection } = session;
  if (!session.isReadyToReOffer()) return;

  session.on('reinvite', refuseCrossingOffer);
  try {
    const offer = await connection.createOffer({ iceRestart: true });
    const sdp = await requestInDialog(session, 'INVITE', withPlaceholderCandidate(offer.sdp ?? ''));
    try {
      await connection.setLocalDescription(offer);
      await connection.setRemoteDescription({ type: 'answer', sdp });
    } finally {
      // Last, because it frees the switch to make an offer of its own.
      session.sendRequest('ACK');
    }
  } finally {
    session.removeListener('reinvite', refuseCrossingOffer);
  }
}

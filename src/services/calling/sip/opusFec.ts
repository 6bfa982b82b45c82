// ─── SIP: Opus's forward error correction, which Asterisk never asks for ─────

import type { RTCSession, SDPEvent } from 'jssip/lib/RTCSession';

import { requestInDialog } from './dialogRequests';

const FEC = 'useinbandfec=1';

/** WebRTC sends FEC only to a far end whose SDP has this, and only while it reports loss. */
export function askingForFec(sdp: string): string {
  const [mapping, payloadType] = /^a=rtpmap:(\d+) opus\/.*/im.exec(sdp) ?? [];
  if (!mapping || sdp.includes('useinbandfec')) return sdp;

  const parameters = `a=fmtp:${payloadType} `;
  return sdp.includes(parameters)
    ? sdp.replace(parameters, `${parameters}${FEC};`)
    : sdp.replace(mapping, `${mapping}\r\n${parameters}${FEC}`);
}

/**
 * Asterisk decodes FEC only if an offer of ours has named it, so an incoming call repeats its answer
 * as an offer. With the same candidates ICE is left alone, and the reply is not needed.
 */
async function repeatAsOffer(session: RTCSession, answer: SDPEvent): Promise<void> {
  // One that was made while ringing is a promise.
  const sdp = await answer.sdp;
  const isCurrent = session.connection.localDescription?.type === 'answer';
  if (isCurrent && sdp.includes(FEC)) await requestInDialog(session, 'UPDATE', sdp);
}

/** Gives the function to call while the switch reports losing our packets. */
export function enableFec(session: RTCSession): () => void {
  let isOffered = session.direction === 'outgoing';
  let lastSent: SDPEvent | undefined;

  session.on('sdp', (event) => {
    if (event.originator === 'remote') event.sdp = askingForFec(event.sdp);
    else lastSent = event;
  });

  return () => {
    if (isOffered || !lastSent || !session.isReadyToReOffer()) return;
    isOffered = true;
    // If it fails, the switch goes on concealing what it loses.
    repeatAsOffer(session, lastSent).catch(() => undefined);
  };
}

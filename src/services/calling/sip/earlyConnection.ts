// ─── SIP: connects an incoming call's media path while the phone rings ───────

import type { RTCSession, SDPEvent } from 'jssip/lib/RTCSession';
import type { IncomingRTCSessionEvent } from 'jssip/lib/UA';

import { withPlaceholderCandidate } from './iceRestart';

declare module 'jssip/lib/SIPMessage' {
  // Public, but missing from the package's types.
  interface IncomingRequest {
    reply(status: number, reason: null, extraHeaders: string[], body: string): void;
  }
}

export type Answer = (microphone: MediaStream) => Promise<void>;

const SESSION_PROGRESS = 183;
const REQUEST_TIMEOUT = 408;
/** Longer than any ring that the server asks for. */
const LONGEST_RING_MS = 300_000;

/** The switch reads only the first SDP answer, so that one describes the call as it will be. */
function forSwitch(inactive: string): string {
  const sdp = inactive.replace('a=inactive', 'a=sendrecv');
  // A browser may hide its addresses until it has the microphone.
  return sdp.includes('c=IN IP4 0.0.0.0') ? withPlaceholderCandidate(sdp) : sdp;
}

/** Sends JsSIP's SDP answer in a 183, and gives the function that lets its 200 follow. */
function sendEarlyAnswer({ session, request }: IncomingRTCSessionEvent): Promise<() => void> {
  return new Promise((resolve) => {
    function holdBack(event: Omit<SDPEvent, 'sdp'> & { sdp: string | Promise<string> }): void {
      if (event.originator !== 'local') return;
      session.removeListener('sdp', holdBack);
      const sdp = forSwitch(String(event.sdp));
      request.reply(SESSION_PROGRESS, null, [`Contact: ${session.contact}`], sdp);
      // JsSIP resolves a promise with what is left here, so it waits. A test holds it to that.
      event.sdp = new Promise((release) => resolve(() => release(sdp)));
    }
    session.on('sdp', holdBack);
  });
}

/** JsSIP's own limit on ringing ends when `answer` is called. */
function limitRinging(session: RTCSession): void {
  const giveUp = (): void => session.terminate({ status_code: REQUEST_TIMEOUT });
  const deadline = setTimeout(giveUp, LONGEST_RING_MS);
  session.once('accepted', () => clearTimeout(deadline));
  session.once('failed', () => clearTimeout(deadline));
}

function setDirection(connection: RTCPeerConnection, direction: RTCRtpTransceiverDirection): void {
  for (const transceiver of connection.getTransceivers()) transceiver.direction = direction;
}

/** Answers the same offer again, on this device only. Both are queued at once, ahead of any new offer. */
async function startSound(connection: RTCPeerConnection): Promise<void> {
  const offer = connection.remoteDescription as RTCSessionDescription;
  setDirection(connection, 'sendrecv');
  await Promise.all([connection.setRemoteDescription(offer), connection.setLocalDescription()]);
}

/**
 * ICE and DTLS take four round trips, which then pass before the user's tap. Until that tap the
 * connection has no track and is inactive, so WebRTC neither records nor plays, and on a phone it
 * leaves the audio session to the ringtone.
 */
export function connectWhileRinging(
  invitation: IncomingRTCSessionEvent,
  pcConfig: RTCConfiguration,
): Answer {
  const { session } = invitation;
  const earlyAnswer = sendEarlyAnswer(invitation);
  limitRinging(session);
  session.once('connecting', () => setDirection(session.connection, 'inactive'));
  session.answer({ pcConfig, mediaConstraints: { audio: false, video: false } });

  return async (microphone) => {
    const accept = await earlyAnswer;
    for (const track of microphone.getTracks()) session.connection.addTrack(track, microphone);
    accept();
    await startSound(session.connection);
  };
}

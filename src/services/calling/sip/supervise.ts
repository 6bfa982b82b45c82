// ─── SIP: what every session needs, a call's or a meeting's ──────────────────

import { C } from 'jssip';
import type { EndEvent, RTCSession } from 'jssip/lib/RTCSession';

import { playRemoteAudio } from '../device/webrtc';
import type { Ending } from '../machine/call';
import { boundIceWait } from './iceWait';
import type { Line } from './line';
import { watchLink, type LinkWatcher } from './linkWatch';
import { enableFec } from './opusFec';

export interface SessionWatcher extends LinkWatcher {
  connected(): void;
  ended(ending: Ending): void;
}

const { BUSY, BYE, CANCELED, CONNECTION_ERROR, REQUEST_TIMEOUT, RTP_TIMEOUT } = C.causes;
const NOT_ANSWERED_STATUSES = [408, 480];
const ACK_PATIENCE_MS = 1000;

function failureOf({ cause, message, originator }: EndEvent): Ending {
  if (cause === BUSY) return 'busy';
  // JsSIP itself cancels an outgoing call whose socket closes.
  if (cause === CANCELED) return originator === 'local' ? 'noLine' : 'finished';
  if (cause === CONNECTION_ERROR || cause === REQUEST_TIMEOUT) return 'noLine';
  const { status_code: status = 0 } = (message ?? {}) as { status_code?: number };
  return NOT_ANSWERED_STATUSES.includes(status) ? 'noAnswer' : 'failed';
}

/** Bounds the ICE wait, plays the far end, recovers from breaks, and ends a dead path after 15 s. */
export function supervise(line: Line, session: RTCSession, watcher: SessionWatcher): void {
  const cleanUps: (() => void)[] = [];

  function finish(ending: Ending): void {
    cleanUps.splice(0).forEach((cleanUp) => cleanUp());
    watcher.ended(ending);
  }

  boundIceWait(session);
  const offerFec = enableFec(session);
  // An outgoing session has its connection from the start; an incoming one gets it after this.
  if (session.connection) cleanUps.push(playRemoteAudio(session.connection));
  session.on('peerconnection', (made) => cleanUps.push(playRemoteAudio(made.peerconnection)));

  // An answer may have gone into a socket that is dead but still looks open.
  session.once('accepted', () => {
    const overdue = setTimeout(() => line.check(), ACK_PATIENCE_MS);
    session.once('confirmed', () => clearTimeout(overdue));
    cleanUps.push(() => clearTimeout(overdue));
  });
  session.once('confirmed', () => {
    const giveUp = (): void => session.terminate({ cause: RTP_TIMEOUT });
    cleanUps.push(watchLink(line, session, watcher, { giveUp, offerFec }));
    watcher.connected();
  });
  session.on('failed', (event) => finish(failureOf(event)));
  session.on('ended', ({ cause }) => finish(cause === BYE ? 'finished' : 'lost'));
}

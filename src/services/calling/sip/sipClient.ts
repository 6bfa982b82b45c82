// ─── SIP: the entry to everything that needs JsSIP ───────────────────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

import type { DialIntent } from '#domain/switchContract/sipHeaders';
import { useCallStore } from '../../../stores/callStore';
import { unreachable } from '../../../utils/failure';
import { addPerformer, dispatch } from '../phone';
import { gateAudio, performOnLeg, takeInvitation } from './callLegs';
import { Line } from './line';
import { supervise, type SessionWatcher } from './supervise';

let latestLine: Line | undefined;

addPerformer((effect) => latestLine && performOnLeg(latestLine, effect));
useCallStore.subscribe(gateAudio);

export function openLine(userId: string): Line {
  const line: Line = new Line(userId, (invitation) => takeInvitation(line, invitation));
  latestLine = line;
  line.onStatus((status) => dispatch({ type: 'lineChanged', line: status }));
  void line.open();
  return line;
}

export async function moveLineTo(socketUrl: string): Promise<void> {
  await latestLine?.moveTo(socketUrl);
}

/** A session that is not a call, such as a meeting's. Refuses unless the line is ready. */
export function startSession(
  target: string,
  intent: DialIntent,
  media: MediaStream,
  watcher: SessionWatcher,
): RTCSession {
  if (!latestLine) throw unreachable();
  const session = latestLine.dial(target, intent, media);
  supervise(latestLine, session, watcher);
  return session;
}

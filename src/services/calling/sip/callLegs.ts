// ─── SIP: the session and microphone of each call ────────────────────────────

import type { RTCSession } from 'jssip/lib/RTCSession';
import type { IncomingRTCSessionEvent } from 'jssip/lib/UA';

import { callUuid } from '#domain/callUuid';
import { CALL_HEADER, type DialIntent } from '#domain/switchContract/sipHeaders';
import { capture, isCaptureDenied, release } from '../device/capture';
import { isAudible, type Call, type Ending } from '../machine/call';
import type { Effect, LegClosure } from '../machine/events';
import { dispatch, phoneState } from '../phone';
import { connectWhileRinging, type Answer } from './earlyConnection';
import type { Line } from './line';
import { supervise } from './supervise';

interface Leg {
  session?: RTCSession;
  microphone?: MediaStream;
  answer?: Answer;
}

const CLOSING_STATUS: Record<LegClosure, number | undefined> = {
  hangUp: undefined,
  busy: 486,
  decline: 603,
};
const KEY_TIMING = { duration: 120, interToneGap: 100 };

const legs = new Map<string, Leg>();

function closeLeg(id: string, as: LegClosure): void {
  const { session, microphone } = legs.get(id) ?? {};
  legs.delete(id);
  if (session && !session.isEnded()) session.terminate({ status_code: CLOSING_STATUS[as] });
  if (microphone) release(microphone);
}

function reportEnd(id: string, leg: Leg, ending: Ending): void {
  // The machine closed this leg itself, and the same call may be ringing again.
  if (legs.get(id) !== leg) return;
  closeLeg(id, 'hangUp');
  dispatch({ type: 'legEnded', id, ending });
}

function attach(line: Line, id: string, leg: Leg, session: RTCSession): void {
  leg.session = session;
  supervise(line, session, {
    connected: () => dispatch({ type: 'connected', id, at: Date.now() }),
    linkChanged: (link) => dispatch({ type: 'linkChanged', id, link }),
    ended: (ending) => reportEnd(id, leg, ending),
  });
}

/** The call can end while the user is still being asked for permission. */
async function withMicrophone(
  id: string,
  leg: Leg,
  signal: (microphone: MediaStream) => Promise<void> | void,
): Promise<void> {
  try {
    leg.microphone = await capture({ audio: true });
    if (legs.get(id) === leg) await signal(leg.microphone);
    else release(leg.microphone);
  } catch (error) {
    const captureEnding = isCaptureDenied(error) ? 'microphoneDenied' : 'microphoneMissing';
    reportEnd(id, leg, leg.microphone ? 'noLine' : captureEnding);
  }
}

function intentOf({ id, callerId, takeOver, switchCallId }: Call): DialIntent {
  if (takeOver && switchCallId) return { dialId: id, pullCallId: switchCallId };
  return callerId ? { dialId: id, callerId } : { dialId: id };
}

function invite(line: Line, call: Call): void {
  const { id, number, takeOver } = call;
  const leg: Leg = {};
  legs.set(id, leg);
  void withMicrophone(id, leg, (microphone) => {
    const session = line.dial(takeOver?.code ?? number, intentOf(call), microphone);
    attach(line, id, leg, session);
    session.on('progress', () => dispatch({ type: 'progress', id }));
  });
}

function accept(id: string): void {
  const leg = legs.get(id);
  if (leg) void withMicrophone(id, leg, (microphone) => leg.answer?.(microphone));
}

export function takeInvitation(line: Line, invitation: IncomingRTCSessionEvent): void {
  const { session, request } = invitation;
  const switchCallId = request.getHeader(CALL_HEADER) ?? session.id;
  const id = callUuid(switchCallId);
  const { uri, display_name: name } = session.remote_identity;
  const number = /^\+?\d+$/.test(uri.user) ? uri.user : '';

  const isAnswered = Boolean(legs.get(id)?.microphone);
  if (isAnswered) return session.terminate({ status_code: CLOSING_STATUS.busy });
  // An app that registers afresh while ringing is rung again, and only the new leg can be answered.
  closeLeg(id, 'hangUp');

  const leg: Leg = {};
  legs.set(id, leg);
  attach(line, id, leg, session);
  dispatch({ type: 'invited', arrival: { id, switchCallId, number, name: name || null } });
  if (session.isEnded()) return;
  try {
    leg.answer = connectWhileRinging(invitation, line.connectionSettings());
  } catch {
    reportEnd(id, leg, 'noLine');
  }
}

export function performOnLeg(line: Line, effect: Effect): void {
  if (effect.do === 'invite') invite(line, effect.call);
  if (effect.do === 'accept') accept(effect.id);
  if (effect.do === 'closeLeg') closeLeg(effect.id, effect.as);
  if (effect.do === 'sendKeys') legs.get(effect.id)?.session?.sendDTMF(effect.keys, KEY_TIMING);
}

/** A disabled track still sends silence, so neither mute nor hold looks like a dead line. */
export function gateAudio(): void {
  const state = phoneState();
  for (const call of state.calls) {
    const { session, microphone } = legs.get(call.id) ?? {};
    const audible = isAudible(state, call);
    for (const track of microphone?.getTracks() ?? []) track.enabled = audible && !call.muted;
    for (const { track } of session?.connection?.getReceivers() ?? []) {
      if (track) track.enabled = audible;
    }
  }
}

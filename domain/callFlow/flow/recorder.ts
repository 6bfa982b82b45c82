// ─── Call flow: starting a call’s recording, and filing it ───────────────────

import { eventsOfType } from '../../model/callEvent';
import { recordingModeOf, type RecordingTarget } from '../../model/callRecording';
import type { EventOf } from '../../switchContract/events';
import { isTestCall } from '../../testCall';
import type { Call, Leg } from '../state/call';
import { findMember, isConsulted } from '../state/members';
import { isSwitchRecording, recordingNameOf } from '../state/recorder';
import { isLive, legsOf, switchIdOf } from '../state/selectors';
import { recordEvent } from './events';
import { companyOf, type Flow } from './flow';

/** A transfer is dated a moment after it is made, and by another switch's clock. */
const TRANSFER_MARGIN_MS = 500;

/** Called with each ring, which reads the company anyway, so that other companies pay nothing. */
export async function prepareRecorder(flow: Flow): Promise<void> {
  const { recording, recordingPolicy } = await companyOf(flow);
  if (!recording || !recordingPolicy?.targets.length || isTestCall(flow.call.id)) return;
  flow.call.recorder ??= { state: 'unavailable', announcedTo: [], started: null, isFiled: false };
}

/** Not a colleague who is only being consulted, and may never speak to the customer. */
function takesPart(call: Call, leg: Leg): boolean {
  const member = findMember(call, leg);
  return member ? !isConsulted(member) : isLive(leg) && leg.activity.kind !== 'leaving';
}

function targetsIn(call: Call): RecordingTarget[] {
  const { calledNumber, participants, events, legs } = call;
  const targets = (kind: RecordingTarget['kind'], ids: (string | null)[]): RecordingTarget[] =>
    ids.flatMap((id) => (id ? { kind, id } : []));

  const numbers = [calledNumber, ...participants.map(({ callerIdUsed }) => callerIdUsed)];
  const queueIds = eventsOfType(events, 'queueReached').map(({ queue }) => queue.id);
  const extensionIds = legs.filter((leg) => takesPart(call, leg)).map((leg) => leg.extensionId);
  return [
    ...targets('number', numbers),
    ...targets('queue', queueIds),
    ...targets('extension', extensionIds),
  ];
}

/** Of the call's line, queues and people, the one that records most decides. */
export async function followRecordingPolicy(flow: Flow): Promise<void> {
  const { call } = flow;
  const { recorder } = call;
  const isUndecided = recorder?.state === 'unavailable' || recorder?.state === 'available';
  if (!isUndecided) return;

  const { recording, recordingPolicy } = await companyOf(flow);
  if (!recording || !recordingPolicy) return;

  const modes = targetsIn(call).map((target) => recordingModeOf(recordingPolicy, target));
  if (modes.includes('always')) recorder.state = 'on';
  else if (modes.includes('onRequest')) recorder.state = 'available';
}

/** Gives the name for the `recordTo` of the customer's step. */
export function startKeeping(flow: Flow, customer: Leg): string {
  const { call, at } = flow;
  if (call.recorder && !call.recorder.started) {
    call.recorder.started = { at, outsideE164: customer.party.number };
    recordEvent(flow, { type: 'recordingStarted', callId: call.id });
  }
  return recordingNameOf(call);
}

/** For a leg that moves between calls. A pause in either of them stands. */
export function carryRecorder(from: Call, to: Call): void {
  if (from.isEmergency) to.isEmergency = true;
  const state = from.recorder?.state;
  if (to.recorder && to.recorder.state !== 'paused' && (state === 'on' || state === 'paused')) {
    to.recorder.state = state;
  }
}

/**
 * A desk phone on the company's other switch makes its attended transfer there. Its leg then carries
 * people whom the call cannot see, and so cannot be sure to have told.
 */
export function stopRecordingIfJoined(
  { call }: Flow,
  extensionId: string,
  event: EventOf<'joined'>,
): void {
  const wasOnDesk = legsOf(call, extensionId).some(
    (leg) => isLive(leg) && leg.device === 'desk' && leg.startedAt <= event.at,
  );
  if (call.recorder && wasOnDesk && switchIdOf(event) !== switchIdOf(call)) {
    call.recorder.stopped ??= { at: event.at - TRANSFER_MARGIN_MS, overrunMs: 0 };
  }
}

/** Called before each event is taken, since the one that ends the recorded step says when it ended. */
export function noteOverrun({ call, at }: Flow): void {
  const stopped = call.recorder?.stopped;
  if (!stopped || !isSwitchRecording(call)) return;
  stopped.overrunMs = Math.max(stopped.overrunMs, at - stopped.at);
}

export function fileRecording({ call, effects }: Flow): void {
  const { id, companyId, recorder, legs, participants } = call;
  if (!recorder?.started || recorder.isFiled) return;

  recorder.isFiled = true;
  const { at: startedAt, outsideE164 } = recorder.started;
  const listenerIds = participants
    .filter(({ extensionId }) => recorder.announcedTo.includes(extensionId))
    .flatMap(({ userId }) => userId ?? []);
  effects.push({
    kind: 'fileRecording',
    recording: {
      companyId,
      nameOnSwitch: recordingNameOf(call),
      legIds: legs.filter(({ extensionId }) => !extensionId).map((leg) => leg.id),
      ...(recorder.stopped && { overrunMs: recorder.stopped.overrunMs }),
      details: { id, startedAt, outsideE164, listenerIds },
    },
  });
}

// ─── Calls: one event from the switch in, one reply out ──────────────────────

import { advanceCall } from '#domain/callFlow/engine/advance';
import { readAheadFor } from '#domain/callFlow/engine/firstReads';
import { callIdOf } from '#domain/callFlow/features/featureCodes';
import {
  unreachedSwitchIds,
  type SwitchEvent,
  type SwitchMessage,
} from '#domain/switchContract/events';
import { ACKNOWLEDGED, type SwitchReply } from '#domain/switchContract/steps';
import { probeSwitches } from '../switch/health';
import { alertAdminsOfEmergency } from './emergencyAlert';
import { followJoinedCalls } from './joinedCalls';
import { transact, type Committed } from './store/transact';

function mayLeaveEffects(
  event: SwitchEvent,
  reply: SwitchReply,
  { effects, isChanged, call }: Committed<unknown>,
): boolean {
  // The switch repeats an event when the first reply, and so its follow-up, was lost.
  const isRepeat = !isChanged && call.legs.length > 0;
  // A command stores its wake-ups before the leg comes for its step.
  const isCommandedRing = event.type === 'commanded' && reply.do === 'ring';
  return effects.length > 0 || isRepeat || isCommandedRing;
}

async function takeInCall(callId: string, event: SwitchEvent): Promise<SwitchReply> {
  const committed = await transact(callId, (reader, call) => advanceCall(reader, call, event), {
    readAhead: (reader) => readAheadFor(reader, event),
  });

  const { result, call } = committed;
  if ('relayTo' in result) return takeInCall(result.relayTo, event);
  return mayLeaveEffects(event, result, committed) ? { ...result, followUp: call.id } : result;
}

/** It carries out no effect: whoever calls it must see to the reply's `followUp`. */
export async function takeEvent(event: SwitchMessage): Promise<SwitchReply> {
  if (event.type === 'emergency') return alertAdminsOfEmergency(event).then(() => ACKNOWLEDGED);
  if (event.type === 'joined') return followJoinedCalls(event).then(() => ACKNOWLEDGED);
  if (event.type === 'start') await probeSwitches(unreachedSwitchIds(event));
  return takeInCall(callIdOf(event), event);
}

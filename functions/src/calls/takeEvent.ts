// ─── Calls: one event from the switch in, one reply out ──────────────────────

import { advanceCall } from '#domain/callFlow/engine/advance';
import { readServiceCallId, type HandOver } from '#domain/callFlow/engine/services';
import { callIdOf } from '#domain/callFlow/features/featureCodes';
import type { Relay } from '#domain/callFlow/flow/otherCalls';
import type { EventOf, SwitchEvent, SwitchMessage } from '#domain/switchContract/events';
import { ACKNOWLEDGED, type SwitchReply } from '#domain/switchContract/steps';
import { alertAdminsOfEmergency } from './emergencyAlert';
import { likelyReads, rememberReads } from './likelyReads';
import { handOver, passToService } from './serviceCalls';
import { transact, type Committed } from './store/transact';

function advanceStart(
  callId: string,
  event: EventOf<'start'>,
): Promise<Committed<SwitchReply | HandOver | Relay>> {
  return transact(
    callId,
    async (reader, call) => {
      const advance = await advanceCall(reader, call, event);
      rememberReads(event, reader.usedPaths);
      return advance;
    },
    { likelyPaths: likelyReads(event) },
  );
}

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
  const committed = await (event.type === 'start'
    ? advanceStart(callId, event)
    : transact(callId, (reader, call) => advanceCall(reader, call, event)));

  const { result, call } = committed;
  if ('service' in result) return handOver(result);
  if ('relayTo' in result) return takeInCall(result.relayTo, event);
  return mayLeaveEffects(event, result, committed) ? { ...result, followUp: call.id } : result;
}

/** It carries out no effect: whoever calls it must see to the reply's `followUp`. */
export async function takeEvent(event: SwitchMessage): Promise<SwitchReply> {
  if (event.type === 'emergency') return alertAdminsOfEmergency(event).then(() => ACKNOWLEDGED);

  const owner = readServiceCallId(event.callId);
  if (owner) return passToService(owner.service, event);
  return takeInCall(callIdOf(event), event);
}

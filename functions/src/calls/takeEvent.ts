// ─── Calls: one event from the switch in, one reply out ──────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import { advanceCall } from '#domain/callFlow/advance';
import { callIdOf } from '#domain/callFlow/control/pull';
import { readServiceCallId, type HandOver } from '#domain/callFlow/services';
import type { EventOf, SwitchEvent } from '#domain/switchContract/events';
import type { SwitchReply } from '#domain/switchContract/steps';
import { runEffects } from './effects/owedEffects';
import { likelyReads, rememberReads } from './likelyReads';
import { handOver, passToService } from './serviceCalls';
import { transact, type Committed } from './store/transact';

/**
 * An instance is slowed down once it has replied, so effects get a head start. It is short when a
 * caller is waiting for the step. Whatever then fails to finish is left to the reconciler.
 */
const HEAD_START_MS = { question: 150, report: 1500 };

function advanceStart(event: EventOf<'start'>): Promise<Committed<SwitchReply | HandOver>> {
  return transact(
    callIdOf(event),
    async (reader, call) => {
      const advance = await advanceCall(reader, call, event);
      rememberReads(event, reader.usedPaths);
      return advance;
    },
    likelyReads(event),
  );
}

export async function takeEvent(event: SwitchEvent): Promise<SwitchReply> {
  const owner = readServiceCallId(event.callId);
  if (owner) return passToService(owner.service, event);

  const committed = await (event.type === 'start'
    ? advanceStart(event)
    : transact(event.callId, (reader, call) => advanceCall(reader, call, event)));

  if (committed.effects.length > 0) {
    const headStart = 'seq' in event ? HEAD_START_MS.question : HEAD_START_MS.report;
    await Promise.race([runEffects(committed), delay(headStart, undefined, { ref: false })]);
  }

  const { result } = committed;
  return 'service' in result ? handOver(result) : result;
}

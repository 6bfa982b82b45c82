// ─── Call control: carrying out what a user asks of a call ───────────────────

import { setTimeout as delay } from 'node:timers/promises';

import { v5 } from 'uuid';

import type { InputOf } from '#domain/api/catalogue';
import { startCallBack } from '#domain/callFlow/features/callBack';
import { controlCall } from '#domain/callFlow/features/controlCall';
import { logRefusedCallBack } from '#domain/callFlow/features/refusedCallBack';
import type { Flow } from '#domain/callFlow/flow/flow';
import type { Dialler } from '#domain/callFlow/ringing/dialler';
import { asRefusal } from '#domain/callFlow/ringing/outside';
import { extensionsOf } from '#domain/model/extension';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { changeCall } from '../calls/changeCall';
import { extensionIdOf } from '../core/caller';
import { isRegisteredAnywhere } from '../switch/accountCopies';

type Command = (flow: Flow, dialler: Dialler) => void | Promise<void>;

const LONGEST_WAIT_MS = 4000;
const LOOK_AGAIN_MS = 75;
const CALL_BACK_NAMESPACE = '6d1c3f52-8b0a-4e67-b1d4-29c7a5e0f383';

async function diallerFor({ setup }: Flow, user: User): Promise<Dialler> {
  const extension = await setup.find(extensionsOf(user.companyId), extensionIdOf(user));
  if (!extension) throw new Refusal('not-found', 'That extension no longer exists.');
  return { user, extension };
}

/** Waits while the call's legs are taking an earlier command. False if the switch was not reached. */
async function runInTurn(callId: string, user: User, command: Command): Promise<boolean> {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  const change = async (flow: Flow): Promise<void> => command(flow, await diallerFor(flow, user));

  for (;;) {
    const outcome = await changeCall(callId, change).catch(asRefusal);
    if (!(outcome instanceof Refusal)) return outcome.effectsDone;
    if (outcome.code !== 'unavailable' || Date.now() > deadline) throw outcome;
    await delay(LOOK_AGAIN_MS);
  }
}

export async function commandCall(callId: string, user: User, command: Command): Promise<void> {
  if (await runInTurn(callId, user, command)) return;
  throw new Refusal(
    'unavailable',
    'The phone system isn’t responding, so that hasn’t happened yet.',
  );
}

export function giveCommand(
  user: User,
  { callId, command }: InputOf<'controlCall'>,
): Promise<void> {
  return commandCall(callId, user, async (flow, dialler) => {
    await controlCall(flow, dialler, command);

    // The switch reports nothing of a phone that it cannot ring, so the move would never end.
    const desk = command.kind === 'moveToDesk' && dialler.extension.deskDeviceId;
    if (desk && !(await isRegisteredAnywhere({ id: desk, companyId: user.companyId }))) {
      throw new Refusal('failed-precondition', 'Your desk phone isn’t connected.');
    }
  });
}

export async function startCarrierCall(
  user: User,
  request: InputOf<'startCarrierCall'>,
): Promise<{ callId: string }> {
  // A repeated request leads to the same call, and so rings nothing twice.
  const callId = v5(`${user.id}/${request.dialId}`, CALL_BACK_NAMESPACE);
  const start: Command = (flow, dialler) => startCallBack(flow, dialler, request);
  const started = await runInTurn(callId, user, start).catch(asRefusal);
  if (started instanceof Refusal) {
    // Under an id of its own, or a repeat of the request would look like one that had succeeded.
    await runInTurn(`refused-${callId}`, user, (flow, dialler) =>
      logRefusedCallBack(flow, dialler, request.to, started),
    );
    throw started;
  }
  if (started) return { callId };

  // Otherwise the mobile would ring out of the blue when the switch came back.
  await runInTurn(callId, user, (flow, dialler) => controlCall(flow, dialler, { kind: 'hangUp' }));
  throw new Refusal('unavailable', 'The phone system can’t be reached. Try again in a minute.');
}

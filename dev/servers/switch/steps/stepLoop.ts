// ─── Stand-in switch: a leg asks the server what to do, does it, and asks again ───

import type { Action } from '#domain/switchContract/steps';
import type { Exchange } from '../exchange';
import type { Leg } from '../legs/leg';
import type { Request } from '../serverLink';
import { bridge } from './bridge';
import { conference } from './conference';
import { receiveFax, sendFax } from './fax';
import { gather, play, playMusic } from './listening';
import { record } from './record';
import { ring } from './ring';
import { DONE, type StepResult, type Turn } from './turn';
import { wait } from './waiting';

const APOLOGY = ['im-sorry', 'please-try-call-later'];

async function perform(turn: Turn, step: Action): Promise<StepResult> {
  switch (step.do) {
    case 'play':
      return play(turn, step);
    case 'gather':
      return gather(turn, step);
    case 'record':
      return record(turn, step);
    case 'music':
      return playMusic(turn, step);
    case 'ring':
      return ring(turn, step);
    case 'bridge':
      return bridge(turn, step);
    case 'conference':
      return conference(turn, step);
    case 'sendFax':
      return sendFax(turn, step);
    case 'receiveFax':
      return receiveFax(turn);
    case 'wait':
      await wait(step.seconds, turn.signal);
      return DONE;
    case 'hangUp':
      turn.leg.hangUp(step.cause);
      return DONE;
    default:
      throw new Error('The server replied with no step.');
  }
}

async function followSteps(turn: Turn, firstRequest: Request): Promise<void> {
  const { exchange, leg, signal } = turn;
  let request = firstRequest;

  while (!signal.aborted) {
    leg.recordFrame = undefined;
    const step = await exchange.server.ask(leg, request).catch(async (error: unknown) => {
      await play(turn, { sounds: APOLOGY });
      throw error;
    });
    signal.throwIfAborted();
    leg.callId = step.callId ?? leg.callId;
    leg.leavings = {};
    const { recordTo } = step;
    if (recordTo) leg.recordFrame = (frame) => exchange.recordings.append(recordTo, frame);

    request = { type: 'finished', ...(await perform(turn, step)) };
    signal.throwIfAborted();
    leg.rest();
    // As on Asterisk, keys are kept between steps, and lost during a step that reads none.
    if (step.do !== 'gather') leg.unreadKeys = [];
  }
}

/** Takes the leg away from whatever it is doing. */
export function askForSteps(exchange: Exchange, leg: Leg, request: Request): void {
  const signal = leg.takeOver();
  leg.isKnownToServer = true;
  leg.steps = followSteps({ exchange, leg, signal }, request).catch((error: unknown) => {
    if (!signal.aborted) leg.fail(error);
  });
}

export function runOneStep(exchange: Exchange, leg: Leg, step: Action): void {
  perform({ exchange, leg, signal: leg.takeOver() }, step).then(() => leg.hangUp(), leg.fail);
}

export function startCall(
  exchange: Exchange,
  leg: Leg,
  dialled: { to: string; intent?: string; referredBy?: string },
): void {
  leg.dialled = dialled.to;
  askForSteps(exchange, leg, { type: 'start', account: leg.account, ...leg.caller, ...dialled });
}

// ─── Call flow: a pretend call that nobody picks up ──────────────────────────

import type { TrialCall } from '../../api/calls';
import { instantOf } from '../../localTime';
import type { Company } from '../../model/company';
import { Refusal } from '../../refusal';
import type { EventOf } from '../../switchContract/events';
import type { Flow, Setup } from '../flow/flow';
import { assignStep } from '../flow/legs';
import { findOwnNumber, requireExtension } from '../ringing/dialledNumbers';
import { admitCaller, routeNumber } from '../routing/numbers';
import { proceed } from '../routing/proceed';
import type { Activity, Next } from '../state/activity';
import { newCall, type Call, type Leg } from '../state/call';
import { isLive } from '../state/selectors';
import { advanceCall, applyChange } from './advance';

const TRIAL_ID = 'trial';
/** Enough for the longest wait that a queue allows. */
const MAX_STEPS = 2000;

const TAKES_KEYS: Activity['kind'][] = ['inMenu', 'spellingName', 'choosingName'];

async function firstMove(flow: Flow, leg: Leg, to: string): Promise<Next> {
  if (!to.startsWith('+')) {
    return { kind: 'extension', target: (await requireExtension(flow, to)).id };
  }
  const number = await findOwnNumber(flow, to);
  if (!number) throw new Refusal('not-found', 'That is not one of your company’s numbers.');

  flow.call.calledNumber = number.e164;
  return routeNumber(flow, leg, number);
}

/** A closed line takes only an extension, so a menu key is kept for the menu that may follow. */
function takes({ kind }: Activity, key: string = ''): boolean {
  return kind === 'hearingClosed' ? /^\d{2,}$/.test(key) : TAKES_KEYS.includes(kind);
}

/** What the switch would report next; undefined once the call has reached its end. */
function nextEvent(call: Call, seq: number, keys: string[]): EventOf<'finished'> | undefined {
  const [leg] = call.legs;
  if (!leg?.step || !isLive(leg) || leg.activity.kind === 'hearingGreeting') return undefined;

  const { step } = leg;
  const digits = (takes(leg.activity, keys[0]) && keys.shift()) || '';
  const timesOut = step.do === 'ring' || (step.do === 'gather' && !digits);
  return {
    type: 'finished',
    callId: TRIAL_ID,
    legId: TRIAL_ID,
    seq,
    at: call.lastSeenAt + ('seconds' in step ? step.seconds * 1000 : 0),
    outcome: timesOut ? 'timeout' : 'done',
    digits,
    recording: '',
  };
}

/** Runs the real call flow and drops its effects. */
export async function runTrial(setup: Setup, company: Company, trial: TrialCall): Promise<Call> {
  const at = instantOf(trial, company.timeZone);
  const blank = { ...newCall(TRIAL_ID), lastSeenAt: at };
  let { call } = await applyChange(setup, blank, at, async (flow) => {
    const caller = { number: trial.from ?? '', name: null };
    const leg = admitCaller(flow, TRIAL_ID, caller, { companyId: company.id, e164: null });
    assignStep(flow, leg, await proceed(flow, leg, await firstMove(flow, leg, trial.to)));
  });

  const keys = [...trial.keys];
  for (let seq = 1; seq <= MAX_STEPS; seq++) {
    const event = nextEvent(call, seq, keys);
    if (!event) break;
    ({ call } = await advanceCall(setup, call, event));
  }
  return call;
}

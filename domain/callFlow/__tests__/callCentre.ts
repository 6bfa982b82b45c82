// ─── Test support: many queue calls at once, with every message and commit held in flight ───

import { setImmediate as nextTurn } from 'node:timers/promises';

import { extensionsOf } from '../../model/extension';
import { queueTicketsOf, queueTurnsOf } from '../../model/queueState';
import { switchEventSchema, TRUNK } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { advanceCall, applyChange, type Advance } from '../engine/advance';
import type { Effect } from '../flow/effects';
import type { Setup } from '../flow/flow';
import { recordsOf } from '../records/records';
import { dispatch, type Switchboard } from '../routing/queue/dispatch';
import { newCall, type Call } from '../state/call';
import { COMPANY_ID, type Office } from './office';

const PROMPT_SECONDS = 6;

/** A caller as the switch sees them. */
export class Caller {
  seq = 0;
  /** Null while the leg waits for a reply. */
  step: Step | null = null;
  stepEndsAt = 0;
  talksTo: string | null = null;
  hasHungUp = false;
  readonly longerRings = new Map<string | undefined, string[]>();

  constructor(readonly id: string) {}

  get isWaiting() {
    return !this.hasHungUp && !this.talksTo;
  }

  get ringing() {
    if (!this.isWaiting || this.step?.do !== 'ring') return [];
    return [...new Set([...this.step.accounts, ...(this.longerRings.get(this.step.ringId) ?? [])])];
  }
}

export class CallCentre implements Switchboard {
  readonly callers: Caller[] = [];
  private readonly calls = new Map<string, Call>();
  private readonly inFlight: (() => unknown)[] = [];
  private readonly repeatable: (() => unknown)[] = [];
  private readonly failures: unknown[] = [];
  private clock = Date.parse('2026-01-05T10:00Z');

  /** `check` runs after every delivery. */
  constructor(
    private readonly office: Office,
    private readonly check: () => void,
  ) {}

  now() {
    return this.clock;
  }

  newSetup() {
    return this.office;
  }

  async changeCall<Result>(callId: string, change: Parameters<typeof applyChange<Result>>[3]) {
    await this.travel();
    return this.transact(callId, (setup, call) => applyChange(setup, call, this.clock, change));
  }

  arrive(to: string, from: string) {
    const caller = new Caller(`call${this.callers.length}`);
    this.callers.push(caller);
    this.clock += 1;
    this.ask(caller, { type: 'start', account: TRUNK, to, from });
  }

  answer(caller: Caller, account: string) {
    caller.talksTo = account;
    this.send(caller, { type: 'answered', ...this.agentLegOf(caller) });
  }

  finish(caller: Caller, outcome: string) {
    this.ask(caller, { type: 'finished', outcome });
  }

  hangUp(caller: Caller) {
    caller.hasHungUp = true;
    if (!caller.talksTo) return this.send(caller, { type: 'ended' });

    const agentLeg = this.agentLegOf(caller);
    const answerer = { answererId: agentLeg.legId, answererAccount: agentLeg.account };
    this.send(caller, { type: 'ended', ...answerer, answererAt: this.clock });
    this.send(caller, { type: 'ended', ...agentLeg, answeredAt: this.clock });
  }

  /** Lets time pass until the next steps end. */
  wait() {
    const waiting = this.callers.filter(({ isWaiting, step }) => isWaiting && step);
    if (waiting.length === 0) return;
    this.clock = Math.max(this.clock, Math.min(...waiting.map(({ stepEndsAt }) => stepEndsAt)));
    for (const caller of waiting.filter(({ stepEndsAt }) => stepEndsAt <= this.clock + 100)) {
      this.finish(caller, caller.step?.do === 'ring' ? 'timeout' : 'done');
    }
  }

  async deliver(pick: number) {
    const [message] = this.inFlight.splice(pick % this.inFlight.length, 1);
    Promise.resolve(message?.()).catch((error) => this.failures.push(error));
    await nextTurn();
    if (this.failures.length > 0) throw this.failures[0];
    this.check();
  }

  async deliverAll(picks: number[]) {
    for (let count = 0; this.inFlight.length > 0; count++) {
      await this.deliver(picks[count % picks.length]);
    }
  }

  repeat(pick: number) {
    if (this.repeatable.length > 0)
      this.inFlight.push(this.repeatable.at(-1 - (pick % this.repeatable.length))!);
  }

  private agentLegOf({ id, talksTo }: Caller) {
    return { legId: `${id}-agent`, parentLegId: id, account: talksTo };
  }

  private travel() {
    return new Promise<void>((arrive) => this.inFlight.push(arrive));
  }

  private post(message: () => unknown) {
    this.inFlight.push(message);
    this.repeatable.push(message);
  }

  private send({ id }: Caller, fields: object, onReply?: (step: Step) => void) {
    const event = switchEventSchema.parse({ callId: id, legId: id, at: this.clock, ...fields });
    this.post(async () => {
      const reply = await this.transact(id, (setup, call) => advanceCall(setup, call, event));
      onReply?.(reply as Step);
    });
  }

  private ask(caller: Caller, fields: object) {
    const seq = ++caller.seq;
    caller.step = null;
    this.send(caller, { ...fields, seq }, (step) => {
      if (seq !== caller.seq || caller.step) return;
      caller.step = step;
      caller.stepEndsAt = this.clock + ('seconds' in step ? step.seconds : PROMPT_SECONDS) * 1000;
    });
  }

  /** As the server's store does: the work is redone if a row that it replaces has changed. */
  private async transact<Result>(
    callId: string,
    work: (setup: Setup, call: Call) => Promise<Advance<Result>>,
  ): Promise<Result> {
    const stored = this.calls.get(callId);
    const advance = await work(this.office, stored ?? newCall(callId));
    const rows = () =>
      advance.writes.map((write) => this.office.rowsOf(write.collection).get(write.id));
    const read = rows();
    await this.travel();

    const isOvertaken =
      this.calls.get(callId) !== stored || rows().some((row, n) => row !== read[n]);
    if (isOvertaken) return this.transact(callId, work);
    this.commit(advance);
    return advance.result;
  }

  private commit({ call, writes, effects }: Advance<unknown>) {
    const { office } = this;
    const { tickets, turns, presence } = recordsOf(call);
    this.calls.set(call.id, call);
    office.rowsOf(queueTicketsOf(COMPANY_ID)).delete(call.id);
    for (const ticket of tickets) office.put(queueTicketsOf(COMPANY_ID), ticket);
    for (const turn of turns) office.put(queueTurnsOf(COMPANY_ID), turn);
    for (const { collection, id, row } of writes) office.rowsOf(collection).set(id, row);
    for (const extension of office.rowsOf(extensionsOf(COMPANY_ID)).values()) {
      extension.liveCallIds = extension.liveCallIds.filter((id) => id !== call.id);
      if (presence.liveCallIds.includes(extension.id)) extension.liveCallIds.push(call.id);
    }
    const caller = this.callers.find(({ id }) => id === call.id)!;
    for (const effect of effects) this.carryOut(caller, effect);
  }

  private carryOut(caller: Caller, effect: Effect) {
    if (effect.kind === 'dispatch') {
      this.post(() => dispatch(this, effect.companyId, effect.agentIds));
    } else if (effect.kind === 'addToRing') {
      const { ringId, accounts } = effect.addition;
      this.post(() =>
        caller.longerRings.set(ringId, [...(caller.longerRings.get(ringId) ?? []), ...accounts]),
      );
    } else if (effect.kind === 'redirect') {
      const command = { type: 'commanded', commandId: effect.first.commandId };
      this.inFlight.push(() => caller.isWaiting && this.ask(caller, command));
    }
  }
}

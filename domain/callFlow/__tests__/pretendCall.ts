// ─── Test support: plays the switch's part in one call ───────────────────────

import { randomUUID } from 'node:crypto';

import { timelineOf } from '../../callTimeline';
import { USAGE } from '../../destinationPolicy';
import { queueTicketsOf, queueTurnsOf } from '../../model/queueState';
import { switchEventSchema, TRUNK } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { advanceCall, applyChange, type Advance, type Change } from '../engine/advance';
import type { Effect } from '../flow/effects';
import { recordsOf } from '../records/records';
import { newCall, type Call } from '../state/call';
import { COMPANY_ID, type Office } from './office';

export const CUSTOMER = '+447700900123';
export const MONDAY_10AM = Date.parse('2026-01-05T10:00Z');
export const MONDAY_8PM = Date.parse('2026-01-05T20:00Z');

/** A call, a row or a trial as the app would word it. */
export const pathOf = (source: Parameters<typeof timelineOf>[0] = {}) =>
  timelineOf(source, 'GB')
    .map(({ text }) => text)
    .join(' → ');

export class PretendCall {
  call: Call;
  effects: Effect[] = [];
  /** The first leg's latest step. */
  step!: Step;
  private readonly seqs = new Map<string, number>();

  constructor(
    private readonly office: Office,
    public now = MONDAY_10AM,
    readonly id: string = randomUUID(),
  ) {
    this.call = newCall(id);
  }

  get records() {
    return recordsOf(this.call);
  }

  get path() {
    return pathOf(this.call);
  }

  /** The box whose greeting the first leg is hearing. */
  get boxId() {
    const { activity } = this.call.legs[0];
    return activity.kind === 'hearingGreeting' ? activity.boxId : undefined;
  }

  effectsOf<Kind extends Effect['kind']>(kind: Kind) {
    return this.effects.filter((effect): effect is Effect & { kind: Kind } => effect.kind === kind);
  }

  pass(seconds: number) {
    this.now += seconds * 1000;
    return this;
  }

  /** An event of the first leg at the present time, unless `fields` says otherwise. */
  async send(fields: object) {
    const event = { callId: this.id, legId: this.id, at: this.now, ...fields };
    return this.store(await advanceCall(this.office, this.call, switchEventSchema.parse(event)));
  }

  async change<Result>(change: Change<Result>) {
    return this.store(await applyChange(this.office, this.call, this.now, change));
  }

  /** Numbers a request now, to be sent later. */
  prepareRequest(fields: object, legId: string) {
    const seq = (this.seqs.get(legId) ?? 0) + 1;
    this.seqs.set(legId, seq);
    return async () => (await this.send({ legId, seq, ...fields })) as Step;
  }

  async ask(fields: object, legId = this.id) {
    const step = await this.prepareRequest(fields, legId)();
    if (legId === this.id) this.step = step;
    return step;
  }

  finish(outcome = 'done', fields = {}) {
    return this.ask({ type: 'finished', outcome, ...fields });
  }

  press(digits: string) {
    return this.finish('done', { digits });
  }

  /** Lets the step run its course with nobody doing anything. */
  waitOut() {
    if ('seconds' in this.step) this.pass(this.step.seconds);
    return this.finish(['ring', 'gather'].includes(this.step.do) ? 'timeout' : 'done');
  }

  answer(account: string, legId = 'callee') {
    return this.send({ type: 'answered', legId, parentLegId: this.id, account });
  }

  hangUp(fields = {}) {
    return this.send({ type: 'ended', ...fields });
  }

  private store<Result>({ call, effects, usage, writes, result }: Advance<Result>) {
    const tickets = queueTicketsOf(COMPANY_ID);
    for (const { id } of this.records.tickets) this.office.rowsOf(tickets).delete(id);

    this.call = JSON.parse(JSON.stringify(call));
    this.effects.push(...effects);
    for (const ticket of this.records.tickets) this.office.put(tickets, ticket);
    for (const turn of this.records.turns) this.office.put(queueTurnsOf(COMPANY_ID), turn);
    for (const [payerId, used] of usage) this.office.rowsOf(USAGE).set(payerId, used);
    for (const { collection, id, row } of writes) this.office.rowsOf(collection).set(id, row);
    return result;
  }
}

export async function callIn(
  office: Office,
  to: string,
  { at = MONDAY_10AM, ...caller }: CallerDetails = {},
) {
  const call = new PretendCall(office, at);
  await call.ask({ type: 'start', account: TRUNK, to, from: CUSTOMER, ...caller });
  return call;
}

export async function dialOut(office: Office, account: string, to: string, intent = {}) {
  const call = new PretendCall(office);
  await call.ask({ type: 'start', account, to, intent: String(new URLSearchParams(intent)) });
  return call;
}

interface CallerDetails {
  at?: number;
  from?: string;
  fromName?: string;
}

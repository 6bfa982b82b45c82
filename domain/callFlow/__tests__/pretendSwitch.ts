// ─── Test support: a switch that obeys commands, and knows who hears whom ────

import type { CallCommand } from '../../api/callControl';
import { TRUNK } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { controlCall } from '../features/controlCall';
import type { Effect } from '../flow/effects';
import type { Worker } from './office';
import type { PretendCall } from './pretendCall';

const BRIEF_SECONDS = 15;

interface Channel {
  /** None while it waits for a reply, or is the passive half of a pair. */
  step?: Step;
  partnerId?: string;
}

/** Pairs behave as on Asterisk. Events wait in `pending` until they are delivered. */
export class PretendSwitch {
  readonly channels = new Map<string, Channel>();
  readonly pending: (() => Promise<unknown>)[] = [];
  /** Originated legs that nobody has picked up. */
  readonly ringingMobiles = new Set<string>();
  /** Legs whose last step has a `recordTo`, even if another leg has taken them since. */
  private readonly recording = new Set<string>();
  private effectsDone = 0;

  constructor(readonly call: PretendCall) {
    if (call.step) this.channels.set(call.id, { step: call.step });
  }

  async deliver(position = 0) {
    await this.pending.splice(position, 1)[0]?.();
    this.obey();
  }

  /** Delivers every event, and lets brief waits run out. */
  async settle() {
    this.obey();
    while (this.pending.length > 0) await this.deliver();

    for (const [legId, { step }] of this.channels) {
      if (step?.do === 'wait' && step.seconds <= BRIEF_SECONDS) this.finish(legId, 'done');
    }
    if (this.pending.length > 0) await this.settle();
  }

  async give(worker: Worker, command: CallCommand) {
    await this.call.change((flow) => controlCall(flow, worker, command));
    this.obey();
  }

  async command(worker: Worker, command: CallCommand) {
    await this.settle();
    await this.give(worker, command);
    await this.settle();
  }

  rowOf({ id }: Worker) {
    return this.call.records.activeCalls.find(({ extensionId }) => extensionId === id);
  }

  /** The ids of other legs, or "music". */
  heardBy(legId: string) {
    const { step, partnerId } = this.channels.get(legId)!;
    if (partnerId) return [partnerId];
    if (step?.do === 'conference') {
      const isBeside = (id: string) =>
        id !== legId && (this.channels.get(id)!.step as typeof step).room === step.room;
      return this.idsDoing('conference').filter(isBeside);
    }
    return step?.do === 'music' ? ['music'] : [];
  }

  /** The legs whose voices are being kept. */
  recordedIds() {
    const talking = [...this.recording].filter(
      (id) => this.channels.has(id) && this.heardBy(id).length > 0,
    );
    return talking.flatMap((id) => [id, ...this.heardBy(id)]);
  }

  idsHearingNotice() {
    return this.idsDoing('play').filter((id) =>
      JSON.stringify(this.channels.get(id)).includes('recording-notice'),
    );
  }

  idsDoing(action: Step['do']) {
    const doing = [...this.channels].filter(
      ([, each]) => each.step?.do === action && !each.partnerId,
    );
    return doing.map(([id]) => id);
  }

  /** The phone that is being rung picks up. */
  answer(legId: string) {
    const [parentLegId] = this.idsDoing('ring');
    const parent = this.channels.get(parentLegId);
    if (parent?.step?.do !== 'ring') return;

    const account = parent.step.accounts[0] ?? TRUNK;
    parent.partnerId = legId;
    this.channels.set(legId, { partnerId: parentLegId });
    this.report({ type: 'answered', legId, parentLegId, account });
  }

  answerMobile() {
    const [legId] = this.ringingMobiles;
    if (this.ringingMobiles.delete(legId)) this.ask(legId, { type: 'commanded', commandId: 'c' });
    return legId;
  }

  /** A phone dials a code that leads into this call. */
  dialCode(legId: string, account: string, to: string) {
    this.ask(legId, { type: 'start', account, to });
  }

  /** A desk phone's own transfer key, which works only between two legs. */
  refer(legId: string, referredBy: string, to: string) {
    const partnerId = this.channels.get(legId)?.partnerId;
    if (!partnerId) return;
    this.ask(partnerId, { type: 'start', account: TRUNK, referredBy, to });
    this.channels.set(legId, {});
    this.hangUp(legId);
  }

  finish(legId: string, outcome: string, digits = '') {
    if (this.channels.has(legId)) this.ask(legId, { type: 'finished', outcome, digits });
  }

  hangUp(legId: string) {
    if (!this.channels.has(legId)) return;
    this.leavePartners(legId);
    this.channels.delete(legId);
    this.ringingMobiles.delete(legId);
    this.report({ type: 'ended', legId });
  }

  private report(event: object) {
    const at = this.call.pass(0.01).now;
    this.pending.push(() => this.call.send({ ...event, at }));
  }

  private ask(legId: string, request: object) {
    const channel: Channel = {};
    this.channels.set(legId, channel);
    this.recording.delete(legId);
    const send = this.call.prepareRequest(request, legId);
    this.pending.push(async () => {
      const step = await send();
      if (this.channels.get(legId) === channel) this.carryOut(legId, channel, step);
    });
  }

  private carryOut(legId: string, channel: Channel, step: Step) {
    channel.step = step;
    if (step.recordTo) this.recording.add(legId);
    if (step.do === 'hangUp') this.hangUp(legId);
    if (step.do === 'play' && step.sounds.length === 0) this.finish(legId, 'done');
    if (step.do !== 'bridge') return;
    if (!this.channels.has(step.legId)) return this.finish(legId, 'failed');

    this.leavePartners(step.legId);
    channel.partnerId = step.legId;
    this.channels.set(step.legId, { partnerId: legId });
  }

  private leavePartners(...legIds: string[]) {
    for (const partnerId of legIds.flatMap((id) => this.channels.get(id)!.partnerId ?? [])) {
      if (legIds.includes(partnerId)) continue;
      const partner = this.channels.get(partnerId)!;
      partner.partnerId = undefined;
      if (partner.step) this.finish(partnerId, 'done');
      else this.hangUp(partnerId);
    }
  }

  private obey() {
    const { effects } = this.call;
    while (this.effectsDone < effects.length) this.perform(effects[this.effectsDone++]);
  }

  private perform(effect: Effect) {
    if (effect.kind === 'hangUp') this.hangUp(effect.legId);
    if (effect.kind === 'originate') {
      this.channels.set(effect.origination.legId, {});
      this.ringingMobiles.add(effect.origination.legId);
    }
    if (effect.kind !== 'redirect') return;

    const orders = [effect.first, effect.second ?? []].flat();
    if (!orders.every(({ legId }) => this.channels.has(legId))) return;
    this.leavePartners(...orders.map(({ legId }) => legId));
    for (const { legId, commandId } of orders) this.ask(legId, { type: 'commanded', commandId });
  }
}

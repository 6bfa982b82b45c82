// ─── Test: any set-up and any order of events ends a call once ───────────────

import fc from 'fast-check';

import { TRUNK } from '../../switchContract/events';
import type { RingStep, Step } from '../../switchContract/steps';
import { anyPlan, buildOffice, EXTENSION_NUMBERS } from './anyOffice';
import type { Worker } from './office';
import { CUSTOMER, MONDAY_10AM, MONDAY_8PM, PretendCall } from './pretendCall';

const MAX_STEPS = 200;
/** After this many steps the caller presses nothing more, so the flow must end by itself. */
const LIVELY_STEPS = 8;
const TALK_SECONDS = 42;
const KEYS = ['', '0', '1', '2', '9', '*', '101', '103', '737'];

type Pick = <Value>(...options: Value[]) => Value;

/** A switch that repeats its events, and delivers reports whenever it likes. */
class UnrulySwitch {
  readonly rung = new Set<string>();
  readonly recordings: string[] = [];
  readonly endings = new Set<number | null>();
  answeredBy?: string;
  private readonly undelivered: object[] = [];
  private seq = 0;

  constructor(
    private readonly call: PretendCall,
    private readonly pick: Pick,
  ) {}

  async play(start: object, takers: Worker[]) {
    let request: object | undefined = { type: 'start', ...start };
    while (request) {
      expect(this.seq).toBeLessThan(MAX_STEPS);
      const event = { ...request, seq: ++this.seq };
      const step = (await this.deliver(event)) as Step;
      if (this.pick(false, true)) expect(await this.deliver(event)).toEqual(step);
      if (this.pick(false, false, true)) this.report(event);
      request = (await this.pickUp(takers)) ? undefined : this.carryOut(step);
    }

    while (this.undelivered.length > 0) {
      const [event] = this.undelivered.splice(this.pick(...this.undelivered.keys()), 1);
      await this.deliver(event);
    }
  }

  /** Sometimes a teammate takes the ringing call, and the two talk. */
  private async pickUp(takers: Worker[]) {
    const [offer] = this.call.records.ringingCalls;
    const taker = takers.find(({ id }) => offer?.teammateIds.includes(id));
    if (!taker || this.pick(true, true, false)) return false;

    const start = { type: 'start', legId: 'taker', seq: 1, account: taker.desk, to: offer.code };
    const commanded = { type: 'commanded', commandId: 'c1', seq: ++this.seq };
    await this.deliver(start);
    expect(await this.deliver(commanded)).toEqual({ do: 'bridge', legId: 'taker' });

    this.answeredBy = taker.desk;
    this.call.pass(TALK_SECONDS);
    this.report(start, commanded, { type: 'ended' }, { type: 'ended', legId: 'taker' });
    return true;
  }

  private async deliver(event: object) {
    const reply = await this.call.send(event);
    const { endedAt } = this.call.call;
    if (endedAt !== null || this.endings.size > 0) this.endings.add(endedAt);
    return reply;
  }

  private report(...events: object[]): undefined {
    const dated = events.map((event) => ({ at: this.call.now, ...event }));
    this.undelivered.push(...dated, ...dated.filter(() => this.pick(false, true)));
  }

  /** Gives the leg's next request, or nothing once it has gone. */
  private carryOut(step: Step): object | undefined {
    const recording = step.do === 'record' ? `recording-${this.seq}` : '';
    if (recording) this.recordings.push(recording);

    const givesUp = this.seq < LIVELY_STEPS && this.pick(false, false, false, false, false, true);
    if (step.do === 'hangUp' || givesUp) return this.report({ type: 'ended', recording });
    if (step.do === 'ring') return this.ring(step);

    this.call.pass('seconds' in step ? step.seconds : 1);
    const digits = step.do === 'gather' && this.seq < LIVELY_STEPS ? this.pick(...KEYS) : '';
    return { type: 'finished', outcome: 'done', digits, recording };
  }

  private ring({ accounts, number, seconds }: RingStep): object | undefined {
    accounts.forEach((account) => this.rung.add(account));
    const outcome = this.pick('done', 'done', 'timeout', 'busy', 'unavailable');
    this.call.pass(outcome === 'timeout' ? seconds : 1);
    if (outcome !== 'done') return { type: 'finished', outcome };

    this.answeredBy = number ? TRUNK : this.pick(...accounts);
    const callee = { legId: 'callee', parentLegId: this.call.id, account: this.answeredBy };
    const answeredAt = this.call.now;
    this.report({ type: 'answered', ...callee });

    this.call.pass(TALK_SECONDS);
    const calleeLeftFirst = this.pick(false, true);
    if (calleeLeftFirst) this.report({ type: 'finished', outcome, seq: ++this.seq });
    const answerer = {
      answererId: 'callee',
      answererAccount: callee.account,
      answererAt: answeredAt,
    };
    return this.report({ type: 'ended', ...callee, answeredAt }, { type: 'ended', ...answerer });
  }
}

function expectTidyEnd(call: PretendCall, exchange: UnrulySwitch) {
  const { activeCalls, callLogs } = call.records;
  expect([...exchange.endings]).toEqual([expect.any(Number)]);
  expect(activeCalls.filter(({ state }) => state !== 'ended')).toEqual([]);
  expect(call.records).toMatchObject({
    tickets: [],
    presence: { liveCallIds: [], meetingCallIds: [], ringingCallIds: [] },
    payerIds: [],
  });
  expect(call.call.earlyNotifications).toEqual([]);

  const handled = [...call.effectsOf('storeVoicemail'), ...call.effectsOf('removeRecording')];
  expect(handled.map(({ recording }) => recording).sort()).toEqual(exchange.recordings.sort());
  if (exchange.answeredBy) expect(callLogs.map((row) => row.direction)).not.toContain('missed');
}

function expectOneRecord(call: PretendCall, exchange: UnrulySwitch) {
  expect(call.records.callRecords).toHaveLength(1);
  const [{ outcome, talkSec, voicemailId }] = call.records.callRecords;
  expect(outcome === 'answered').toBe(Boolean(exchange.answeredBy));
  expect(talkSec).toBe(exchange.answeredBy ? TALK_SECONDS : 0);
  expect(voicemailId).toBe(call.effectsOf('storeVoicemail').at(-1)?.details.id ?? null);
}

function expectRightRow(
  call: PretendCall,
  exchange: UnrulySwitch,
  worker: Worker,
  dialler: string,
) {
  const rows = call.records.callLogs.filter(({ extensionId }) => extensionId === worker.id);
  const alerts = call
    .effectsOf('alertMissedCall')
    .filter(({ userId }) => userId === worker.user.id);
  const phones = [worker.app, worker.desk];
  expect(rows.length).toBeLessThanOrEqual(1);
  expect(alerts.length).toBeLessThanOrEqual(rows[0]?.direction === 'missed' ? 1 : 0);

  if (phones.includes(dialler)) {
    expect(rows).toMatchObject([{ direction: 'out' }]);
  } else if (phones.some((phone) => phone === exchange.answeredBy)) {
    expect(rows).toMatchObject([{ direction: 'in', durationSec: TALK_SECONDS }]);
  } else if (!exchange.answeredBy && phones.some((phone) => exchange.rung.has(phone))) {
    expect(rows).toMatchObject([{ direction: 'missed', durationSec: 0 }]);
  }
}

test('a call ends once, with one right row for each extension concerned', async () => {
  const choices = fc.infiniteStream(fc.noBias(fc.nat()));
  const property = fc.asyncProperty(anyPlan, choices, async (plan, stream) => {
    const pick: Pick = (...options) => options[stream.next().value % options.length];
    const { office, workers, numbers } = buildOffice(plan);
    const account = pick(TRUNK, TRUNK, workers[0].app, workers[1].desk);
    const to = pick(...numbers, ...(account === TRUNK ? [] : [...EXTENSION_NUMBERS, CUSTOMER]));

    const call = new PretendCall(office, pick(MONDAY_10AM, MONDAY_8PM));
    const exchange = new UnrulySwitch(call, pick);
    await exchange.play({ account, to, from: CUSTOMER }, workers);

    expectTidyEnd(call, exchange);
    expectOneRecord(call, exchange);
    for (const worker of workers) expectRightRow(call, exchange, worker, account);
  });
  await fc.assert(property, { numRuns: 1000 });
});

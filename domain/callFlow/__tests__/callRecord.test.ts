// ─── Tests: every call ends with one true record, whatever the order ─────────

import fc from 'fast-check';

import type { CallRecord } from '../../model/callRecord';
import { TRUNK } from '../../switchContract/events';
import { closeVanishedLegs } from '../engine/vanished';
import { startCallBack } from '../features/callBack';
import { withdrawMessage } from '../routing/recordings';
import { Office, SHARED_BOX_ID } from './office';
import { callIn, CUSTOMER, dialOut, MONDAY_10AM, PretendCall } from './pretendCall';
import { PretendSwitch } from './pretendSwitch';

const MOBILE = '+447700900777';
const PREMIUM_RATE = '+449098790000';

type Pick = <Value>(...options: Value[]) => Value;

/** After any event, any earlier one may come again. */
class EchoingCall extends PretendCall {
  private readonly sent: object[] = [];

  constructor(
    office: Office,
    private readonly pick: Pick,
  ) {
    super(office);
  }

  override async send(fields: object) {
    const event = { at: this.now, ...fields };
    const reply = await super.send(event);
    this.sent.push(event);
    while (this.pick(false, false, true)) await super.send(this.pick(...this.sent));
    return reply;
  }
}

function openOffice() {
  const office = new Office();
  const robin = office.hire('101', 'Robin Hale');
  const sam = office.hire('102', 'Sam Reed');
  robin.user.mobileNumber = MOBILE;
  const queue = office.addQueue([robin, sam]);
  const menu = office.addReceptionist({ menu: [{ digit: '1', kind: 'queue', target: queue.id }] });
  return { office, robin, sam, queue, menu };
}

function setScene(pick: Pick) {
  const cast = openOffice();
  const call = new EchoingCall(cast.office, pick);
  const start = async (account: string, to: string) => {
    await call.ask({ type: 'start', account, to, from: CUSTOMER });
    return new PretendSwitch(call);
  };
  const deliverInAnyOrder = async (exchange: PretendSwitch) => {
    while (exchange.pending.length > 0) await exchange.deliver(pick(...exchange.pending.keys()));
    await exchange.settle();
  };
  const hangUpAll = async (exchange: PretendSwitch) => {
    while (exchange.channels.size > 0) exchange.hangUp(pick(...exchange.channels.keys()));
    await deliverInAnyOrder(exchange);
  };
  return { ...cast, call, start, deliverInAnyOrder, hangUpAll };
}

type Scene = ReturnType<typeof setScene>;
type Story = [string, (scene: Scene) => Promise<PretendSwitch>, Partial<CallRecord>];

const ROBIN = { id: 'ext-101', name: 'Robin Hale' };
const SAM = { id: 'ext-102', name: 'Sam Reed' };
const INCOMING = { kind: 'voice', direction: 'in', outsideE164: CUSTOMER } as const;
const OUTGOING = { kind: 'voice', direction: 'out', placedBy: ROBIN } as const;

const dialsAndGets =
  (outcome: string) =>
  async ({ call, start, robin, deliverInAnyOrder }: Scene) => {
    const exchange = await start(robin.app, CUSTOMER);
    exchange.finish(call.id, outcome);
    await deliverInAnyOrder(exchange);
    return exchange;
  };

const STORIES: Story[] = [
  ['busy', dialsAndGets('busy'), { ...OUTGOING, outcome: 'busy', outsideE164: CUSTOMER }],
  ['not answered', dialsAndGets('timeout'), { ...OUTGOING, outcome: 'noAnswer' }],
  ['unreachable', dialsAndGets('unavailable'), { ...OUTGOING, outcome: 'unreachable' }],
  [
    'barred',
    ({ start, robin }) => start(robin.app, PREMIUM_RATE),
    { ...OUTGOING, outcome: 'barred' },
  ],
  [
    'to no such extension',
    ({ start, robin }) => start(robin.app, '777'),
    { direction: 'internal', outcome: 'unknownNumber' },
  ],
  ['misdialled', ({ start, robin }) => start(robin.desk, '07'), { outcome: 'unknownNumber' }],
  [
    'to a number that is not in use',
    ({ start, office }) => start(TRUNK, office.addNumber('none', null)),
    { ...INCOMING, outcome: 'missed', lineId: null },
  ],
  [
    'refused as blocked',
    ({ start, robin }) => {
      robin.user.preferences.blockedNumbers = [CUSTOMER];
      return start(TRUNK, robin.e164);
    },
    { ...INCOMING, outcome: 'missed', lineName: 'Robin Hale' },
  ],
  [
    'abandoned in a menu',
    ({ start, menu }) => start(TRUNK, menu.e164),
    { ...INCOMING, outcome: 'gaveUpInMenu', lineKind: 'receptionist', participantIds: [] },
  ],
  [
    'abandoned in a queue',
    async ({ call, start, menu, deliverInAnyOrder }) => {
      const exchange = await start(TRUNK, menu.e164);
      exchange.finish(call.id, 'done', '1');
      await deliverInAnyOrder(exchange);
      call.pass(9);
      return exchange;
    },
    { outcome: 'gaveUpInQueue', lineKind: 'receptionist', queueName: 'Sales', queueWaitSec: 9 },
  ],
  [
    'vanished from the switch',
    async ({ call, start, robin }) => {
      const exchange = await start(TRUNK, robin.e164);
      await call.pass(90).change((flow) => closeVanishedLegs(flow, [call.id]));
      exchange.channels.clear();
      return exchange;
    },
    { ...INCOMING, outcome: 'missed', participantIds: [ROBIN.id] },
  ],
  [
    'taken while the server was down',
    async ({ call, queue }) => {
      const ending = { to: queue.e164, from: CUSTOMER, recording: 'message' };
      await call.pass(40).hangUp({ ...ending, serverDownSince: MONDAY_10AM });
      return new PretendSwitch(call);
    },
    { ...INCOMING, outcome: 'voicemail', boxId: SHARED_BOX_ID, startedAt: MONDAY_10AM },
  ],
  [
    'a call-back that is ignored',
    async ({ call, robin }) => {
      const exchange = new PretendSwitch(call);
      const order = { dialId: 'dial', to: CUSTOMER, callerId: null };
      await call.change((flow) => startCallBack(flow, robin, order));
      await exchange.settle();
      return exchange;
    },
    { ...OUTGOING, outcome: 'failed', outsideE164: CUSTOMER },
  ],
  [
    'answered',
    async ({ call, start, robin }) => {
      const exchange = await start(TRUNK, robin.e164);
      call.pass(5);
      exchange.answer('robin');
      call.pass(59.5);
      return exchange;
    },
    { ...INCOMING, outcome: 'answered', answeredBy: ROBIN, waitSec: 5, talkSec: 60 },
  ],
  [
    'transferred',
    async ({ start, robin }) => {
      const exchange = await start(TRUNK, robin.e164);
      exchange.answer('robin');
      await exchange.command(robin, { kind: 'transfer', to: '102' });
      exchange.answer('sam');
      return exchange;
    },
    { ...INCOMING, outcome: 'answered', answeredBy: ROBIN, participantIds: [ROBIN.id, SAM.id] },
  ],
  [
    'parked and taken',
    async ({ start, robin, sam, deliverInAnyOrder }) => {
      const exchange = await start(TRUNK, robin.e164);
      exchange.answer('robin');
      await exchange.command(robin, { kind: 'park' });
      exchange.dialCode('sam', sam.desk, '*71');
      await deliverInAnyOrder(exchange);
      return exchange;
    },
    { ...INCOMING, outcome: 'answered', answeredBy: ROBIN, participantIds: [ROBIN.id, SAM.id] },
  ],
  [
    'picked up',
    async ({ start, robin, sam, deliverInAnyOrder }) => {
      const exchange = await start(TRUNK, robin.e164);
      exchange.dialCode('sam', sam.desk, '*8');
      await deliverInAnyOrder(exchange);
      return exchange;
    },
    { ...INCOMING, outcome: 'answered', lineId: ROBIN.id, answeredBy: SAM },
  ],
];

test.each(STORIES)('a call that is %s ends with one record', async (_name, play, expected) => {
  const property = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat())), async (stream) => {
    const scene = setScene((...options) => options[stream.next().value % options.length]);
    await scene.hangUpAll(await play(scene));

    const { id, records } = scene.call;
    expect(records.callRecords).toMatchObject([{ id, ...expected }]);
    const events = records.callRecords[0].events.map((event) => JSON.stringify(event));
    expect(events).toEqual([...new Set(events)]);
    expect(JSON.stringify(records.callRecords)).not.toContain(MOBILE);
  });
  await fc.assert(property, { numRuns: 20 });
});

test('the record tells the whole way, with times, once the call has ended', async () => {
  const { office, sam, menu, queue } = openOffice();
  const call = await callIn(office, menu.e164);
  await call.pass(6).press('1');
  await call.pass(8).answer(sam.app);
  await call.pass(30).hangUp();
  expect(call.records.callRecords).toEqual([]);

  await call.hangUp({ legId: 'callee' });
  const [record] = call.records.callRecords;
  expect(record).toMatchObject({
    businessE164: menu.e164,
    lineId: menu.id,
    queueId: queue.id,
    answeredBy: { id: sam.id },
    waitSec: 14,
    queueWaitSec: 8,
    talkSec: 30,
  });
  expect(record.events.map(({ type, at }) => `${(at - MONDAY_10AM) / 1000} ${type}`)).toEqual([
    '0 numberReached',
    '0 menuReached',
    '6 menuKey',
    '6 queueReached',
    '6 rung',
    '14 answered',
    '14 queueLeft',
  ]);
});

test('the record says nothing of anybody’s own settings or mobile', async () => {
  const { office, robin } = openOffice();
  office.addRule(robin, { name: 'At the clinic', action: 'forward', targetE164: MOBILE });
  const calls = [
    await callIn(office, robin.e164),
    await dialOut(office, robin.app, MOBILE),
    await callIn(office, office.addNumber('carrierAccess', null), { from: MOBILE }),
  ];

  for (const call of calls) {
    await call.hangUp();
    expect(call.records.callRecords).toHaveLength(1);
    expect(JSON.stringify(call.records.callRecords)).not.toMatch(/900777|clinic/);
  }
});

test('a row has its true outcome, and a silent message is taken off both', async () => {
  const { office, robin, sam } = openOffice();
  office.addRule(robin, { action: 'voicemail' });
  const call = await dialOut(office, sam.app, '101');
  await call.waitOut();
  await call.pass(10).hangUp({ recording: 'message' });

  const [{ details }] = call.effectsOf('storeVoicemail');
  expect(call.records).toMatchObject({
    callRecords: [{ outcome: 'voicemail', voicemailId: details.id, boxId: robin.box.id }],
    callLogs: [{ outcome: 'voicemail' }, { outcome: 'voicemail', direction: 'missed' }],
  });

  await call.change((flow) => withdrawMessage(flow, details.id));
  expect(call.records).toMatchObject({
    callRecords: [{ outcome: 'missed', voicemailId: null }],
    callLogs: [{ outcome: 'missed' }, { outcome: 'missed' }],
  });
});

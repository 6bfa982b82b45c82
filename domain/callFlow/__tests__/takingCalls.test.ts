// ─── Tests: park and pick-up ─────────────────────────────────────────────────

import { CALL_CUT_OFF } from '../../model/call';
import { cutOffCall } from '../engine/vanished';
import { Office, type Worker } from './office';
import { callIn, CUSTOMER } from './pretendCall';
import { PretendSwitch } from './pretendSwitch';

let office: Office;
let robin: Worker;
let sam: Worker;
let exchange: PretendSwitch;
let customer: string;
let toni: Worker;

beforeEach(async () => {
  office = new Office();
  [robin, sam, toni] = ['101', '102', '103'].map((number) => office.hire(number));
  office.addQueue([robin, sam]);
  office.sharedBox.memberExtensionIds = [robin.id, toni.id];
  exchange = new PretendSwitch(await callIn(office, robin.e164));
  customer = exchange.call.id;
});

async function parkAsRobin() {
  exchange.answer('robin');
  await exchange.command(robin, { kind: 'park' });
}

test('a ringing call is offered to those who share a queue or a box, and to nobody else', async () => {
  expect(exchange.call.records.ringingCalls).toMatchObject([
    { code: '*8101', teammateIds: [sam.id, toni.id] },
  ]);
  exchange.dialCode('stranger', office.hire('104').desk, '*8101');
  await exchange.settle();
  expect([...exchange.channels.keys()]).toEqual([customer]);
});

test.each(['*8', '*71'])(
  'of two who dial %s, one gets the call and nobody has missed it',
  async (code) => {
    if (code === '*71') await parkAsRobin();
    exchange.dialCode('sam', sam.app, code);
    exchange.dialCode('toni', toni.desk, code);
    await exchange.settle();

    expect(exchange.heardBy(customer)).toEqual(['sam']);
    expect(exchange.channels.has('toni')).toBe(false);
    expect(exchange.rowOf(sam)).toMatchObject({ state: 'active', remoteE164: CUSTOMER });
    expect(exchange.call.records).toMatchObject({
      ringingCalls: [],
      parkedCalls: [],
      callLogs: [{ direction: 'in' }],
    });
  },
);

test('a taker who hangs up before they are joined does not cut the caller off', async () => {
  exchange.dialCode('sam', sam.app, '*8');
  await exchange.deliver();
  exchange.hangUp('sam');
  await exchange.deliver(1);
  await exchange.settle();
  expect(exchange.rowOf(robin)?.state).toBe('ringing');
});

test('a call that is left parked rings back', async () => {
  await parkAsRobin();
  expect(exchange.heardBy(customer)).toEqual(['music']);
  expect(exchange.call.records.parkedCalls).toMatchObject([{ code: '*71' }]);

  exchange.finish(customer, 'done');
  await exchange.settle();
  expect(exchange.rowOf(robin)).toMatchObject({ state: 'ringing', returnedFrom: 'park' });
  expect(exchange.call.records.parkedCalls).toEqual([]);
});

test.each(['park', 'queue'])(
  'whoever left a caller in a %s is offered Call back if the switch dies',
  async (place) => {
    const to = { kind: 'queue', target: office.addQueue([sam]).id } as const;
    sam.extension.liveCallIds = ['another'];
    exchange.answer('robin');
    await exchange.command(
      robin,
      place === 'park' ? { kind: 'park' } : { kind: 'transferToLine', to },
    );

    const { call } = exchange;
    await call.pass(10).change((flow) => cutOffCall(flow, call.now));
    const alert = { title: CALL_CUT_OFF, body: expect.stringContaining('900123') };
    expect(call.effectsOf('alertMissedCall')).toMatchObject([{ userId: robin.user.id, alert }]);
  },
);

// ─── Tests: call-back, moving to the carrier, and the pull ───────────────────

import { USAGE } from '../../destinationPolicy';
import { CALL_BACK_UNANSWERED } from '../../model/call';
import { SERVICE_CODES } from '../../switchContract/sipHeaders';
import { startCallBack } from '../features/callBack';
import { allowPull } from '../features/pull';
import { Office, type Worker } from './office';
import { CUSTOMER, dialOut, PretendCall } from './pretendCall';
import { PretendSwitch } from './pretendSwitch';

const MOBILE = '+447700900777';
const PREMIUM_RATE = '+449098790000';

let office: Office;
let robin: Worker;

beforeEach(() => {
  office = new Office();
  robin = office.hire('101');
  robin.user.mobileNumber = MOBILE;
});

async function callBack(to: string, callerId: string | null = null) {
  const exchange = new PretendSwitch(new PretendCall(office));
  await exchange.call.change((flow) => startCallBack(flow, robin, { dialId: 'd', to, callerId }));
  await exchange.settle();
  return exchange;
}

async function pickUpMobile(exchange: PretendSwitch, key: string) {
  const mobile = exchange.answerMobile();
  await exchange.settle();
  exchange.finish(mobile, 'done', key);
  await exchange.settle();
  return mobile;
}

async function talkOn(account: string) {
  const exchange = new PretendSwitch(await dialOut(office, account, CUSTOMER));
  exchange.answer('customer');
  await exchange.settle();
  return exchange;
}

describe('a call-back', () => {
  test('checks both legs before anything rings, and counts each once', async () => {
    await expect(callBack(PREMIUM_RATE)).rejects.toThrow('premium-rate');
    await expect(callBack('777')).rejects.toThrow('no extension');
    await expect(callBack(MOBILE)).rejects.toThrow('your own mobile');
    await expect(callBack(CUSTOMER, office.hire('102').e164)).rejects.toThrow('not one of yours');

    office.company.destinationPolicy.maxDailyUses = 1;
    await expect(callBack(CUSTOMER)).rejects.toThrow('Daily use');
    office.company.destinationPolicy.maxDailyUses = 2;
    const exchange = await callBack(CUSTOMER);
    const mobile = await pickUpMobile(exchange, '1');

    expect(exchange.channels.get(mobile)?.step).toMatchObject({ do: 'ring', number: CUSTOMER });
    expect(await office.find(USAGE, robin.user.id)).toMatchObject({ uses: 2 });
  });

  test('needs a verified mobile that the company may ring', async () => {
    robin.user.mobileNumber = null;
    await expect(callBack(CUSTOMER)).rejects.toThrow('Verify your mobile');
    robin.user.mobileNumber = '+12025550143';
    await expect(callBack(CUSTOMER)).rejects.toThrow('Allowed countries');
  });

  test('is not answered after 30 seconds, or with any key but 1', async () => {
    const ignored = await callBack(CUSTOMER);
    const [{ origination }] = ignored.call.effectsOf('originate');
    expect(origination).toMatchObject({ number: MOBILE, callerNumber: robin.e164, seconds: 30 });
    ignored.hangUp(origination.legId);
    await ignored.settle();

    const rejected = await callBack(CUSTOMER);
    await pickUpMobile(rejected, '2');
    for (const exchange of [ignored, rejected]) {
      expect(exchange.rowOf(robin)).toMatchObject({ state: 'ended', notice: CALL_BACK_UNANSWERED });
    }
  });

  test('that the user cancels leaves no notice', async () => {
    const exchange = await callBack(CUSTOMER);
    await exchange.command(robin, { kind: 'hangUp' });
    expect(exchange.rowOf(robin)).toMatchObject({ state: 'ended', notice: null });
    expect(exchange.channels.size).toBe(0);
  });
});

test('the mobile takes over a call that the phone held in order to answer it', async () => {
  const exchange = await talkOn(robin.app);
  await exchange.command(robin, { kind: 'moveToCarrier' });
  await exchange.command(robin, { kind: 'hold' });
  const mobile = await pickUpMobile(exchange, '1');

  expect(exchange.heardBy('customer')).toEqual([mobile]);
  expect(exchange.channels.has(exchange.call.id)).toBe(false);
  expect(exchange.rowOf(robin)).toMatchObject({ device: 'mobile', state: 'active' });
});

describe('switching to mobile', () => {
  const allow = ({ call }: PretendSwitch, worker = robin) =>
    call.change((flow) => allowPull(flow, worker));

  test('is only for the user’s own desk call, while it is active', async () => {
    await expect(allow(await talkOn(robin.app))).rejects.toThrow('active on your desk phone');
    const ringing = new PretendSwitch(await dialOut(office, robin.desk, CUSTOMER));
    await expect(allow(ringing)).rejects.toThrow('active on your desk phone');

    const exchange = await talkOn(robin.desk);
    await expect(allow(exchange, office.hire('102'))).rejects.toMatchObject({ code: 'not-found' });
    await exchange.command(robin, { kind: 'hold' });
    await expect(allow(exchange)).rejects.toThrow('active on your desk phone');
  });

  test('lets the app pull once, soon after asking', async () => {
    const exchange = await talkOn(robin.desk);
    const start = { type: 'start', account: robin.app, to: SERVICE_CODES.pullCall };
    const pull = async (legId: string) => (await exchange.call.ask(start, legId)).do;
    expect(await pull('unasked')).toBe('hangUp');

    await allow(exchange);
    exchange.call.pass(61);
    expect(await pull('late')).toBe('hangUp');

    await allow(exchange);
    expect([await pull('first'), await pull('second')]).toEqual(['bridge', 'hangUp']);
  });
});

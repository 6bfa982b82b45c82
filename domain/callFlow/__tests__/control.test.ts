// ─── Tests: mid-call commands ────────────────────────────────────────────────

import type { CallCommand } from '../../api/callControl';
import { Office, type Worker } from './office';
import { callIn, CUSTOMER, dialOut } from './pretendCall';
import { PretendSwitch } from './pretendSwitch';

const SUPPLIER = '+442079460555';

let office: Office;
let robin: Worker;
let sam: Worker;
let exchange: PretendSwitch;
let customer: string;

beforeEach(async () => {
  office = new Office();
  [robin, sam] = [office.hire('101', 'Robin'), office.hire('102', 'Sam')];
  exchange = new PretendSwitch(await callIn(office, robin.e164));
  customer = exchange.call.id;
  exchange.answer('robin');
  await exchange.settle();
});

async function bringIn(
  kind: 'attendedTransfer' | 'addParty',
  to: string,
  legId: string,
  by = robin,
) {
  await exchange.command(by, { kind, to });
  exchange.answer(legId);
  await exchange.settle();
}

async function haveSamCallRobin() {
  exchange = new PretendSwitch(await dialOut(office, sam.app, '101'));
  exchange.answer('robin');
}

test('a held caller hears the company’s music for as long as it takes', async () => {
  office.addMusic('tune.wav');
  await exchange.command(robin, { kind: 'hold' });
  await exchange.command(robin, { kind: 'hold' });
  exchange.finish(customer, 'done');
  await exchange.settle();

  expect(exchange.channels.get(customer)?.step).toMatchObject({
    music: expect.stringContaining('tune.wav'),
  });
  expect(exchange.call.effectsOf('redirect')).toHaveLength(1);
});

test('a command waits for the last one’s redirect, unless that has been lost', async () => {
  await exchange.give(robin, { kind: 'hold' });
  const resume = () => exchange.give(robin, { kind: 'resume' });
  await expect(resume()).rejects.toMatchObject({ code: 'unavailable' });

  exchange.call.pass(11);
  await resume();
  await exchange.settle();
  expect(exchange.heardBy(customer)).toEqual(['robin']);
});

test.each<CallCommand>([{ kind: 'hold' }, { kind: 'hangUp' }, { kind: 'transfer', to: '102' }])(
  'a colleague who is not on the call is refused $kind',
  async (command) => {
    await expect(exchange.command(sam, command)).rejects.toMatchObject({ code: 'not-found' });
  },
);

test.each(['transfer', 'attendedTransfer', 'addParty'] as const)(
  '%s is refused for a barred number, an unknown extension or oneself',
  async (kind) => {
    const attempt = (to: string) => exchange.command(robin, { kind, to });
    await expect(attempt('+449098790000')).rejects.toThrow('premium-rate');
    await expect(attempt('777')).rejects.toThrow('no extension 777');
    await expect(attempt('101')).rejects.toThrow('already on this call');
    expect(exchange.heardBy(customer)).toEqual(['robin']);
  },
);

test('a caller is not transferred to a colleague who has blocked them', async () => {
  sam.user.preferences.blockedNumbers = [CUSTOMER];
  await expect(exchange.command(robin, { kind: 'transfer', to: '102' })).rejects.toThrow('can’t');
  expect(exchange.heardBy(customer)).toEqual(['robin']);
});

test('a transfer shows as ended only once the others are safe from the app’s hang-up', async () => {
  await exchange.give(robin, { kind: 'transfer', to: '102' });
  expect(exchange.rowOf(robin)?.state).toBe('active');

  await exchange.settle();
  expect(exchange.rowOf(robin)?.state).toBe('ended');
  expect(exchange.rowOf(sam)).toMatchObject({ state: 'ringing', remoteE164: CUSTOMER });
});

test('whoever has handed a call on can no longer control it', async () => {
  await exchange.command(robin, { kind: 'transferToVoicemail', to: '102' });
  await expect(exchange.command(robin, { kind: 'hold' })).rejects.toThrow('has ended');
  await exchange.command(robin, { kind: 'hangUp' });

  expect([...exchange.channels.keys()]).toEqual([customer]);
  expect(exchange.call.boxId).toBe(sam.box.id);
});

test('asking a colleague who does not answer comes back to the held caller', async () => {
  await exchange.command(robin, { kind: 'attendedTransfer', to: '102' });
  expect(exchange.rowOf(robin)?.others).toMatchObject([{ role: 'consulted', state: 'ringing' }]);
  await expect(exchange.command(robin, { kind: 'completeTransfer' })).rejects.toThrow('answer');

  exchange.finish('robin', 'timeout');
  await exchange.settle();
  expect(exchange.rowOf(robin)).toMatchObject({ state: 'held', notice: expect.any(String) });
  expect(exchange.call.records.callLogs).toMatchObject([{ direction: 'missed' }]);

  await exchange.command(robin, { kind: 'resume' });
  expect(exchange.rowOf(robin)).toMatchObject({ state: 'active', notice: null, others: [] });
  expect(exchange.heardBy(customer)).toEqual(['robin']);
});

test('two outsiders talk on after a transfer, but not after a hang-up', async () => {
  await bringIn('attendedTransfer', SUPPLIER, 'supplier');
  await exchange.command(robin, { kind: 'completeTransfer' });
  expect(exchange.heardBy(customer)).toEqual(['supplier']);
  expect(exchange.call.records.payerIds).toEqual([robin.user.id]);

  await haveSamCallRobin();
  await exchange.command(sam, { kind: 'hold' });
  await bringIn('attendedTransfer', SUPPLIER, 'supplier');
  await exchange.command(robin, { kind: 'completeTransfer' });
  await bringIn('addParty', CUSTOMER, 'customer', sam);
  await exchange.command(sam, { kind: 'hangUp' });
  expect(exchange.channels.size).toBe(0);
});

test('the others talk on while one of three holds, and only the host drops a guest', async () => {
  await bringIn('addParty', '102', 'sam');
  await exchange.command(robin, { kind: 'hold' });
  expect([exchange.heardBy(customer), exchange.heardBy('robin')]).toEqual([['sam'], []]);

  const [{ id: partyId, remoteE164 }] = exchange.rowOf(sam)!.others;
  expect(remoteE164).toBe(CUSTOMER);
  await expect(exchange.command(sam, { kind: 'dropParty', partyId })).rejects.toThrow(
    'Only the person who added them',
  );
});

test('a colleague who is transferred to a user’s own mobile never sees its number', async () => {
  const mobileNumber = '+447700900777';
  robin.user.mobileNumber = mobileNumber;
  await haveSamCallRobin();
  await exchange.command(robin, { kind: 'transfer', to: mobileNumber });
  expect(exchange.rowOf(sam)).toMatchObject({ remoteE164: '101' });

  exchange.answer('mobile');
  await exchange.command(sam, { kind: 'hangUp' });
  const { activeCalls, callLogs } = exchange.call.records;
  const seen = [...activeCalls, ...callLogs].filter(({ extensionId }) => extensionId === sam.id);
  expect(JSON.stringify(seen)).not.toMatch(/7700 ?900777/);
});

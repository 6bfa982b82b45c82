// ─── Tests: how transfers turn out ───────────────────────────────────────────

import { HELD_PARTY_LEFT } from '../../model/call';
import { allowPull } from '../features/pull';
import { Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, CUSTOMER } from './pretendCall';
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
  office.addRule(robin, { action: 'ring_desk' });
  exchange = new PretendSwitch(await callIn(office, robin.e164, { fromName: 'Dana' }));
  customer = exchange.call.id;
  await answer('robin');
});

async function answer(legId: string) {
  exchange.answer(legId);
  await exchange.settle();
}

async function hangUp(legId: string) {
  exchange.hangUp(legId);
  await exchange.settle();
}

async function failRing(outcome: string) {
  exchange.finish(exchange.idsDoing('ring')[0], outcome);
  await exchange.settle();
}

const logOf = ({ id }: Worker) =>
  exchange.call.records.callLogs.filter(({ extensionId }) => extensionId === id);

const alertsOf = ({ user }: Worker) =>
  exchange.call.effectsOf('alertMissedCall').filter(({ userId }) => userId === user.id);

describe('a blind transfer', () => {
  test('says who sent it, and returns to them if it is not answered', async () => {
    await exchange.command(robin, { kind: 'transfer', to: '102' });
    expect(exchange.rowOf(sam)).toMatchObject({ remoteName: 'Dana', transferredBy: 'Robin' });
    expect(exchange.call.effectsOf('wakeUp')).toMatchObject([
      { wakeUp: { callerName: 'Dana from Robin' } },
    ]);

    await failRing('timeout');
    expect(exchange.rowOf(robin)).toMatchObject({ state: 'ringing', returnedFrom: 'transfer' });
    await answer('again');
    expect(exchange.heardBy(customer)).toEqual(['again']);
    expect(logOf(sam)).toMatchObject([{ direction: 'missed' }]);
  });

  test('whose return is missed leaves a missed row and an alert, and takes a message', async () => {
    await exchange.command(robin, { kind: 'transfer', to: SUPPLIER });
    await failRing('busy');
    await failRing('timeout');
    expect(exchange.call.boxId).toBe(robin.box.id);

    await hangUp(customer);
    const [, missed] = logOf(robin);
    expect(logOf(robin)).toMatchObject([
      { direction: 'in' },
      { direction: 'missed', remoteE164: CUSTOMER },
    ]);
    expect(alertsOf(robin)).toMatchObject([{ callLogId: missed.id }]);
  });

  test('to a queue names the queue, which keeps the caller', async () => {
    const { id: target } = office.addQueue([sam]);
    await exchange.command(robin, { kind: 'transferToLine', to: { kind: 'queue', target } });
    expect(exchange.rowOf(sam)).toMatchObject({ via: 'Sales', transferredBy: 'Robin' });
    expect(exchange.channels.get(customer)?.step).toMatchObject({
      callerName: 'Sales: Dana from Robin',
    });

    await failRing('timeout');
    expect(exchange.rowOf(robin)?.state).toBe('ended');
  });

  test('to a rota rings whoever is on call, and then takes the rota’s message', async () => {
    const to = office.addRota({ turnExtensionIds: [sam.id] });
    await exchange.command(robin, { kind: 'transferToLine', to });
    expect(exchange.rowOf(sam)).toMatchObject({ via: 'Engineers', transferredBy: 'Robin' });

    await failRing('timeout');
    expect(exchange.call.boxId).toBe(SHARED_BOX_ID);
  });

  test('reaches a shared box, but not one that has been deleted', async () => {
    const send = (target: string) =>
      exchange.command(robin, { kind: 'transferToLine', to: { kind: 'voicemailBox', target } });
    await expect(send('gone')).rejects.toThrow('no longer exists');
    await send(SHARED_BOX_ID);
    expect(exchange.call.boxId).toBe(SHARED_BOX_ID);
  });
});

describe('an attended transfer', () => {
  beforeEach(() => exchange.command(robin, { kind: 'attendedTransfer', to: '102' }));

  test.each([false, true])(
    'that is cancelled for a blind one names the customer (answered: %s)',
    async (isAnswered) => {
      if (isAnswered) await answer('sam');
      await exchange.command(robin, { kind: 'cancelTransfer' });
      await exchange.command(robin, { kind: 'transfer', to: '102' });
      expect(exchange.rowOf(sam)).toMatchObject({ state: 'ringing', remoteName: 'Dana' });

      await failRing('timeout');
      expect(logOf(sam).at(-1)).toMatchObject({ direction: 'missed', remoteName: 'Dana' });
      expect(alertsOf(sam)).toMatchObject([{ alert: { body: 'Dana' } }]);
    },
  );

  test.each([false, true])('is completed by hanging up (answered: %s)', async (isAnswered) => {
    if (isAnswered) await answer('sam');
    await hangUp('robin');
    if (!isAnswered) await answer('sam');

    expect(exchange.heardBy(customer)).toEqual(['sam']);
    expect(exchange.rowOf(sam)).toMatchObject({
      remoteName: 'Dana',
      transferredBy: 'Robin',
      others: [],
    });
    expect(alertsOf(sam)).toEqual([]);
  });

  test('rings on, and says so, if the held caller leaves', async () => {
    await hangUp(customer);
    expect(exchange.rowOf(robin)).toMatchObject({ remoteName: 'Sam', notice: HELD_PARTY_LEFT });
    await answer('sam');
    expect(exchange.heardBy('robin')).toEqual(['sam']);
  });
});

test('a call that ends on hold says that the caller left', async () => {
  await exchange.command(robin, { kind: 'hold' });
  await hangUp(customer);
  expect(exchange.rowOf(robin)).toMatchObject({ state: 'ended', notice: HELD_PARTY_LEFT });
});

describe('a desk phone', () => {
  async function beginPull() {
    await exchange.call.change((flow) => allowPull(flow, robin));
    return () => exchange.call.ask({ type: 'start', account: robin.app, to: '*81' }, 'app');
  }

  test('that lets go during a server hold is rung back, unless its user hung up in the app', async () => {
    await exchange.command(robin, { kind: 'hold' });
    await hangUp('robin');
    await answer('again');
    expect(exchange.heardBy(customer)).toEqual(['again']);

    await exchange.command(robin, { kind: 'hold' });
    await exchange.command(robin, { kind: 'hangUp' });
    expect(exchange.channels.size).toBe(0);
  });

  test('wins with a transfer that comes before a pull', async () => {
    const pull = await beginPull();
    exchange.refer('robin', robin.desk, '102');
    await exchange.deliver();
    expect(await pull()).toMatchObject({ do: 'hangUp' });
    expect(exchange.rowOf(sam)?.state).toBe('ringing');
  });

  test.each([0, 1])(
    'loses with a transfer that comes after a pull (event %d first)',
    async (first) => {
      await (
        await beginPull()
      )();
      exchange.refer('robin', robin.desk, '102');
      await exchange.deliver(first);
      await exchange.deliver();

      expect(exchange.channels.get(customer)?.step).toMatchObject({ do: 'wait' });
      expect(exchange.rowOf(robin)).toMatchObject({ state: 'active', device: 'app' });
      expect(exchange.rowOf(sam)).toBeUndefined();
    },
  );

  test('shows as held by its own key, whatever order the news comes in', async () => {
    const { now } = exchange.call;
    await exchange.call.send({ type: 'held', legId: 'robin', isHeld: '1', at: now + 2 });
    await exchange.call.send({ type: 'held', legId: 'robin', isHeld: '0', at: now + 1 });
    expect(exchange.rowOf(robin)).toMatchObject({ state: 'held', heldOnDesk: true });
    expect(exchange.call.effectsOf('redirect')).toEqual([]);
  });
});

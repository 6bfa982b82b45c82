// ─── Test: the company’s hours, Close now, and where a line can send a call ───

import { millisecondsInHour } from 'date-fns/constants';

import { OFFICE_HOURS } from '#test/support/callHandlingRows';
import { companyScope, mediaKey, SERVER } from '../../mediaKeys';
import { greetingsOf, type Greeting } from '../../model/audio';
import { DIRECTORY, type Destination } from '../../model/callHandling';
import { dueAtOf } from '../../ringBack/deadline';
import { missIn } from '../../ringBack/miss';
import { COMPANY_ID, Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, MONDAY_10AM, MONDAY_8PM, type PretendCall } from './pretendCall';

const SHARED_BOX = { kind: 'voicemailBox', target: SHARED_BOX_ID } as const;
const SERVICE = { kind: 'number', target: '+442079460556' } as const;
const ELEVEN = MONDAY_10AM + millisecondsInHour;

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
  office.company.calendar = { openingHours: [OFFICE_HOURS], holidays: ['2026-01-07/2026-01-08'] };
});

const lastStepAt = async (e164: string, at: number) =>
  (await callIn(office, e164, { at })).path.split(' → ').at(-1);

function addGreeting(id: string) {
  const greeting = { id, mediaKey: mediaKey(companyScope(COMPANY_ID), SERVER, `${id}.wav`) };
  return office.put(greetingsOf(COMPANY_ID), greeting as Greeting).id;
}

function closeUntilEleven(greetingId: string | null = null) {
  office.company.closure = { from: MONDAY_10AM, until: ELEVEN, greetingId };
}

describe('the company’s hours', () => {
  test.each([
    ['2026-01-06T16:59Z', undefined],
    ['2026-01-06T17:00Z', 'outside opening hours'],
    ['2026-01-07T10:00Z', 'closed for a holiday'],
    ['2026-01-08T16:00Z', 'closed for a holiday'],
    ['2026-01-09T09:00Z', undefined],
  ])('at %s, queues and receptionists that follow them are: %s', async (at, closed) => {
    const menu = office.addReceptionist({ followsCompanyHours: true });
    expect(await lastStepAt(menu.e164, Date.parse(at))).toBe(closed ?? 'Main number');
    expect(await lastStepAt(office.addQueue([robin]).e164, Date.parse(at))).toBe(
      closed ?? 'Sales queue',
    );
  });

  test('an existing receptionist, and a queue with its own hours, take no notice of them', async () => {
    const queue = office.addQueue([robin], { followsCompanyHours: false });
    expect(await lastStepAt(office.addReceptionist().e164, MONDAY_8PM)).toBe('Main number');
    expect(await lastStepAt(queue.e164, MONDAY_8PM)).toBe('Sales queue');
  });

  test('a closed queue rings nobody, takes a message, and is owed a call once it opens', async () => {
    const { e164 } = office.addQueue([robin], { ringBackMinutes: 30 });
    const call = await callIn(office, e164, { at: MONDAY_8PM });
    expect(call.records.tickets).toEqual([]);
    await call.waitOut();
    expect(call.boxId).toBe(SHARED_BOX_ID);

    await call.hangUp();
    const [record] = call.records.callRecords;
    expect(record).toMatchObject({ outcome: 'missed', lineName: 'Sales', participantIds: [] });
    expect(await dueAtOf(office, COMPANY_ID, [missIn(record)!])).toBe(
      Date.parse('2026-01-06T09:30Z'),
    );
  });

  test('a caller who is sent from one closed line to another is told once', async () => {
    const whenClosed = { kind: 'queue', target: office.addQueue([robin]).id } as const;
    const { e164 } = office.addReceptionist({ followsCompanyHours: true, whenClosed });
    const call = await callIn(office, e164, { at: MONDAY_8PM });
    await call.waitOut();
    expect(call.boxId).toBe(SHARED_BOX_ID);
  });
});

describe('Close now', () => {
  test('it closes lines with their own hours too, spares direct lines, and ends by itself', async () => {
    closeUntilEleven();
    const lines = [
      office.addReceptionist(),
      office.addQueue([robin], { followsCompanyHours: false }),
      robin,
    ];
    const stepsAt = (at: number) => Promise.all(lines.map(({ e164 }) => lastStepAt(e164, at)));
    const rings = 'rang the app and desk phone';
    expect(await stepsAt(ELEVEN - 1)).toEqual(['closed for now', 'closed for now', rings]);
    expect(await stepsAt(ELEVEN)).toEqual(['Main number', 'Sales queue', rings]);
  });

  test('callers hear its own message or the standard one, never the usual hours', async () => {
    const { e164 } = office.addReceptionist({
      followsCompanyHours: true,
      closedGreetingId: addGreeting('hours'),
    });
    closeUntilEleven();
    expect((await callIn(office, e164)).step).toMatchObject({ sounds: ['dialfinch/closed'] });
    closeUntilEleven(addGreeting('snow'));
    expect((await callIn(office, e164)).step).toMatchObject({
      sounds: [{ url: expect.stringContaining('snow') }],
    });
  });

  test('a receptionist that otherwise never closes takes a message', async () => {
    closeUntilEleven();
    const { e164 } = office.addReceptionist({
      whenNoChoice: { kind: 'extension', target: robin.id },
    });
    const call = await callIn(office, e164);
    await call.waitOut();
    expect(call.boxId).toBe(robin.box.id);
  });

  test('an out-of-hours menu still offers its rota, and the queues behind it are closed', async () => {
    closeUntilEleven();
    const nights = office.addReceptionist({
      menu: [
        { digit: '1', ...office.addRota({ turnExtensionIds: [robin.id] }) },
        {
          digit: '2',
          kind: 'queue',
          target: office.addQueue([robin], { followsCompanyHours: false }).id,
        },
      ],
    });
    const whenClosed = { kind: 'receptionist', target: nights.id } as const;
    const { e164 } = office.addReceptionist({ followsCompanyHours: true, whenClosed });

    for (const [key, end] of [
      ['1', 'rang Robin Hale (on call)'],
      ['2', 'Sales queue → closed for now'],
    ]) {
      const call = await callIn(office, e164);
      await call.waitOut();
      await call.press(key);
      expect(call.path.slice(-end.length)).toBe(end);
    }
  });
});

describe('destinations', () => {
  const WAYS: Record<string, (to: Destination) => Promise<PretendCall>> = {
    async 'a menu key'(to) {
      const menu = office.addReceptionist({
        menu: [{ ...to, digit: '1' }],
        whenNoChoice: SHARED_BOX,
      });
      const call = await callIn(office, menu.e164);
      await call.press('1');
      return call;
    },
    async 'closed hours'(whenClosed) {
      const call = await callIn(office, office.addQueue([robin], { whenClosed }).e164, {
        at: MONDAY_8PM,
      });
      await call.waitOut();
      return call;
    },
    'an overflow': (overflowTo) => callIn(office, office.addQueue([], { overflowTo }).e164),
  };

  test.each(Object.entries(WAYS))('%s reaches each kind', async (_way, sendTo) => {
    const queue = office.addQueue([robin], { name: 'Nights', followsCompanyHours: false });
    const cases: [Destination, string][] = [
      [{ kind: 'extension', target: robin.id }, 'ringing'],
      [{ kind: 'queue', target: queue.id }, 'queued'],
      [{ kind: 'receptionist', target: office.addReceptionist().id }, 'inMenu'],
      [SHARED_BOX, 'hearingGreeting'],
      [DIRECTORY, 'spellingName'],
      [SERVICE, 'ringing'],
      [office.addRota({ turnExtensionIds: [robin.id] }), 'ringingRota'],
    ];
    for (const [destination, activity] of cases) {
      expect((await sendTo(destination)).call.legs[0].activity.kind).toBe(activity);
    }
  });

  test.each(Object.entries(WAYS))(
    '%s takes a message if its outside number is silent or barred',
    async (_way, sendTo) => {
      const silent = await sendTo(SERVICE);
      expect(silent.step).toMatchObject({
        number: SERVICE.target,
        callerNumber: silent.call.calledNumber,
      });
      await silent.waitOut();
      expect(silent.boxId).toBe(SHARED_BOX_ID);

      const barred = await sendTo({ kind: 'number', target: '+449098790000' });
      expect(barred.path).toContain('not forwarded: Your company does not allow premium-rate');
      expect(barred.boxId).toBe(SHARED_BOX_ID);
    },
  );

  test('callers cannot run up a menu’s outside calls past the cap, and an admin gets the message', async () => {
    office.company.destinationPolicy.maxSimultaneousCalls = 1;
    robin.user.role = 'admin';
    const { e164 } = office.addReceptionist({ menu: [{ ...SERVICE, digit: '1' }] });
    const [first, second] = [await callIn(office, e164), await callIn(office, e164)];
    expect(await first.press('1')).toMatchObject({ number: SERVICE.target });
    await second.press('1');
    expect(second.boxId).toBe(robin.box.id);
  });
});

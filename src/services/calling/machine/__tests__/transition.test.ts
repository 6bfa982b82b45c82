// ─── Tests: dialling, holding and ending calls ───────────────────────────────

import fc from 'fast-check';

import { isHeld, isLive, MAX_LIVE_CALLS } from '../call';
import type { PhoneEvent } from '../events';
import { transition } from '../transition';
import {
  answer,
  connect,
  dial,
  hangUp,
  invite,
  line,
  phoneAfter,
  push,
  readyPhoneAfter,
  serverSays,
  talkOn,
} from './testPhone';

const resume = (id: string): PhoneEvent => ({ type: 'hold', id, held: false });
const bye = (id: string): PhoneEvent => ({ type: 'legEnded', id, ending: 'finished' });
const settled = (id: string, held: boolean, done = true): PhoneEvent => ({
  type: 'holdSettled',
  id,
  held,
  done,
});

describe('dialling', () => {
  test('waits for a line that is still connecting, but not for ever', () => {
    const phone = phoneAfter(line('connecting'), dial('a'));
    expect(phone.asked('invite')).toEqual([]);
    expect(
      phone.send(line('ready'), line('connecting'), line('ready')).asked('invite'),
    ).toHaveLength(1);

    expect(phoneAfter(line('down'), dial('a')).letTimePass().call('a')?.ending).toBe('noLine');
  });

  test('sends post-dial keys after the answer and a pause', () => {
    const phone = readyPhoneAfter(dial('a', { postDial: '45#' }));
    expect(phone.asked('sendKeys')).toEqual([]);
    expect(phone.send(connect('a')).asked('sendKeys')).toMatchObject([{ keys: ',45#' }]);
  });

  test('holds post-dial keys back until a recording’s announcement has played', () => {
    const phone = readyPhoneAfter(dial('a', { postDial: '45#' }));
    const row = { remoteE164: phone.call('a')!.number, state: 'active' } as const;
    phone.send(serverSays('a', { ...row, state: 'ringing', announcementDue: true }));
    phone.send(connect('a')).send(serverSays('a', { ...row, announcementDue: true }));
    expect(phone.asked('sendKeys')).toEqual([]);
    expect(phone.send(serverSays('a', row)).asked('sendKeys')).toMatchObject([{ keys: ',45#' }]);
  });

  test('keeps a refused call on screen with the server’s reason', () => {
    const phone = readyPhoneAfter(
      dial('a'),
      { type: 'legEnded', id: 'a', ending: 'failed' },
      serverSays('a', { state: 'ended', notice: 'Barred' }),
    );
    expect(phone.letTimePass().call('a')).toMatchObject({
      ending: 'failed',
      server: { notice: 'Barred' },
    });
  });
});

describe('two calls', () => {
  test('the first falls silent as the second is answered, even if its hold then fails', () => {
    const phone = readyPhoneAfter(...talkOn('a'), invite('b'));
    expect(phone.audible()).toEqual(['a']);

    expect(phone.send(answer('b')).audible()).toEqual(['b']);
    expect(phone.asked('setHold')).toMatchObject([{ id: 'a', held: true }]);
    expect(phone.send(settled('a', true, false)).audible()).toEqual(['b']);
  });

  test('swaps that outrun the server send only the last wish', () => {
    const phone = readyPhoneAfter(
      ...talkOn('a'),
      ...talkOn('b'),
      resume('a'),
      resume('b'),
      resume('a'),
    );
    phone.send(settled('a', true), settled('b', true));

    expect(phone.asked('setHold').map(({ id, held }) => [id, held])).toEqual([
      ['a', true],
      ['b', true],
      ['a', false],
    ]);
    expect(phone.audible()).toEqual(['a']);
  });

  test('the one that remains stays on hold until it is resumed', () => {
    const phone = readyPhoneAfter(...talkOn('a'), ...talkOn('b'), settled('a', true), hangUp('b'));
    expect(isHeld(phone.call('a')!)).toBe(true);
    expect(phone.send(resume('a')).audible()).toEqual(['a']);
  });
});

describe('a carrier call', () => {
  const onMobile = serverSays('a', { device: 'mobile' });
  const hangUpTried = (done: boolean): PhoneEvent => ({
    type: 'hangUpTried',
    switchCallId: 'switch-a',
    done,
  });

  test.each([
    ['first', [bye('a'), onMobile]],
    ['last', [onMobile, bye('a')]],
  ])('carries on from a VoIP call whose BYE comes %s', (_when, events) => {
    const phone = readyPhoneAfter(...talkOn('a'), ...events).letTimePass();
    expect(phone.state.calls).toMatchObject([{ mode: 'carrier', phase: 'connected' }]);
  });

  test('is found again after a restart, and is hung up by the server', () => {
    const phone = readyPhoneAfter(onMobile);
    expect(phone.call('a')).toMatchObject({ mode: 'carrier', connectedAt: 500 });

    phone.send(hangUp('a'), hangUpTried(true), onMobile);
    expect(phone.asked('hangUpOnServer')).toMatchObject([{ switchCallId: 'switch-a' }]);
    expect(phone.state.calls).toEqual([]);
  });

  test('keeps its screen while the hang-up cannot reach the server', () => {
    const phone = readyPhoneAfter(onMobile, hangUp('a'), hangUpTried(false)).letTimePass();
    expect(phone.call('a')).toMatchObject({ phase: 'connected', hangUpRequest: 'failing' });

    phone.send(serverSays('a', { device: 'mobile', state: 'ended' }));
    expect(phone.letTimePass().state.calls).toEqual([]);
  });

  test('rings out once the call-back has been accepted', () => {
    const ringing = { device: 'mobile', state: 'ringing' } as const;
    const phone = readyPhoneAfter(dial('a', { mode: 'carrier' }), serverSays('a', ringing));
    expect(phone.call('a')?.phase).toBe('dialling');

    phone.send(serverSays('a', { ...ringing, callBackAccepted: true }));
    expect(phone.call('a')?.phase).toBe('ringback');
  });

  test('is stopped when the user hangs up before the server has replied', () => {
    const started: PhoneEvent = { type: 'callBackStarted', id: 'a', switchCallId: 'switch-a' };
    const phone = readyPhoneAfter(dial('a', { mode: 'carrier' }), hangUp('a'), started);
    expect(phone.asked('hangUpOnServer')).toMatchObject([{ switchCallId: 'switch-a' }]);
  });
});

describe.each<[string, PhoneEvent]>([
  ['loses its socket', { type: 'legEnded', id: 'a', ending: 'noLine' }],
  ['is hung up', hangUp('a')],
])('a call that %s while ringing out', (_what, stop) => {
  const ringing = serverSays('a', { state: 'ringing', answeredAt: null });

  test.each([
    ['before', [ringing, stop, ringing]],
    ['afterwards', [stop, ringing, ringing]],
  ])('is hung up once by the server, which names it %s', (_when, events) => {
    const phone = readyPhoneAfter(dial('a'), ...events);
    expect(phone.asked('hangUpOnServer')).toMatchObject([{ switchCallId: 'switch-a' }]);
  });

  test('carries on at the desk phone if it was being pulled', () => {
    const pull = dial('a', { takeOver: { from: 'desk', code: '*81' }, switchCallId: 'switch-a' });
    expect(readyPhoneAfter(pull, stop, serverSays('a')).asked('hangUpOnServer')).toEqual([]);
  });
});

describe('with the socket down', () => {
  const cutOff = () => readyPhoneAfter(...talkOn('a'), serverSays('a'), line('connecting'));

  test('hanging up goes through the server', () => {
    expect(cutOff().send(hangUp('a')).asked('hangUpOnServer')).toHaveLength(1);
  });

  test('the server’s word ends the call', () => {
    const phone = cutOff().send(serverSays('a', { state: 'ended' }));
    expect(phone.asked('closeLeg')).toHaveLength(1);
    expect(phone.letTimePass().state.calls).toEqual([]);
  });
});

test('no run of events opens too many calls, loses track of a leg or changes an earlier state', () => {
  const eventsOf = (id: string) => [
    ...[push, invite, answer, connect, hangUp, resume, bye, serverSays].map((make) => make(id)),
    settled(id, true),
    settled(id, false, false),
    serverSays(id, { state: 'held' }),
    serverSays(id, { state: 'ended' }),
  ];
  const anyEvent = fc.constantFrom(
    ...['a', 'b', 'c'].flatMap(eventsOf),
    ...[dial, connect, hangUp, bye].map((make) => make('dialled')),
    ...(['ready', 'connecting', 'closed'] as const).map(line),
  );

  fc.assert(
    fc.property(fc.array(anyEvent, { minLength: 20, maxLength: 60 }), (events) => {
      let { state } = readyPhoneAfter();
      const openLegs = new Set<string>();

      for (const event of events) {
        const before = JSON.stringify(state);
        const next = transition(state, event);
        expect(JSON.stringify(state)).toBe(before);
        state = next.state;

        if (event.type === 'invited') openLegs.add(event.arrival.id);
        if (event.type === 'legEnded') openLegs.delete(event.id);
        for (const effect of next.effects) {
          if (effect.do === 'invite') openLegs.add(effect.call.id);
          if (effect.do === 'closeLeg') openLegs.delete(effect.id);
        }

        const live = state.calls.filter(isLive);
        expect(live.length).toBeLessThanOrEqual(MAX_LIVE_CALLS);
        expect(new Set(live.filter((call) => call.hasLeg).map(({ id }) => id))).toEqual(openLegs);
      }
    }),
  );
});

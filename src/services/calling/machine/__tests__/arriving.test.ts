// ─── Tests: an incoming call, whatever order its news comes in ───────────────

import {
  answer,
  connect,
  hangUp,
  invite,
  line,
  phoneAfter,
  push,
  readyPhoneAfter,
  serverSays,
  talkOn,
} from './testPhone';

const EVENTS = {
  answer: answer('a'),
  decline: hangUp('a'),
  push: push('a'),
  signIn: line('ready'),
  invite: invite('a'),
};
type Name = keyof typeof EVENTS;

function ordersOf(names: Name[]): Name[][] {
  if (names.length === 0) return [[]];
  return names.flatMap((first) =>
    ordersOf(names.filter((name) => name !== first)).map((rest) => [first, ...rest]),
  );
}

const phoneAfterOrder = (order: Name[]) => phoneAfter(...order.map((name) => EVENTS[name]));

test.each(ordersOf(['answer', 'push', 'signIn', 'invite']))(
  '%s, %s, %s, %s takes the call once',
  (...order) => {
    const phone = phoneAfterOrder(order).send(connect('a')).letTimePass();

    expect(phone.asked('accept')).toEqual([{ do: 'accept', id: 'a' }]);
    expect(phone.asked('closeLeg')).toEqual([]);
    expect(phone.state.calls).toMatchObject([{ phase: 'connected', number: '+447700900123' }]);
  },
);

test.each(ordersOf(['decline', 'push', 'signIn', 'invite']))(
  '%s, %s, %s, %s declines it once',
  (...order) => {
    const phone = phoneAfterOrder(order);

    expect(phone.asked('closeLeg')).toEqual([{ do: 'closeLeg', id: 'a', as: 'decline' }]);
    expect(phone.state.calls).toEqual([]);
  },
);

test('a push rings at once and has the line checked, and stops if no INVITE follows', () => {
  const phone = readyPhoneAfter(push('a'));
  expect(phone.call('a')?.phase).toBe('ringing');
  expect(phone.asked('checkLine')).toHaveLength(1);

  expect(phone.letTimePass().state.calls).toEqual([]);
});

test.each(['active', 'ended'] as const)('a push stops ringing once the call is %s', (state) => {
  const phone = phoneAfter(push('a'), serverSays('a', { state: 'ringing' }));
  expect(phone.send(serverSays('a', { state, device: 'desk' })).state.calls).toEqual([]);
});

test('a call whose CANCEL was lost stops ringing on the server’s word', () => {
  const phone = readyPhoneAfter(invite('a'), serverSays('a', { state: 'ringing' }));
  expect(phone.send(serverSays('a', { state: 'ended' })).state.calls).toEqual([]);
});

test('the ended row of an earlier ring does not stop a new one', () => {
  const phone = readyPhoneAfter(push('a'), serverSays('a', { state: 'ended' }), invite('a'));
  expect(phone.send(serverSays('a', { state: 'ended' })).call('a')?.phase).toBe('ringing');
});

test('answering a push on a line that never connects says so', () => {
  const phone = phoneAfter(push('a'), answer('a'), line('connecting')).letTimePass();
  expect(phone.call('a')?.ending).toBe('noLine');
});

describe.each([
  ['during', [line('connecting'), answer('a')]],
  ['just before', [answer('a'), line('connecting')]],
])('an answer %s a break in the socket', (_when, events) => {
  test('takes the call when it rings on the new socket', () => {
    const phone = readyPhoneAfter(invite('a'), ...events, line('ready'), invite('a'));
    expect(phone.asked('closeLeg')).toHaveLength(1);
    expect(phone.effects.at(-1)).toEqual({ do: 'accept', id: 'a' });
    expect(phone.send(connect('a')).letTimePass().call('a')?.phase).toBe('connected');
  });

  test('fails if the socket stays away', () => {
    expect(
      readyPhoneAfter(invite('a'), ...events)
        .letTimePass()
        .call('a')?.ending,
    ).toBe('noLine');
  });

  test('ends if the caller gives up', () => {
    const phone = readyPhoneAfter(invite('a'), serverSays('a', { state: 'ringing' }), ...events);
    expect(phone.send(serverSays('a', { state: 'ended' })).call('a')?.phase).toBe('ended');
  });
});

describe('an answer that crosses the switch’s CANCEL', () => {
  const crossed = () =>
    readyPhoneAfter(invite('a'), answer('a'), { type: 'legEnded', id: 'a', ending: 'finished' });

  test('takes the call if it rings again at once', () => {
    const phone = crossed().send(invite('a'));
    expect(phone.asked('accept')).toHaveLength(2);
    expect(phone.send(connect('a')).letTimePass().call('a')?.phase).toBe('connected');
  });

  test('ends if it does not', () => {
    expect(crossed().letTimePass().call('a')?.ending).toBe('finished');
  });
});

test('a push to a signed-out app stops ringing', () => {
  expect(phoneAfter(push('a'), line('closed')).state.calls).toEqual([]);
  expect(phoneAfter(line('closed'), push('a'), answer('a')).state.calls).toEqual([]);
});

test('a queue can ring again with a call that was declined, but a late push cannot', () => {
  const phone = readyPhoneAfter(invite('a'), hangUp('a'), push('a'), answer('a'));
  expect(phone.state.calls).toEqual([]);

  expect(phone.send(invite('a')).call('a')?.phase).toBe('ringing');
  expect(phone.asked('accept')).toEqual([]);
});

test('a third call hears busy', () => {
  const phone = readyPhoneAfter(...talkOn('a'), ...talkOn('b'), push('c'), invite('c'));

  expect(phone.asked('closeLeg')).toEqual([{ do: 'closeLeg', id: 'c', as: 'busy' }]);
  expect(phone.call('c')).toBeUndefined();
});

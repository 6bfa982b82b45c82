// ─── Tests: calls that are held, passed on, taken over or added to ───────────

import { HELD_PARTY_LEFT, type ActiveCall } from '#domain/model/call';
import { waitingCall } from '../call';
import type { PhoneEvent } from '../events';
import { connect, dial, hangUp, invite, readyPhoneAfter, serverSays, talkOn } from './testPhone';

const SUPPLIER = '+442079460555';

const bye = (id: string): PhoneEvent => ({ type: 'legEnded', id, ending: 'finished' });
const held = serverSays('a', { state: 'held' });

describe('a caller who hangs up on hold', () => {
  test.each([
    ['BYE', bye('a')],
    ['row', serverSays('a', { state: 'ended', notice: HELD_PARTY_LEFT })],
  ])('is reported until dismissed, when the %s comes first', (_what, news) => {
    const phone = readyPhoneAfter(...talkOn('a'), held, news).letTimePass();
    expect(phone.call('a')?.ending).toBe('leftOnHold');
  });

  test('is reported behind the call in front, which goes on', () => {
    const phone = readyPhoneAfter(...talkOn('a'), ...talkOn('b'), bye('a')).letTimePass();
    expect(waitingCall(phone.state)).toMatchObject({ id: 'a', ending: 'leftOnHold' });
    expect(phone.audible()).toEqual(['b']);
  });

  test('is not confused with a held call that is parked or moved', () => {
    const park: PhoneEvent = { type: 'commanded', id: 'a', handOver: 'parked', pendingKeys: null };
    const moving = serverSays('a', { state: 'held', movingTo: 'desk' });

    expect(readyPhoneAfter(...talkOn('a'), held, park, bye('a')).call('a')?.ending).toBe('parked');
    expect(readyPhoneAfter(...talkOn('a'), moving, bye('a')).call('a')?.ending).toBe('finished');
  });
});

test('the keys after an added number are sent once, when that party answers', () => {
  const added = (state: ActiveCall['others'][number]['state']) =>
    serverSays('a', {
      others: [{ id: 'party', role: 'added', remoteE164: SUPPLIER, remoteName: null, state }],
    });
  const pendingKeys = { number: SUPPLIER, keys: '204' };
  const add: PhoneEvent = { type: 'commanded', id: 'a', handOver: null, pendingKeys };

  const phone = readyPhoneAfter(...talkOn('a'), add, added('ringing'));
  expect(phone.asked('sendKeys')).toEqual([]);
  phone.send(added('active'), added('active'));
  expect(phone.asked('sendKeys')).toMatchObject([{ keys: ',204' }]);
});

describe('taking a parked call', () => {
  const take = dial('b', { takeOver: { from: 'park', code: '*71' }, switchCallId: 'switch-a' });
  const parkedEarlier = serverSays('a', { state: 'ended' });

  test('is not ended by the row left from parking it', () => {
    const phone = readyPhoneAfter(take, parkedEarlier, connect('b'), parkedEarlier);
    expect(phone.audible()).toEqual(['b']);
  });

  test('leaves the caller parked if the user gives up', () => {
    expect(readyPhoneAfter(take, hangUp('b')).asked('hangUpOnServer')).toEqual([]);
  });
});

test('a transfer that returns at once rings with the server’s reason', () => {
  const returned = {
    providerCallId: 'switch-b',
    state: 'ringing',
    returnedFrom: 'transfer',
  } as const;
  const phone = readyPhoneAfter(
    dial('a'),
    connect('a'),
    serverSays('a', { providerCallId: 'switch-b' }),
    bye('a'),
    serverSays('a', returned),
    invite('b'),
  );
  expect(phone.call('b')?.server).toMatchObject({ returnedFrom: 'transfer' });
});

test('a call follows its leg into another call', () => {
  const moved = serverSays('other', { dialId: null, movedFrom: 'switch-a', remoteName: 'Eleanor' });
  expect(readyPhoneAfter(...talkOn('a'), moved).call('a')).toMatchObject({
    switchCallId: 'switch-other',
    name: 'Eleanor',
  });
});

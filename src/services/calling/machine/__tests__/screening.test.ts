// ─── Test: a screened call in the call machine ───────────────────────────────

import { isBeingScreened } from '../call';
import { readyPhoneAfter, serverSays, talkOn } from './testPhone';

const SCREENED = serverSays('a', { state: 'ringing', answeredAt: null, screened: true });

const screening = () => readyPhoneAfter(...talkOn('a'), SCREENED);

test('the server’s word counts when it comes before the INVITE', () => {
  expect(isBeingScreened(readyPhoneAfter(SCREENED, ...talkOn('a')).call('a')!)).toBe(true);
});

test('a screened call that is picked up is timed only from when it is accepted', () => {
  const phone = screening();
  expect(isBeingScreened(phone.call('a')!)).toBe(true);

  phone.send(serverSays('a', { answeredAt: 9000 }));
  expect(isBeingScreened(phone.call('a')!)).toBe(false);
  expect(phone.call('a')).toMatchObject({ phase: 'connected', connectedAt: 9000 });
});

test('it ends here when the desk phone accepts it', () => {
  const phone = screening().send(serverSays('a', { device: 'desk' }));
  expect(phone.call('a')).toMatchObject({ phase: 'ended', hasLeg: false });
});

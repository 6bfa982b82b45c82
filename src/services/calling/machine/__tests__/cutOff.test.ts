// ─── Tests: a call whose switch dies ─────────────────────────────────────────

import { CALL_CUT_OFF } from '#domain/model/call';
import type { PhoneEvent } from '../events';
import { line, readyPhoneAfter, serverSays, talkOn } from './testPhone';

const cutOff = serverSays('a', { state: 'ended', notice: CALL_CUT_OFF });

test.each<[string, PhoneEvent[]]>([
  ['a BYE', [{ type: 'legEnded', id: 'a', ending: 'finished' }]],
  ['lost sound', [{ type: 'legEnded', id: 'a', ending: 'lost' }]],
])('it stays on screen as cut off, when %s comes before the server’s word', (_what, earlier) => {
  const phone = readyPhoneAfter(...talkOn('a'), serverSays('a'), ...earlier, cutOff).letTimePass();
  expect(phone.call('a')).toMatchObject({ ending: 'cutOff', hasLeg: false });
});

test('the server’s word alone ends no call: that waits until its sound has stopped', () => {
  const phone = readyPhoneAfter(
    ...talkOn('a'),
    serverSays('a'),
    line('connecting'),
    cutOff,
    cutOff,
  );
  expect(phone.letTimePass().call('a')).toMatchObject({ phase: 'connected', hasLeg: true });

  phone.send({ type: 'legEnded', id: 'a', ending: 'lost' });
  expect(phone.letTimePass().call('a')).toMatchObject({ ending: 'cutOff' });
});

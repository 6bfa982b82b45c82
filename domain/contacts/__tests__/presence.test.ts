// ─── Test: a colleague's presence ────────────────────────────────────────────

import { newExtension } from '../../people';
import { presenceOf } from '../presence';

const ids = { id: 'ext', companyId: 'alder', userId: 'robin', voicemailBoxId: 'box' };
const invited = newExtension({ ...ids, number: '101', name: 'Robin Hale' });

test.each([
  ['has never signed in', {}, 'signedOut'],
  ['has the app', { hasApp: true }, 'available'],
  ['has only a desk phone', { deskDeviceId: 'desk' }, 'available'],
  ['is talking on a forwarded mobile', { liveCallIds: ['call'] }, 'onCall'],
  ['wants quiet', { hasApp: true, doNotDisturb: true }, 'doNotDisturb'],
  ['was stored before 0.2.0', { hasApp: undefined }, undefined],
  ['has left', { userId: null }, undefined],
])('someone who %s', (_who, details, presence) => {
  expect(presenceOf({ ...invited, ...details })).toBe(presence);
});

// ─── Test: a colleague's presence ────────────────────────────────────────────

import { newExtension } from '../../people';
import { presenceOf } from '../presence';

const ids = { id: 'ext', companyId: 'alder', userId: 'robin', voicemailBoxId: 'box' };
const invited = newExtension({ ...ids, number: '101', name: 'Robin Hale' });

const NOW = 1000;
const awayUntil = (until: number) => ({ until, coverId: null, greetingId: null });

test.each([
  ['has never signed in', {}, 'offline'],
  ['has the app', { hasApp: true }, 'free'],
  ['has only a desk phone', { deskDeviceId: 'desk' }, 'free'],
  ['is talking on a forwarded mobile', { liveCallIds: ['call'] }, 'onCall'],
  ['wants quiet', { hasApp: true, doNotDisturb: true }, 'doNotDisturb'],
  ['wanted quiet until now', { hasApp: true, doNotDisturb: true, doNotDisturbUntil: NOW }, 'free'],
  ['is being rung', { ringingCallIds: ['call'] }, 'ringing'],
  ['has a call waiting', { liveCallIds: ['call'], ringingCallIds: ['second'] }, 'onCall'],
  ['has joined a meeting', { liveCallIds: ['call'], meetingCallIds: ['call'] }, 'inMeeting'],
  ['is on holiday', { doNotDisturb: true, away: awayUntil(NOW + 1) }, 'away'],
  ['is just back', { hasApp: true, away: awayUntil(NOW) }, 'free'],
  ['was stored before 0.2.0', { hasApp: undefined }, undefined],
  ['has left', { userId: null }, undefined],
])('someone who %s', (_who, details, presence) => {
  expect(presenceOf({ ...invited, ...details }, NOW)).toBe(presence);
});

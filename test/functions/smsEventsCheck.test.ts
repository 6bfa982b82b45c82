// ─── Functions test: the operator’s check of smsEvents ───────────────────────

import '../support/environment';

import { smsEventsCheck } from '#functions/operator/check/sms';
import { settings } from '../support/server';

afterEach(() => jest.restoreAllMocks());

test('it passes with the deployed address and secret', async () => {
  expect(await smsEventsCheck.run()).toBe('It accepts the secret.');
});

test.each(['SMS_EVENTS_URL', 'SMS_EVENTS_SECRET'] as const)('it names a wrong %s', async (name) => {
  jest.replaceProperty(settings(), name, `${settings()[name]}wrong`);
  await expect(smsEventsCheck.run()).rejects.toThrow(name);
});

test('it passes with no address, and says what is lost', async () => {
  jest.replaceProperty(settings(), 'SMS_EVENTS_URL', undefined);
  expect(await smsEventsCheck.run()).toContain('ends at Sent');
});

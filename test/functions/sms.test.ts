// ─── Functions test: text messages ───────────────────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { sendSms } from '#functions/src/sms/sendSms';
import { someMobile } from '../support/company';
import { duringOutage } from '../support/outage';
import { settings } from '../support/server';
import { latestTextTo } from '../support/sms';

const UNAVAILABLE = { code: 'unavailable' };

afterEach(() => jest.restoreAllMocks());

test('a text goes intact, and only to one number', async () => {
  const mobile = someMobile();
  const text = `Café & co +1 ${randomUUID()}`;
  await sendSms(mobile, text);
  expect(await latestTextTo(mobile)).toBe(text);

  await expect(sendSms(`${mobile} ${mobile}`, text)).rejects.toThrow('full phone number');
});

test('a gateway that is down, or that refuses the login, is told as a failure', async () => {
  const send = () => sendSms(someMobile(), 'Hello');
  await expect(duringOutage('SMS_GATEWAY_URL', send)).rejects.toMatchObject(UNAVAILABLE);

  jest.replaceProperty(settings(), 'SMS_PASSWORD', 'wrong');
  await expect(send()).rejects.toMatchObject(UNAVAILABLE);
});

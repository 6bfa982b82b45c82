// ─── Check: Kannel ───────────────────────────────────────────────────────────

import { pathAt } from '../../src/core/pathAt';
import { settings } from '../../src/core/settings';
import { gatewayAuthorization } from '../../src/texts/reports';
import { insist, knock, type Check } from './probe';

export const smsCheck: Check = {
  service: 'SMS gateway',
  advice: 'Check that SMS_GATEWAY_URL is Kannel’s sendsms port, and that smsbox is running.',
  async run() {
    const { SMS_GATEWAY_URL, SMS_USERNAME: username, SMS_PASSWORD: password } = settings();
    const login = new URLSearchParams({ username, password });
    // Kannel checks the login before it finds that there is no recipient.
    const { status } = await knock(pathAt(SMS_GATEWAY_URL, `/cgi-bin/sendsms?${login}`));
    insist(status !== 403, 'Set SMS_USERNAME and SMS_PASSWORD to those of its sendsms-user.');
    insist(status === 400, `${smsCheck.advice} (${status})`);
    return 'It accepts the login.';
  },
};

export const smsEventsCheck: Check = {
  service: 'SMS events',
  advice: 'Check that SMS_EVENTS_URL is the address of the function smsEvents.',
  async run() {
    const { SMS_EVENTS_URL: url, SMS_EVENTS_SECRET: secret } = settings();
    if (!url) return 'SMS_EVENTS_URL is not set, so a text’s status ends at Sent.';
    const secretAdvice = 'Set SMS_EVENTS_SECRET to the one that Functions were deployed with.';
    insist(secret, secretAdvice);

    // The function checks the login before it finds that this is neither a text nor a report.
    const { status } = await knock(url, {
      headers: { authorization: gatewayAuthorization(secret) },
    });
    insist(status !== 403, secretAdvice);
    insist(status === 400, `${smsEventsCheck.advice} (${status})`);
    return 'It accepts the secret.';
  },
};

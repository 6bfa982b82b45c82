// ─── Check: Kannel ───────────────────────────────────────────────────────────

import { settings } from '../../src/core/settings';
import { insist, knock, pathAt, type Check } from './probe';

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

// ─── Check: the SMTP server ──────────────────────────────────────────────────

import { openTransport } from '../../src/core/mail';
import type { Check } from './probe';

export const mailCheck: Check = {
  service: 'Mail',
  advice: 'Check the host, port and login in SMTP_URL. With smtp://, it must offer STARTTLS.',
  async run() {
    const transport = await openTransport();
    await transport.verify().finally(() => transport.close());
    return 'It accepts the connection, and any login in SMTP_URL.';
  },
};

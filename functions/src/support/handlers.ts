// ─── Handlers: the support desk ──────────────────────────────────────────────

import { DIAGNOSTIC_NAMES, type supportOperations } from '#domain/api/support';
import { COMPANIES } from '#domain/model/company';
import { requireRow } from '../core/database';
import type { Handlers } from '../core/handlers';
import { sendMail } from '../core/mail';
import { settings } from '../core/settings';

export const supportHandlers: Handlers<typeof supportOperations> = {
  async sendSupportRequest({ subject, details, diagnostics }, caller) {
    const company = await requireRow('company', COMPANIES, caller.companyId);
    await sendMail({
      to: company.supportDesk.email ?? settings().OPERATOR_EMAIL,
      replyTo: caller.email,
      subject: `Dialfinch support: ${subject}`,
      text: [
        details,
        '',
        `From: ${caller.displayName} (${caller.email}), ${company.name}`,
        ...DIAGNOSTIC_NAMES.map(([key, name]) => `${name}: ${diagnostics[key]}`),
      ].join('\n'),
    });
  },
};

// ─── Handlers: the support desk ──────────────────────────────────────────────

import { millisecondsInHour } from 'date-fns/constants';

import { DIAGNOSTIC_NAMES, type supportOperations } from '#domain/api/support';
import { COMPANIES } from '#domain/model/company';
import { Refusal } from '#domain/refusal';
import { requireRow } from '../core/database';
import type { Handlers } from '../core/handlers';
import { sendMail } from '../core/mail';
import { takeAttempt } from '../core/rateLimit';
import { settings } from '../core/settings';

export const supportHandlers: Handlers<typeof supportOperations> = {
  async sendSupportRequest({ subject, details, diagnostics }, caller) {
    const limit = { key: `support:${caller.id}`, attempts: 10, windowMs: millisecondsInHour };
    if (!(await takeAttempt(limit))) {
      throw new Refusal(
        'resource-exhausted',
        'You’ve sent ten requests this hour. Try again later.',
      );
    }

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

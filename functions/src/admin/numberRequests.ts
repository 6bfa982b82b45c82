// ─── Admin: asking the operator for a number ─────────────────────────────────

import { randomUUID } from 'node:crypto';

import { NUMBER_TYPE_NAMES } from '#domain/admin/routeText';
import type { NumberRequestInput } from '#domain/api/admin/numbers';
import { NUMBER_REQUESTS, type NumberRequest } from '#domain/model/numberRequest';
import type { User } from '#domain/model/user';
import { refTo } from '../core/database';
import { sendMail } from '../core/mail';
import { settings } from '../core/settings';
import { makeChange } from './changeLog';
import { companyOf } from './lookups';

export async function requestNumber(
  { type, note }: NumberRequestInput,
  admin: User,
): Promise<void> {
  const company = await companyOf(admin);
  const wanted = `a ${NUMBER_TYPE_NAMES[type].toLowerCase()} number`;
  const request: NumberRequest = {
    id: randomUUID(),
    companyId: company.id,
    companyName: company.name,
    country: company.country,
    type,
    note,
    requesterEmail: admin.email,
    requestedAt: Date.now(),
  };

  // The mail goes first, since a request that the operator never heard of was not made.
  await sendMail({
    to: settings().OPERATOR_EMAIL,
    replyTo: admin.email,
    subject: `${company.name} asks for ${wanted}`,
    text: [
      `${admin.displayName} of ${company.name} (${company.id}) asks for ${wanted} in ${company.country}.`,
      `Their note: ${note || 'none'}`,
      `Stock one with “npm run operator -- add-numbers ${type} NUMBER”, then reply to let them know.`,
    ].join('\n\n'),
  });
  await makeChange(admin, 'number', async ({ transaction }) => {
    transaction.set(refTo(NUMBER_REQUESTS, request.id), request);
    return { summary: `Asked the phone service for ${wanted}` };
  });
}

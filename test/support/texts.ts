// ─── Test support: a company that texts ──────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { textsOf, type TextStatus } from '#domain/model/text';
import { textsWith } from '#domain/queries/texts';
import { refreshTextLines } from '#functions/src/texts/lines';
import { performAs } from './api';
import { addQueue } from './callHandling';
import { addCompany, addEmployee, someMobile } from './company';
import { eventually } from './eventually';
import { findRow, findRows, requireRow } from './server';

/** Amara and Tom answer the Sales number. Priya is an admin, and does not. */
export async function addTextingOffice() {
  const company = await addCompany({ texting: true });
  const [amara, tom, priya] = await Promise.all([
    addEmployee(company, '101', { displayName: 'Amara Okafor' }),
    addEmployee(company, '102', { displayName: 'Tom Reed' }),
    addEmployee(company, '103', { displayName: 'Priya Nair', role: 'admin' }),
  ]);
  const queue = await addQueue(company, {
    memberExtensionIds: [amara.extensionId, tom.extensionId],
    overflowBoxId: amara.extension.voicemailBoxId,
  });
  const sales = await requireRow('number', PHONE_NUMBERS, queue.e164);
  await refreshTextLines(company.id);

  const mobile = someMobile();
  const ends = { businessE164: sales.e164, outsideNumber: mobile };
  const draft = (body = 'Hello') => ({ ...ends, id: randomUUID(), body });
  const stored = (id: string) => findRow(textsOf(company.id), id);

  return {
    company,
    amara,
    tom,
    priya,
    sales,
    mobile,
    ends,
    draft,
    stored,
    /** Newest first. */
    texts: (outside = mobile) => findRows(textsWith(company.id, [sales.e164], [outside]), 20),
    async send(body?: string) {
      const input = draft(body);
      await performAs(tom, 'sendText', input);
      return input.id;
    },
    untilStatus: (id: string, status: TextStatus) =>
      eventually(async () => (await stored(id))?.status === status),
  };
}

// ─── Fax: what the cover page says ───────────────────────────────────────────

import type { Company } from '#domain/model/company';
import { displayNumber } from '#domain/phoneDisplay';
import type { Cover } from './conversion/coverPage';
import type { SenderNumbers } from './senderNumbers';

interface Sending {
  company: Company;
  senderName: string;
  numbers: SenderNumbers;
  to: string;
  note: string;
}

const NO_HOME_COUNTRY = '';

/** Without a note there is no cover, and the attachments go exactly as they are. */
export function coverFor({ company, senderName, numbers, to, note }: Sending): Cover | null {
  if (!note) return null;

  const date = new Date().toLocaleString('en-GB', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: company.timeZone,
  });
  // The recipient may be abroad, so every number has its country code.
  const numberFact = (label: string, e164: string | undefined): Cover['facts'] =>
    e164 ? [[label, displayNumber(e164, NO_HOME_COUNTRY)]] : [];

  return {
    companyName: company.name,
    note,
    facts: [
      ...numberFact('To', to),
      ['From', senderName],
      ...numberFact('Phone', numbers.phone),
      ...numberFact('Fax', numbers.fax),
      ['Date', date],
    ],
  };
}

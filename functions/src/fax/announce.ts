// ─── Fax: the push for one that arrived or failed ────────────────────────────

import { COMPANIES } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import type { Fax } from '#domain/model/fax';
import { displayNumber } from '#domain/phoneDisplay';
import type { Alert } from '#domain/push';
import { findRow, requireRow } from '../core/database';
import { customerNameOf } from '../customers/names';
import { sendAlert } from '../push/send';

function wordsFor(fax: Fax, name: string | null, country: string): Omit<Alert, 'target'> {
  const number = fax.remoteE164 ? displayNumber(fax.remoteE164, country) : 'a withheld number';
  const party = name ?? number;
  const body = fax.error ?? `${fax.pages} ${fax.pages === 1 ? 'page' : 'pages'}`;

  if (fax.direction === 'out') return { title: `Fax to ${party} failed`, body };
  if (fax.forwardedBy) return { title: `Fax forwarded by ${fax.forwardedBy}`, body };
  return { title: `Fax from ${party}`, body };
}

export async function announceFax(fax: Fax): Promise<void> {
  const [{ country }, extension, name] = await Promise.all([
    requireRow('company', COMPANIES, fax.companyId),
    findRow(extensionsOf(fax.companyId), fax.extensionId),
    customerNameOf(fax.companyId, fax.remoteE164),
  ]);
  if (!extension?.userId) return;

  const alert: Alert = { ...wordsFor(fax, name, country), target: { opens: 'fax', faxId: fax.id } };
  await sendAlert([extension.userId], 'fax', alert, `fax/${fax.attemptId ?? fax.id}`);
}

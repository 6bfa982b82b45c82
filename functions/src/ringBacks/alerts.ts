// ─── Ringing back: telling an assignee, and admins once a deadline passes ────

import { COMPANIES } from '#domain/model/company';
import type { RingBack } from '#domain/model/ringBack';
import { displayNumber } from '#domain/phoneDisplay';
import type { Alert } from '#domain/push';
import { ringBacksToAlertBy } from '#domain/queries/ringBacks';
import { adminIdsOf } from '../admin/lookups';
import { requireRow } from '../core/database';
import { forEachCompanyIn } from '../core/pages';
import { customerNameOf } from '../customers/names';
import { sendAlert } from '../push/send';
import { reviseRingBack } from './revise';

export async function alertAbout(
  { id, companyId, misses: [latest] }: RingBack,
  title: string,
): Promise<Alert> {
  const [{ country }, customer] = await Promise.all([
    requireRow('company', COMPANIES, companyId),
    customerNameOf(companyId, id),
  ]);
  const caller = customer ?? latest?.callerName ?? displayNumber(id, country);
  const body = latest?.lineName ? `${caller} rang ${latest.lineName}` : caller;
  return { title, body, target: { opens: 'ringBack', number: id } };
}

/** Callers who fall due together, as after a weekend, make one alert. */
async function alertAdmins([first, ...others]: [RingBack, ...RingBack[]]): Promise<void> {
  const { id, companyId, waitingSince } = first;
  const who = others.length > 0 ? `${others.length + 1} callers have` : 'A caller has';
  const [alert, adminIds] = await Promise.all([
    alertAbout(first, `${who} not been rung back in time`),
    adminIdsOf(companyId),
  ]);
  await sendAlert(
    adminIds,
    'duty',
    alert,
    `overdue/${companyId}/${id}/${waitingSince}/${others.length}`,
  );

  for (const alerted of [first, ...others]) {
    await reviseRingBack(companyId, alerted.id, ({ entry }) =>
      entry?.waitingSince === alerted.waitingSince
        ? { entry: { ...entry, adminsAlerted: true } }
        : {},
    );
  }
}

export function alertAdminsOfOverdue(now: number): Promise<void> {
  return forEachCompanyIn(
    'Alerting admins of overdue callers',
    ringBacksToAlertBy(now),
    (_companyId, entries) => alertAdmins(entries),
  );
}

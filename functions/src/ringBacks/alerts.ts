// ─── Ringing back: telling an assignee, and admins once a deadline passes ────

import { COMPANIES } from '#domain/model/company';
import type { RingBack } from '#domain/model/ringBack';
import { displayNumber } from '#domain/phoneDisplay';
import type { Alert } from '#domain/push';
import { signedUpAdmins } from '#domain/queries/admin';
import { ringBacksToAlertBy } from '#domain/queries/ringBacks';
import { findRows, requireRow, rowOf } from '../core/database';
import { logFailure } from '../core/log';
import { pagesOf } from '../core/pages';
import { customerNameOf } from '../customers/names';
import { sendAlert } from '../push/send';
import { reviseRingBack } from './revise';

const ADMINS_ALERTED = 50;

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
async function alertAdmins([first, ...others]: RingBack[]): Promise<void> {
  if (!first) return;
  const { id, companyId, waitingSince } = first;
  const who = others.length > 0 ? `${others.length + 1} callers have` : 'A caller has';
  const [alert, admins] = await Promise.all([
    alertAbout(first, `${who} not been rung back in time`),
    findRows(signedUpAdmins(companyId), ADMINS_ALERTED),
  ]);
  const adminIds = admins.map((admin) => admin.id);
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

export async function alertAdminsOfOverdue(now: number): Promise<void> {
  for await (const page of pagesOf(ringBacksToAlertBy(now))) {
    const entries = page.map((snapshot) => rowOf<RingBack>(snapshot));
    for (const companyId of new Set(entries.map((entry) => entry.companyId))) {
      await alertAdmins(entries.filter((entry) => entry.companyId === companyId)).catch(
        (error: unknown) =>
          logFailure('Alerting admins of overdue callers failed', error, { companyId }),
      );
    }
  }
}

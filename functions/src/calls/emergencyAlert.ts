// ─── Calls: telling a company's admins of an emergency call ──────────────────

import { millisecondsInDay } from 'date-fns/constants';

import { COMPANIES, type Company } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { SIP_ACCOUNT_ID, SIP_ACCOUNTS } from '#domain/model/sipAccount';
import { USERS, type User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import type { Alert } from '#domain/push';
import { signedUpAdmins } from '#domain/queries/admin';
import type { EmergencyNotification } from '#domain/switchContract/events';
import { findRow, findRows } from '../core/database';
import { sendMail } from '../core/mail';
import { forgetAttempts, takeAttempt } from '../core/rateLimit';
import { deliverOnce } from '../push/deliveries';
import { findCall } from './store/storedCalls';

const ADMINS_ALERTED = 50;
const MAIL_RETRY_MS = millisecondsInDay;

/** An outside leg has no account: then it is the user who put it through. */
async function findCaller({ account, callId }: EmergencyNotification): Promise<User | undefined> {
  const source = SIP_ACCOUNT_ID.test(account)
    ? await findRow(SIP_ACCOUNTS, account)
    : (await findCall(callId))?.participants.findLast(({ userId }) => userId);
  return source?.userId ? findRow(USERS, source.userId) : undefined;
}

async function describe(
  report: EmergencyNotification,
  caller: User,
  company: Company,
): Promise<Alert> {
  const { id, country, timeZone, emergency } = company;
  const extension = caller.extensionId && (await findRow(extensionsOf(id), caller.extensionId));
  const who = caller.displayName + (extension ? ` (Ext. ${extension.number})` : '');
  const when = new Date(report.at).toLocaleString('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const place =
    emergency?.e164 === report.from
      ? `registered at ${emergency.address}`
      : 'which has no address registered for your company';
  return {
    title: `Emergency call to ${report.to}`,
    body: `${who} called on ${when}. They were shown as ${displayNumber(report.from, country)}, ${place}.`,
    target: { opens: 'directChat', userId: caller.id },
  };
}

async function mailOnce(
  admin: User,
  alert: Alert,
  { legId, at }: EmergencyNotification,
): Promise<void> {
  const key = `emergencyMail:${legId}:${admin.id}`;
  if (!(await takeAttempt({ key, attempts: 1, windowMs: 2 * MAIL_RETRY_MS }))) return;
  try {
    await sendMail({ to: admin.email, subject: alert.title, text: alert.body });
  } catch (error) {
    await forgetAttempts(key);
    if (Date.now() - at < MAIL_RETRY_MS) throw error;
  }
}

/** No admin can mute it. If it throws, the switch repeats the report, and nobody is told twice. */
export async function alertAdminsOfEmergency(report: EmergencyNotification): Promise<void> {
  const caller = await findCaller(report);
  const company = caller && (await findRow(COMPANIES, caller.companyId));
  if (!caller || !company) return;

  const [alert, admins] = await Promise.all([
    describe(report, caller, company),
    findRows(signedUpAdmins(company.id), ADMINS_ALERTED),
  ]);
  const others = admins.filter(({ id }) => id !== caller.id);
  const sendings = [
    ...others.map(({ id }) => deliverOnce(id, alert, `emergency/${report.legId}`)),
    ...admins.map((admin) => mailOnce(admin, alert, report)),
  ];
  // One failure must not end the request while the rest are still on their way.
  await Promise.allSettled(sendings);
  await Promise.all(sendings);
}

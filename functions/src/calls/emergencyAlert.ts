// ─── Calls: telling a company's admins of an emergency call ──────────────────

import { millisecondsInDay } from 'date-fns/constants';

import { COMPANIES } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { SIP_ACCOUNT_ID, SIP_ACCOUNTS } from '#domain/model/sipAccount';
import { USERS, type User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import type { Alert } from '#domain/push';
import type { EmergencyNotification } from '#domain/switchContract/events';
import { adminIdsOf } from '../admin/lookups';
import { findRow, requireRow } from '../core/database';
import { sendMail } from '../core/mail';
import { startJobOnce } from '../jobs/addJob';
import type { JobKind } from '../jobs/jobKind';
import { sendAlert } from '../push/send';
import { findCall } from './store/storedCalls';

interface EmergencyMail {
  report: EmergencyNotification;
  callerId: string;
  adminId: string;
}

/** An outside leg has no account: then it is the user who put it through. */
async function findCaller({ account, callId }: EmergencyNotification): Promise<User | undefined> {
  const source = SIP_ACCOUNT_ID.test(account)
    ? await findRow(SIP_ACCOUNTS, account)
    : (await findCall(callId))?.participants.findLast(({ userId }) => userId);
  return source?.userId ? findRow(USERS, source.userId) : undefined;
}

async function describe(report: EmergencyNotification, caller: User): Promise<Alert> {
  const company = await requireRow('company', COMPANIES, caller.companyId);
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

async function mailAdmin({ report, callerId, adminId }: EmergencyMail): Promise<void> {
  const [caller, admin] = await Promise.all([findRow(USERS, callerId), findRow(USERS, adminId)]);
  if (!caller || !admin) return;

  const { title, body } = await describe(report, caller);
  await sendMail({ to: admin.email, subject: title, text: body });
}

export const MAIL_EMERGENCY: JobKind<EmergencyMail> = {
  name: 'mailEmergency',
  run: mailAdmin,
  giveUpAfterMs: millisecondsInDay,
};

/** No admin can mute it. If it throws, the switch repeats the report, and nobody is told twice. */
export async function alertAdminsOfEmergency(report: EmergencyNotification): Promise<void> {
  const caller = await findCaller(report);
  if (!caller) return;

  const [alert, adminIds] = await Promise.all([
    describe(report, caller),
    adminIdsOf(caller.companyId),
  ]);
  const { id: callerId } = caller;
  const otherIds = adminIds.filter((id) => id !== callerId);
  await Promise.all([
    sendAlert(otherIds, null, alert, `emergency/${report.legId}`),
    ...adminIds.map((adminId) =>
      startJobOnce(MAIL_EMERGENCY, { report, callerId, adminId }, `${report.legId}/${adminId}`),
    ),
  ]);
}

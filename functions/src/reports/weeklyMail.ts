// ─── Reports: last week’s figures, by e-mail on Monday ───────────────────────

import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { localTimeOf } from '#domain/localTime';
import { COMPANIES } from '#domain/model/company';
import type { Counts } from '#domain/model/report';
import { USERS, type User } from '#domain/model/user';
import { earliestTalliedCalls, monthsCovering, weeklyReportReaders } from '#domain/queries/reports';
import { COMPANY_FIGURES, type Figure } from '#domain/reports/figures';
import {
  dateText,
  periodAfter,
  periodAround,
  rangeText,
  type Period,
} from '#domain/reports/periods';
import { countsIn } from '#domain/reports/ranges';
import { findRow, findRows, requireRow } from '../core/database';
import { inBatches } from '../core/inBatches';
import { sendMail } from '../core/mail';
import { findAllRows } from '../core/pages';
import { settings } from '../core/settings';
import { startJobOnce } from '../jobs/addJob';
import type { JobKind } from '../jobs/jobKind';

const MONDAY = 1;
const SENT_FROM = '07:00';
const MOST_MONTHS_IN_A_FORTNIGHT = 2;

function valueText({ unit, valueIn }: Figure, counts: Counts): string {
  const value = valueIn(counts);
  if (value === null) return 'none';
  return unit === 'calls' ? `${value}` : formatDistanceStrict(0, value * millisecondsInSecond);
}

function figureText(figure: Figure, counts: Counts, before: Counts | undefined): string {
  const remarks = [
    figure.remarkOn?.(counts),
    before && `week before: ${valueText(figure, before)}`,
  ];
  const aside = remarks.filter(Boolean).join('; ');
  return `${figure.name}: ${valueText(figure, counts)}${aside && ` (${aside})`}\n${figure.definition}`;
}

async function paragraphsFor(companyId: string, week: Period): Promise<string[]> {
  const weekBefore = periodAfter(week, -1);
  const [months, [first]] = await Promise.all([
    findRows(monthsCovering(companyId, weekBefore.from, week.to), MOST_MONTHS_IN_A_FORTNIGHT),
    findRows(earliestTalliedCalls(companyId), 1),
  ]);
  if (!first || first.date > week.to) return ['No calls had been counted by then.'];

  const counts = countsIn(months, week);
  const before = first.date <= weekBefore.from ? countsIn(months, weekBefore) : undefined;
  return [
    ...(before ? [] : [`Calls are counted from ${dateText(first.date)}.`]),
    ...COMPANY_FIGURES.map((figure) => figureText(figure, counts, before)),
  ];
}

export const MAIL_WEEKLY_REPORT: JobKind<{ userId: string; week: Period }> = {
  name: 'mailWeeklyReport',
  giveUpAfterMs: millisecondsInDay,

  async run({ userId, week }) {
    const user = await findRow(USERS, userId);
    if (user?.role !== 'admin' || !user.getsWeeklyReport) return;

    const company = await requireRow('company', COMPANIES, user.companyId);
    const link = new URL(`/admin/reports?period=${week.key}`, settings().APP_URL);
    await sendMail({
      to: user.email,
      subject: `Last week’s calls at ${company.name}`,
      text: [
        `${company.name}, ${rangeText(week)}`,
        ...(await paragraphsFor(company.id, week)),
        `See the calls behind each figure, or turn this e-mail off:\n${link}`,
      ].join('\n\n'),
    });
  },
};

/** Any run on the company's Monday may start a reader's mail, and only the first one does. */
async function startIfDue({ id: userId, companyId }: User, now: number): Promise<void> {
  const { timeZone } = await requireRow('company', COMPANIES, companyId);
  const { date, day, time } = localTimeOf(now, timeZone);
  if (day !== MONDAY || time < SENT_FROM) return;

  const week = periodAfter(periodAround(date, 'week'), -1);
  await startJobOnce(MAIL_WEEKLY_REPORT, { userId, week }, `${userId}/${week.key}`);
}

export async function startWeeklyReports(now: number): Promise<void> {
  await inBatches(
    'Starting a weekly report',
    await findAllRows(weeklyReportReaders()),
    (reader) => startIfDue(reader, now),
    ({ id }) => ({ userId: id }),
  );
}

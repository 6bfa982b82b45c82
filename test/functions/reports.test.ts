// ─── Functions test: counting calls, usage and the Monday e-mail ─────────────

import { localTimeOf } from '#domain/localTime';
import { companyScope, mediaKey, MEGABYTE, SERVER } from '#domain/mediaKeys';
import { callRecordsOf } from '#domain/model/callRecord';
import { COMPANIES, type Company } from '#domain/model/company';
import { monthTotalsOf } from '#domain/model/report';
import { textsOf } from '#domain/model/text';
import { USERS } from '#domain/model/user';
import { SCRIPTED_DATE } from '#domain/reports/__tests__/scriptedDay';
import { monthOf } from '#domain/reports/periods';
import { putObject, removeObject } from '#functions/src/media/objectStore';
import { measureStorageOf } from '#functions/src/reports/storage';
import { tallyNewRecords } from '#functions/src/reports/tally';
import { startWeeklyReports } from '#functions/src/reports/weeklyMail';
import { addOffice, runOperator } from '../support/admin';
import { putRows } from '../support/bulkRows';
import { mailsTo } from '../support/mail';
import { addScriptedDay, tallyCalls } from '../support/reports';
import { findRow, refTo } from '../support/server';

const daysOf = async ({ id }: Company) => (await findRow(monthTotalsOf(id), '2026-01'))!.days;

test('each version of a record counts once, however many passes run together', async () => {
  const { company } = await addOffice();
  const { markRungBack } = await addScriptedDay(company);

  await Promise.all([tallyNewRecords(), tallyNewRecords(), tallyCalls()]);
  expect((await daysOf(company))[SCRIPTED_DATE].counts).toMatchObject({ calls: 6, notRungBack: 3 });

  await markRungBack();
  await Promise.all([tallyNewRecords(), tallyNewRecords()]);
  await tallyNewRecords();
  expect((await daysOf(company))[SCRIPTED_DATE].counts).toMatchObject({
    calls: 6,
    missed: 3,
    rungBack: 1,
    notRungBack: 2,
  });
});

test('a new time zone moves no call that was counted, and holds for later ones', async () => {
  const { company } = await addOffice();
  const { records, markRungBack } = await addScriptedDay(company);
  await tallyNewRecords();

  await refTo(COMPANIES, company.id).update({ timeZone: 'Pacific/Auckland' });
  await markRungBack();
  await refTo(callRecordsOf(company.id), 'later').set({ ...records.message, id: 'later' });
  await tallyNewRecords();

  expect(await daysOf(company)).toMatchObject({
    '2026-01-05': { counts: { calls: 6, rungBack: 1 }, callsByTimeZone: { 'Europe/London': 6 } },
    '2026-01-06': { missedByHour: { '04': 1 }, callsByTimeZone: { 'Pacific/Auckland': 1 } },
  });
});

test('the admin and the operator see the same usage', async () => {
  const { company, act } = await addOffice();
  const { records } = await addScriptedDay(company);
  const events = [{ type: 'faxed', pages: 3, at: records.leftMenu.endedAt } as const];
  await refTo(callRecordsOf(company.id), 'fax').set({
    ...records.leftMenu,
    id: 'fax',
    kind: 'fax',
    events,
  });
  await tallyNewRecords();

  const texts = [
    ['out', 'delivered', '2026-01-31T23:59Z'],
    ['out', 'failed', '2026-01-05T12:00Z'],
    ['out', 'sent', '2025-12-31T23:59Z'],
    ['in', 'delivered', '2026-01-01T00:00Z'],
  ].map(([direction, status, at], id) => ({
    id: `${id}`,
    direction,
    status,
    at: Date.parse(at),
    parts: id + 2,
  }));
  await putRows(textsOf(company.id), texts);

  const usage = await act('readUsage', { month: '2026-01' });
  expect(usage).toEqual([
    { name: 'Incoming', amount: 3, unit: 'minutes' },
    { name: 'To United Kingdom, landline', amount: 2, unit: 'minutes' },
    { name: 'Faxes received', amount: 3, unit: 'pages' },
    { name: 'Texts sent', amount: 2, unit: 'texts' },
    { name: 'Texts received', amount: 5, unit: 'texts' },
  ]);
  expect(await act('readUsage', { month: '2026-02' })).toEqual([]);
  await expect(act('readUsage', { month: '2026-13' })).rejects.toThrow('Give a month');

  const { output } = await runOperator('usage', '2026-01', company.id);
  const [, ...printed] = output.split('\n').map((line) => line.split(/ {2,}/).slice(2));
  expect(printed).toEqual(usage.map(({ name, amount, unit }) => [name, `${amount}`, unit]));
});

test('storage is the most that the company’s own files came to in the month', async () => {
  const { company, act } = await addOffice();
  const keyOf = (companyId: string, name: string) =>
    mediaKey(companyScope(companyId), SERVER, name);
  const keys = Array.from({ length: 24 }, (_, index) => keyOf(company.id, `file-${index}`));
  for (const key of [...keys, keyOf(`${company.id}-neighbour`, 'file')]) {
    await putObject(key, new Uint8Array(MEGABYTE / 8), 'audio/wav');
  }

  await measureStorageOf(company);
  await Promise.all(keys.slice(1).map(removeObject));
  await measureStorageOf(company);

  const month = monthOf(localTimeOf(Date.now(), company.timeZone).date);
  expect(await act('readUsage', { month })).toEqual([
    { name: 'Stored files', amount: 3, unit: 'MB' },
  ]);
});

test('an admin who asked gets one e-mail on the company’s Monday, while they are an admin', async () => {
  const { company, admin, act } = await addOffice();
  await (await addScriptedDay(company)).markRungBack();
  await tallyNewRecords();
  await act('setWeeklyReport', { isWanted: true });

  await startWeeklyReports(Date.parse('2026-01-11T09:00Z'));
  await startWeeklyReports(Date.parse('2026-01-12T06:30Z'));
  expect(mailsTo(admin.email)).toEqual([]);

  await startWeeklyReports(Date.parse('2026-01-12T07:30Z'));
  await startWeeklyReports(Date.parse('2026-01-12T08:30Z'));
  await refTo(USERS, admin.id).update({ role: 'employee' });
  await startWeeklyReports(Date.parse('2026-01-19T07:30Z'));

  const [{ text }, ...others] = mailsTo(admin.email);
  expect(others).toEqual([]);
  expect(text).toContain('5 Jan – 11 Jan 2026');
  expect(text).toContain('Answered: 2 (40% of calls in)');
  expect(text).toContain('Time to ring back: 30 minutes');
  expect(text).toContain('/admin/reports?period=week_2026-01-05');
});

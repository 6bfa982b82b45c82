// ─── Seed: five weeks of calls, for the reports ──────────────────────────────

import { subDays } from 'date-fns/subDays';

import { named } from '#domain/callFlow/flow/events';
import { localTimeOf } from '#domain/localTime';
import { receptionistsOf } from '#domain/model/callHandling';
import { callRecordsOf } from '#domain/model/callRecord';
import { queuesByName } from '#domain/queries/admin';
import { database, findRows, refTo } from '#functions/src/core/database';
import { measureStorageOf } from '#functions/src/reports/storage';
import { tallyNewRecords } from '#functions/src/reports/tally';
import { COMPANY_NUMBERS } from '../../testNumbers';
import type { Sample } from '../company';
import { madeUpCall, type Switchboard } from '../madeUpCalls';

const DAYS = 35;
/** From Monday. */
const CALLS_A_DAY = [19, 15, 13, 14, 11, 4, 0];

async function switchboardOf({ company, people }: Sample): Promise<Switchboard> {
  const [menu] = await findRows({ from: receptionistsOf(company.id) }, 1);
  if (!menu) throw new Error('The sample company has no receptionist yet.');
  return {
    timeZone: company.timeZone,
    businessE164: COMPANY_NUMBERS.main.e164,
    menu: named(menu),
    queues: (await findRows(queuesByName(company.id), 1)).map(named),
    agents: [people.amara, people.tom, people.priya].map(({ extension }) => named(extension)),
    people: Object.values(people).map(({ extension: { id, name, number } }) => ({
      id,
      name,
      number,
    })),
  };
}

/** Runs after the other areas, whose lines it uses and whose files it measures. */
export async function seed(sample: Sample): Promise<void> {
  const board = await switchboardOf(sample);
  const now = Date.now();
  const records = Array.from({ length: DAYS }, (_, daysAgo) => {
    const { date, day } = localTimeOf(subDays(now, daysAgo), board.timeZone);
    return Array.from({ length: CALLS_A_DAY[day - 1] ?? 0 }, () => madeUpCall(board, date));
  }).flat(2);

  const batch = database.batch();
  for (const record of records.filter(({ endedAt }) => endedAt < now)) {
    const returned = record.returned && record.returned.at < now ? record.returned : null;
    batch.set(refTo(callRecordsOf(sample.company.id), record.id), { ...record, returned });
  }
  await batch.commit();
  await Promise.all([tallyNewRecords(), measureStorageOf(sample.company)]);
}

// ─── Migrations: bringing each company to the current format ─────────────────

import { millisecondsInHour } from 'date-fns/constants';

import type { Collection } from '#domain/collection';
import { COMPANIES, type Company } from '#domain/model/company';
import { CURRENT_FORMAT, formatOf, FORMATS } from '#domain/storedFormat';
import { findRow, refTo, rowOf } from '../core/database';
import { logFailure } from '../core/log';
import { pagesOf } from '../core/pages';
import { carryOverSharedWork } from './jobs';
import { STEPS } from './steps';

interface Progress {
  /** The format that every company is known to be in. */
  finished: number;
  /** The format being migrated to, and since when. */
  target: number;
  startedAt: number;
  /** When to go through the companies next. */
  dueAt: number;
}

/** Server only. */
export const MIGRATIONS: Collection<Progress> = { path: 'migrations' };
export const PROGRESS_ID = 'progress';

/** Functions are deployed one by one, so the old ones may store old rows for this long. */
const DEPLOYMENT_MS = millisecondsInHour;

/** Runs each step after `from`, in order. */
export async function migrateCompany(
  company: Company,
  from: number = formatOf(company),
): Promise<void> {
  const names = (Object.keys(STEPS) as (keyof typeof STEPS)[])
    .filter((name) => FORMATS[name] > from)
    .sort((a, b) => FORMATS[a] - FORMATS[b]);
  if (names.length === 0) return;

  const stored = refTo(COMPANIES, company.id);
  const migratedAt = Date.now();
  for (const name of names) {
    await STEPS[name](company.id);
    if (FORMATS[name] > formatOf(company)) await stored.update({ formatVersion: FORMATS[name] });
  }
  await stored.update({ migratedAt });
}

/** One company's failure does not hold up the others. Returns whether all went well. */
async function migrateEach(fromOf: (company: Company) => number): Promise<boolean> {
  let succeeded = true;
  for await (const page of pagesOf({ from: COMPANIES })) {
    for (const company of page.map((document) => rowOf<Company>(document))) {
      try {
        await migrateCompany(company, fromOf(company));
      } catch (error) {
        logFailure('Migrating a company failed', error, { companyId: company.id });
        succeeded = false;
      }
    }
  }
  return succeeded;
}

/** Migrates at once, and again when the deployment is over. A run that is cut short is resumed. */
export async function migrateEveryCompany(now: number): Promise<void> {
  const stored = await findRow(MIGRATIONS, PROGRESS_ID);
  const finished = stored?.finished ?? FORMATS.firstRelease;
  const { startedAt, dueAt } =
    stored?.target === CURRENT_FORMAT ? stored : { startedAt: now, dueAt: now };
  if (finished >= CURRENT_FORMAT || now < dueAt) return;

  if (finished < FORMATS.jobs) await carryOverSharedWork();

  const deployedAt = startedAt + DEPLOYMENT_MS;
  const isLastPass = now >= deployedAt;
  const succeeded = await migrateEach((company) => {
    const wasMigratedEarly = company.migratedAt !== undefined && company.migratedAt < deployedAt;
    return isLastPass && wasMigratedEarly ? finished : formatOf(company);
  });
  await refTo(MIGRATIONS, PROGRESS_ID).set({
    finished: succeeded && isLastPass ? CURRENT_FORMAT : finished,
    target: CURRENT_FORMAT,
    startedAt,
    dueAt: succeeded ? deployedAt : now,
  });
}

// ─── Migrations: bringing each company to the current format ─────────────────

import { millisecondsInHour } from 'date-fns/constants';

import type { Collection } from '#domain/collection';
import { COMPANIES, type Company } from '#domain/model/company';
import { CURRENT_FORMAT, formatOf, FORMATS } from '#domain/storedFormat';
import { resume } from '../core/bookmarks';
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

/** One run of the schedule. */
interface Run {
  at: number;
  /** The last pass keeps bookmarks of its own, since it must see every row again. */
  pass: 'first' | 'last';
}

type StepName = keyof typeof STEPS;

function stepsAfter(format: number): StepName[] {
  return (Object.keys(STEPS) as StepName[])
    .filter((name) => FORMATS[name] > format)
    .sort((a, b) => FORMATS[a] - FORMATS[b]);
}

function taskOf({ pass }: Run): string {
  return `format${CURRENT_FORMAT}-${pass}`;
}

/** Runs each step after `from`, in order. */
export async function migrateCompany(
  company: Company,
  from: number = formatOf(company),
  run: Run = { at: Date.now(), pass: 'first' },
): Promise<void> {
  if (from >= CURRENT_FORMAT) return;

  const stored = refTo(COMPANIES, company.id);
  const task = `${taskOf(run)}-${company.id}`;
  const steps = resume(
    task,
    (reached) => stepsAfter(Number(reached ?? from)),
    (name) => String(FORMATS[name]),
  );
  for await (const name of steps) {
    await STEPS[name](company.id, `${task}-${name}`);
    const formatVersion = Math.max(FORMATS[name], formatOf(company));
    const isLastStep = FORMATS[name] === CURRENT_FORMAT;
    await stored.update({ formatVersion, ...(isLastStep && { migratedAt: run.at }) });
  }
}

/** Logs a failure, so that it holds up no other work. */
async function succeeds(work: Promise<void>, ids?: Record<string, string>): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    logFailure('Migrating failed', error, ids);
    return false;
  }
}

/** Migrates at once, and again when the deployment is over. A run that is cut short is resumed. */
export async function migrateEveryCompany(now: number): Promise<void> {
  const stored = await findRow(MIGRATIONS, PROGRESS_ID);
  const finished = stored?.finished ?? FORMATS.firstRelease;
  const { startedAt, dueAt } =
    stored?.target === CURRENT_FORMAT ? stored : { startedAt: now, dueAt: now };
  if (finished >= CURRENT_FORMAT || now < dueAt) return;

  const progress = refTo(MIGRATIONS, PROGRESS_ID);
  await progress.set({ finished, target: CURRENT_FORMAT, startedAt, dueAt });

  const deployedAt = startedAt + DEPLOYMENT_MS;
  const run: Run = { at: now, pass: now < deployedAt ? 'first' : 'last' };
  const mayHoldOldRows = (company: Company): boolean =>
    formatOf(company) < CURRENT_FORMAT || (company.migratedAt ?? deployedAt) < deployedAt;

  let allSucceeded = finished >= FORMATS.jobs || (await succeeds(carryOverSharedWork()));
  for await (const page of pagesOf({ from: COMPANIES })) {
    for (const company of page.map(rowOf<Company>)) {
      const startsOver = run.pass === 'last' && mayHoldOldRows(company);
      const from = startsOver ? Math.min(finished, formatOf(company)) : formatOf(company);
      const migrating = migrateCompany(company, from, run);
      if (!(await succeeds(migrating, { companyId: company.id }))) allSucceeded = false;
    }
  }
  if (!allSucceeded) return;
  await progress.update(run.pass === 'last' ? { finished: CURRENT_FORMAT } : { dueAt: deployedAt });
}

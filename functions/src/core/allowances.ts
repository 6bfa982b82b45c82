// ─── Core: keeping a company under its ceilings ──────────────────────────────

import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import { ceilingOf, overCeiling, type CeilingName } from '#domain/ceilings';
import type { Query } from '#domain/collection';
import { localTimeOf } from '#domain/localTime';
import type { Company } from '#domain/model/company';
import { windowEnd } from '#domain/model/rateWindow';
import { Refusal } from '#domain/refusal';
import { database, toFirestoreQuery } from './database';
import { rateWindowFor } from './rateLimit';

/** What a piece of work takes from one of the day's allowances. */
export interface Cost {
  ceiling: CeilingName;
  /** Whose allowance it is: a user's id, a meeting's, an address. Left out, the whole company's. */
  per?: string;
  /** Left out, 1. */
  amount?: number;
  /** For work that costs as much when its input turns out to be bad. */
  countsBadInput?: boolean;
}

type Charge = Cost & { counter: DocumentReference };

/** Increments take no lock, so uploads that start together do not queue behind each other. */
async function adjust(charges: Charge[], sign: 1 | -1): Promise<void> {
  const batch = database.batch();
  const end = windowEnd(Date.now() + 2 * millisecondsInDay);
  for (const { counter, amount = 1 } of charges) {
    batch.set(counter, { used: FieldValue.increment(sign * amount), ...end }, { merge: true });
  }
  await batch.commit();
}

async function requireUnderCeilings(company: Company, charges: Charge[]): Promise<void> {
  const totals = await database.getAll(...charges.map(({ counter }) => counter));
  const exceeded = charges.find(
    ({ ceiling }, index) => totals[index]?.get('used') > ceilingOf(company, ceiling),
  );
  if (exceeded) throw overCeiling(company, exceeded.ceiling);
}

/**
 * Does `work` if its costs fit into what is left of the company's day. They are given back if it
 * throws, or if `hasFailed` says so of its result.
 */
export async function withinAllowances<Result>(
  company: Company,
  costs: Cost[],
  work: () => Promise<Result>,
  hasFailed?: (result: Result) => boolean,
): Promise<Result> {
  const { date } = localTimeOf(Date.now(), company.timeZone);
  const charges = costs
    .filter(({ amount }) => amount !== 0)
    .map((cost) => {
      const key = [cost.ceiling, company.id, cost.per, date].join(':');
      return { ...cost, counter: rateWindowFor(key) };
    });
  if (charges.length === 0) return work();

  // Counting comes before looking, so that requests arriving together cannot all slip under.
  await adjust(charges, 1);
  try {
    await requireUnderCeilings(company, charges);
    const result = await work();
    if (hasFailed?.(result)) await adjust(charges, -1);
    return result;
  } catch (error) {
    const isBadInput = error instanceof Refusal && error.code === 'invalid-argument';
    const refunds = charges.filter(({ countsBadInput }) => !(countsBadInput && isBadInput));
    await adjust(refunds, -1);
    throw error;
  }
}

/** For a ceiling on what a company holds at one time: refuses unless `held` has room for more. */
export async function requireRoom<Row>(
  company: Company,
  ceiling: CeilingName,
  held: Query<Row>,
  transaction: Transaction,
  added: number = 1,
): Promise<void> {
  const { count } = (await transaction.get(toFirestoreQuery(held).count())).data();
  if (count + added > ceilingOf(company, ceiling)) throw overCeiling(company, ceiling);
}

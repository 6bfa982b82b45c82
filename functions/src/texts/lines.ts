// ─── Texts: which numbers can text, and who answers each ─────────────────────

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { millisecondsInWeek } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import { answerersOf, type FindRow } from '#domain/answerers';
import { COMPANIES, type Company } from '#domain/model/company';
import {
  destinationOf,
  leadsToPeople,
  PHONE_NUMBERS,
  type PhoneNumber,
} from '#domain/model/phoneNumber';
import { textLinesOf, type TextLine } from '#domain/model/text';
import type { User } from '#domain/model/user';
import { companyNumbers } from '#domain/queries/admin';
import { allTextLines } from '#domain/queries/texts';
import { Refusal } from '#domain/refusal';
import { database, findRow, findRows, refTo, requireRow } from '../core/database';
import { startJobOnce } from '../jobs/addJob';
import type { JobKind } from '../jobs/jobKind';

const MOST_NUMBERS = 10_000;

/** Undefined for a number that cannot text. */
export async function lineOf(
  company: Company,
  number: PhoneNumber | undefined,
  find: FindRow = findRow,
): Promise<TextLine | undefined> {
  if (!company.texting || number?.companyId !== company.id) return undefined;
  const destination = destinationOf(number);
  if (!destination || !leadsToPeople(number.route)) return undefined;
  return {
    id: number.e164,
    label: number.label,
    isShared: number.route !== 'extension',
    memberExtensionIds: await answerersOf(find, company.id, destination),
  };
}

/** Refuses unless the user answers this number today. Gives their company. */
export async function requireOwnLine(user: User, businessE164: string): Promise<Company> {
  const [company, number] = await Promise.all([
    requireRow('company', COMPANIES, user.companyId),
    findRow(PHONE_NUMBERS, businessE164),
  ]);
  if (!company.texting) {
    throw new Refusal('permission-denied', 'Your plan doesn’t include texts.');
  }
  const line = await lineOf(company, number);
  if (!line?.memberExtensionIds.some((id) => id === user.extensionId)) {
    throw new Refusal('permission-denied', 'Only those who answer that number can use its texts.');
  }
  return company;
}

async function storeLine(transaction: Transaction, companyId: string, e164: string): Promise<void> {
  const find: FindRow = (collection, id) => findRow(collection, id, transaction);
  const company = await requireRow('company', COMPANIES, companyId, transaction);
  const line = await lineOf(company, await find(PHONE_NUMBERS, e164), find);
  const stored = refTo(textLinesOf(companyId), e164);
  if (line) transaction.set(stored, line);
  else transaction.delete(stored);
}

/** The rules cannot follow a menu to its people, so they read each line's stored members. */
export const REFRESH_TEXT_LINES: JobKind<{ companyId: string }> = {
  name: 'refreshTextLines',
  giveUpAfterMs: millisecondsInWeek,
  async run({ companyId }) {
    const [company, numbers, stored] = await Promise.all([
      requireRow('company', COMPANIES, companyId),
      findRows(companyNumbers(companyId), MOST_NUMBERS),
      findRows(allTextLines(companyId), MOST_NUMBERS),
    ]);
    const numbersById = new Map(numbers.map((number) => [number.id, number]));
    const storedById = new Map(stored.map((line) => [line.id, line]));
    const e164s = new Set([...numbersById.keys(), ...storedById.keys()]);
    await Promise.all(
      [...e164s].map(async (e164) => {
        const line = await lineOf(company, numbersById.get(e164));
        // Only a line that has changed takes locks, which calls on its extensions would wait for.
        if (isDeepStrictEqual(line, storedById.get(e164))) return;
        await database.runTransaction((transaction) => storeLine(transaction, companyId, e164));
      }),
    );
  },
};

/** Follows each change to a company's set-up that can alter who answers a number. */
export async function refreshTextLines(companyId: string): Promise<void> {
  const hasEverTexted = (await findRow(COMPANIES, companyId))?.texting !== undefined;
  if (hasEverTexted) await startJobOnce(REFRESH_TEXT_LINES, { companyId }, randomUUID());
}

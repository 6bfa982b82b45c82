// ─── Test support: a fresh company for each test ─────────────────────────────

import './environment';

import { randomInt, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';

import { putCompany, putExtension, putNumber, putUser } from '#dev/seed/builders';
import type { Company } from '#domain/model/company';
import type { Extension } from '#domain/model/extension';
import type { PhoneNumber } from '#domain/model/phoneNumber';
import type { User } from '#domain/model/user';
import { STACK_FOLDER } from './folders';

export type Person = User & { password: string };
export type Employee = Person & { extensionId: string; extension: Extension };

// Ofcom keeps 0xxx 496 0000 to 0999 in each of these areas for fiction.
const BUSINESS_AREAS = [113, 114, 115, 116, 117, 118, 121, 131, 141, 151];
const ALREADY_EXISTS = 6;

const threeDigits = () => String(randomInt(1000)).padStart(3, '0');

/** A fictional mobile number that no other test has had, since limits are counted by number. */
export function someMobile(): string {
  const e164 = `+447700900${threeDigits()}`;
  const isFirstUse = mkdirSync(`${STACK_FOLDER}/mobiles/${e164}`, { recursive: true });
  return isFirstUse ? e164 : someMobile();
}

export const addCompany = (details: Partial<Company> = {}) =>
  putCompany({ name: 'Alder & Finch', ...details });

export async function addPerson(company: Company, details: Partial<User> = {}): Promise<Person> {
  const password = randomUUID();
  const email = `${randomUUID().slice(0, 13)}@alder.example`;
  const basics = { companyId: company.id, email, displayName: 'Robin Hale' };
  return { ...(await putUser({ ...basics, ...details }, password)), password };
}

export async function addEmployee(
  company: Company,
  number: string,
  details: Partial<User> = {},
): Promise<Employee> {
  const person = await addPerson(company, details);
  const extension = await putExtension(person, number);
  return { ...person, extensionId: extension.id, extension };
}

/** An unused fictional number; without a `companyId` it is in the operator's stock. */
export async function addNumber(details: Partial<PhoneNumber> = {}): Promise<PhoneNumber> {
  const e164 = `+44${BUSINESS_AREAS[randomInt(BUSINESS_AREAS.length)]}4960${threeDigits()}`;
  return putNumber({ ...details, e164 }).catch((error) => {
    if (error.code !== ALREADY_EXISTS) throw error;
    return addNumber(details);
  });
}

export const addDirectNumber = ({ companyId, extensionId }: Employee, label = '') =>
  addNumber({ companyId, route: 'extension', assignedTo: extensionId, label });

// ─── Admin: taking a number from stock, and choosing where it goes ───────────

import type { Edited } from '#domain/admin/edit';
import { routeText } from '#domain/admin/routeText';
import type { NumberInput } from '#domain/api/admin/numbers';
import { mayRegisterForEmergency } from '#domain/callerId';
import { receptionistsOf } from '#domain/model/callHandling';
import type { Company } from '#domain/model/company';
import { NUMBER_REQUESTS } from '#domain/model/numberRequest';
import {
  destinationOf,
  PHONE_NUMBERS,
  UNCLAIMED,
  type NumberType,
  type PhoneNumber,
} from '#domain/model/phoneNumber';
import type { User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { companyNumbers, numberRequestsOf, numbersInStock } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { requireRoom } from '../core/allowances';
import { findRow, findRows, refTo } from '../core/database';
import { makeChange, type Scope } from './changeLog';
import { editText } from './changeText';
import { NUMBER_EDIT } from './editRules';
import { companyOf, requireDestination } from './lookups';
import { mergeEdit } from './mergeEdit';
import { detachFromReceptionist } from './numberRouting';

const NUMBERS_OFFERED = 12;

export async function listFreeNumbers(type: NumberType, admin: User): Promise<string[]> {
  const { country } = await companyOf(admin);
  const numbers = await findRows(numbersInStock(country, type), NUMBERS_OFFERED);
  return numbers.map(({ e164 }) => e164);
}

/** Another company's number and one that does not exist get the same answer. */
async function ownOrFreeNumber(
  { transaction }: Scope,
  company: Company,
  e164: string,
): Promise<PhoneNumber> {
  const number = await findRow(PHONE_NUMBERS, e164, transaction);
  const isFree = number?.companyId === null && number.country === company.country;
  // One that an earlier version put back in stock may still have its last holder's settings.
  if (isFree) return { ...number, ...UNCLAIMED };
  if (number?.companyId === company.id) return number;
  throw new Refusal('not-found', 'That number isn’t available. Go back and choose another.');
}

export async function saveNumber(edited: Edited<NumberInput>, admin: User): Promise<void> {
  const { e164 } = edited;
  const company = await companyOf(admin);
  const companyId = company.id;

  await makeChange(admin, 'number', async (scope) => {
    const { transaction } = scope;
    const before = await ownOrFreeNumber(scope, company, e164);
    const isNew = before.companyId === null;
    const wasGivenBack = isNew && edited.edit?.from.companyId === companyId;
    const input = mergeEdit(edited, wasGivenBack ? undefined : before, NUMBER_EDIT);
    const { label, route, ringBackMinutes = null, missedCallText = null } = input;
    const target = destinationOf(input);
    const assignedTo = target?.target ?? null;

    if (isNew) await requireRoom(company, 'numbers', companyNumbers(companyId), transaction);
    if (route === 'conference' && before.route !== route && !company.conferencing) {
      const message = 'Your plan doesn’t include conferences. Ask your phone service.';
      throw new Refusal('failed-precondition', message, { field: 'route' });
    }
    const destination = target && (await requireDestination(scope, target));
    const receptionist =
      target?.kind === 'receptionist' &&
      (await findRow(receptionistsOf(companyId), target.target, transaction));
    const [request] = isNew
      ? await findRows(numberRequestsOf(companyId, before.type), 1, transaction)
      : [];

    if (before.assignedTo !== assignedTo) await detachFromReceptionist(scope, before);
    if (receptionist && receptionist.numberId === null) {
      transaction.update(refTo(receptionistsOf(companyId), receptionist.id), { numberId: e164 });
    }
    if (request) transaction.delete(refTo(NUMBER_REQUESTS, request.id));
    const after = {
      ...before,
      companyId,
      label,
      route,
      assignedTo,
      ringBackMinutes,
      missedCallText,
    };
    if (company.emergency?.e164 === e164 && !mayRegisterForEmergency(after)) {
      const message =
        'The emergency services call back on this number, so a person must answer it. Choose another in “Emergency calls” first.';
      throw new Refusal('failed-precondition', message, { field: 'route' });
    }
    transaction.set(refTo(PHONE_NUMBERS, e164), after);

    const what = `${displayNumber(e164, company.country)} (${routeText(route, destination)})`;
    return { summary: editText(what, isNew ? undefined : before, after, NUMBER_EDIT.names) };
  });
}

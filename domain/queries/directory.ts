// ─── Queries: extensions and business numbers ────────────────────────────────

import { SHARED_ROUTES } from '../callerId';
import type { Query } from '../collection';
import { extensionsOf, type Extension } from '../model/extension';
import { PHONE_NUMBERS, type PhoneNumber } from '../model/phoneNumber';

export function extensionsByName(companyId: string): Query<Extension> {
  return { from: extensionsOf(companyId), orderBy: [['name', 'asc']] };
}

export function extensionsWithSearchKey(companyId: string, key: string): Query<Extension> {
  return { ...extensionsByName(companyId), where: [['searchKeys', 'array-contains', key]] };
}

export function extensionsWithKeypadKey(companyId: string, key: string): Query<Extension> {
  return { ...extensionsByName(companyId), where: [['keypadKeys', 'array-contains', key]] };
}

export function directNumbers(companyId: string, extensionId: string): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', companyId],
      ['route', '==', 'extension'],
      ['assignedTo', '==', extensionId],
    ],
  };
}

export function sharedNumbers(companyId: string): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', companyId],
      ['route', 'in', SHARED_ROUTES],
    ],
  };
}

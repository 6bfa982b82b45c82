// ─── Queries: extensions and business numbers ────────────────────────────────

import { SHARED_ROUTES } from '../callerId';
import type { Query } from '../collection';
import { extensionsOf, type Extension } from '../model/extension';
import { PHONE_NUMBERS, type PhoneNumber } from '../model/phoneNumber';

export type AwayExtension = Extension & { 'away.coverId'?: never; 'away.until'?: never };

export function extensionsByName(companyId: string): Query<Extension> {
  return { from: extensionsOf(companyId), orderBy: [['sortKey', 'asc']] };
}

export function extensionsWithSearchKey(companyId: string, key: string): Query<Extension> {
  return { ...extensionsByName(companyId), where: [['searchKeys', 'array-contains', key]] };
}

/** Calls use it, so it does not depend on a sort key that a migration may have yet to add. */
export function extensionsWithKeypadKey(companyId: string, key: string): Query<Extension> {
  return {
    from: extensionsOf(companyId),
    where: [['keypadKeys', 'array-contains', key]],
    orderBy: [['name', 'asc']],
  };
}

/** Those whose Away has ended come last. */
export function extensionsCoveredBy(companyId: string, coverId: string): Query<AwayExtension> {
  return {
    from: extensionsOf(companyId),
    where: [['away.coverId', '==', coverId]],
    orderBy: [['away.until', 'desc']],
  };
}

export function spareExtensions(companyId: string): Query<Extension> {
  return { from: extensionsOf(companyId), where: [['userId', '==', null]] };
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

export function numbersAmong(e164s: string[]): Query<PhoneNumber> {
  return { from: PHONE_NUMBERS, where: [['e164', 'in', e164s]] };
}

// ─── Queries: who is behind a number or a user id ────────────────────────────

import { narrowed, type Query } from '../collection';
import { extensionsOf, type Extension } from '../model/extension';
import { PHONE_NUMBERS, type PhoneNumber } from '../model/phoneNumber';

export function extensionNumbered(companyId: string, number: string): Query<Extension> {
  return { from: extensionsOf(companyId), where: [['number', '==', number]] };
}

export function extensionsAmong(companyId: string, ids: string[]): Query<Extension> {
  return { from: extensionsOf(companyId), where: [['id', 'in', ids]] };
}

export function extensionsNumbered(companyId: string, numbers: string[]): Query<Extension> {
  return { from: extensionsOf(companyId), where: [['number', 'in', numbers]] };
}

export function extensionHeldBy(companyId: string, userId: string): Query<Extension> {
  return { from: extensionsOf(companyId), where: [['userId', '==', userId]] };
}

export function directLines(companyId: string): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', companyId],
      ['route', '==', 'extension'],
    ],
  };
}

export function directLineNumbered(companyId: string, e164: string): Query<PhoneNumber> {
  return narrowed(directLines(companyId), ['e164', '==', e164]);
}

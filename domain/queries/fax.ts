// ─── Queries: faxes and fax numbers ──────────────────────────────────────────

import { narrowed, type Query } from '../collection';
import { faxesOf, type Fax } from '../model/fax';
import { PHONE_NUMBERS, type PhoneNumber } from '../model/phoneNumber';

export function faxesOfExtension(companyId: string, extensionId: string): Query<Fax> {
  return {
    from: faxesOf(companyId),
    where: [
      ['extensionId', '==', extensionId],
      ['deleted', '==', false],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function unreadFaxes(companyId: string, extensionId: string): Query<Fax> {
  return narrowed(faxesOfExtension(companyId, extensionId), ['read', '==', false]);
}

export function deletedFaxes(companyId: string, extensionId: string): Query<Fax> {
  return {
    ...faxesOfExtension(companyId, extensionId),
    where: [
      ['extensionId', '==', extensionId],
      ['deleted', '==', true],
    ],
  };
}

export function faxesDeletedBefore(instant: number): Query<Fax> {
  return { from: faxesOf('any'), everywhere: true, where: [['deletedAt', '<', instant]] };
}

export function faxNumbersOf(companyId: string, extensionId: string): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', companyId],
      ['route', '==', 'fax'],
      ['assignedTo', '==', extensionId],
    ],
  };
}

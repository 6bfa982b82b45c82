// ─── Queries: switches, and what is on them ──────────────────────────────────

import type { Query } from '../collection';
import { COMPANIES, type Company } from '../model/company';
import { attendeesOf, type Attendee } from '../model/meeting';
import { SIP_ACCOUNTS, type SipAccount } from '../model/sipAccount';

/** Not those that are on the first switch only because they were never moved. */
export function companiesPlacedOn(switchId: string): Query<Company> {
  return { from: COMPANIES, where: [['switchIds', 'array-contains', switchId]] };
}

export function accountsOfCompany(companyId: string): Query<SipAccount> {
  return { from: SIP_ACCOUNTS, where: [['companyId', '==', companyId]] };
}

export function connectedAttendees(companyId: string, meetingId: string): Query<Attendee> {
  return { from: attendeesOf({ companyId, meetingId }), where: [['legId', '>', '']] };
}

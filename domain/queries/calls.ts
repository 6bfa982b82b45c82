// ─── Queries: calls, answering rules and SIP accounts ────────────────────────

import type { Query } from '../collection';
import { answeringRulesOf, type AnsweringRule } from '../model/answeringRule';
import { activeCallsOf, callLogsOf, type ActiveCall, type CallLog } from '../model/call';
import { CALLS, type StoredCall } from '../model/callState';
import { PHONE_NUMBERS, type PhoneNumber } from '../model/phoneNumber';
import { SIP_ACCOUNTS, type DeviceKind, type SipAccount } from '../model/sipAccount';
import { USERS, type User } from '../model/user';

export function recentCalls(companyId: string, extensionId: string): Query<CallLog> {
  return {
    from: callLogsOf(companyId),
    where: [['extensionId', '==', extensionId]],
    orderBy: [['startedAt', 'desc']],
  };
}

export function missedCalls(companyId: string, extensionId: string): Query<CallLog> {
  return {
    ...recentCalls(companyId, extensionId),
    where: [
      ['extensionId', '==', extensionId],
      ['direction', '==', 'missed'],
    ],
  };
}

/** Calls that the extension made to a number or took from it. */
export function callsWith(companyId: string, extensionId: string, e164: string): Query<CallLog> {
  return {
    from: callLogsOf(companyId),
    where: [
      ['extensionId', '==', extensionId],
      ['remoteE164', '==', e164],
      ['direction', 'in', ['in', 'out']],
    ],
  };
}

/** An ended call stays for a few minutes, so that its `notice` can say why it failed. */
export function liveCalls(companyId: string, extensionId: string): Query<ActiveCall> {
  return {
    from: activeCallsOf(companyId),
    where: [['extensionId', '==', extensionId]],
    orderBy: [['startedAt', 'desc']],
  };
}

export function rulesOfExtension(companyId: string, extensionId: string): Query<AnsweringRule> {
  return {
    from: answeringRulesOf(companyId),
    where: [['extensionId', '==', extensionId]],
    orderBy: [['priority', 'asc']],
  };
}

export function accountsOfUser(userId: string): Query<SipAccount> {
  return { from: SIP_ACCOUNTS, where: [['userId', '==', userId]] };
}

export function accountsOfExtension(companyId: string, extensionId: string): Query<SipAccount> {
  return {
    from: SIP_ACCOUNTS,
    where: [
      ['companyId', '==', companyId],
      ['extensionId', '==', extensionId],
    ],
  };
}

export function usersHolding(companyId: string, extensionId: string): Query<User> {
  return {
    from: USERS,
    where: [
      ['companyId', '==', companyId],
      ['extensionId', '==', extensionId],
    ],
  };
}

export function accountsByAge(kind: DeviceKind): Query<SipAccount> {
  return {
    from: SIP_ACCOUNTS,
    where: [['kind', '==', kind]],
    orderBy: [
      ['lastUsedAt', 'asc'],
      ['id', 'asc'],
    ],
  };
}

export function adminsOfCompany(companyId: string): Query<User> {
  return {
    from: USERS,
    where: [
      ['companyId', '==', companyId],
      ['role', '==', 'admin'],
    ],
  };
}

export function usersWithMobile(companyId: string, mobileNumber: string): Query<User> {
  return {
    from: USERS,
    where: [
      ['companyId', '==', companyId],
      ['mobileNumber', '==', mobileNumber],
    ],
  };
}

export function accessNumbers(companyId: string): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', companyId],
      ['route', '==', 'carrierAccess'],
    ],
  };
}

export function openCalls(): Query<StoredCall> {
  return { from: CALLS, where: [['endedAt', '==', null]] };
}

export function callsEndedBefore(instant: number): Query<StoredCall> {
  return { from: CALLS, where: [['endedAt', '<', instant]] };
}

// ─── Queries: company administration ─────────────────────────────────────────

import type { Query } from '../collection';
import { answeringRulesOf, type AnsweringRule } from '../model/answeringRule';
import { musicOnHoldOf, type MusicOnHold } from '../model/audio';
import {
  queuesOf,
  receptionistsOf,
  type AutoReceptionist,
  type Queue,
} from '../model/callHandling';
import { changesOf, type Change } from '../model/change';
import { COMPANIES, type Company } from '../model/company';
import { extensionClaimsOf, type ExtensionClaim } from '../model/extension';
import { NUMBER_REQUESTS, type NumberRequest } from '../model/numberRequest';
import { PHONE_NUMBERS, type NumberType, type PhoneNumber } from '../model/phoneNumber';
import { USERS, type User } from '../model/user';
import { voicemailBoxesOf, type VoicemailBox } from '../model/voicemail';

// ── People ──

export function peopleByName(companyId: string): Query<User> {
  return {
    from: USERS,
    where: [['companyId', '==', companyId]],
    orderBy: [['sortKey', 'asc']],
  };
}

/** A list, since the rules refuse to say that somebody else's document is missing. */
export function personInCompany(companyId: string, userId: string): Query<User> {
  return {
    from: USERS,
    where: [
      ['companyId', '==', companyId],
      ['authId', '==', userId],
    ],
  };
}

export function peopleWithSearchKey(companyId: string, key: string): Query<User> {
  return {
    ...peopleByName(companyId),
    where: [
      ['companyId', '==', companyId],
      ['searchKeys', 'array-contains', key],
    ],
  };
}

export function peopleWithoutExtension(companyId: string): Query<User> {
  return {
    ...peopleByName(companyId),
    where: [
      ['companyId', '==', companyId],
      ['extensionId', '==', null],
    ],
  };
}

export function invitedPeople(companyId: string): Query<User> {
  return {
    from: USERS,
    where: [
      ['companyId', '==', companyId],
      ['invitedAt', '>', 0],
    ],
    orderBy: [['invitedAt', 'desc']],
  };
}

/** Leaves out those whose invitation is still pending. */
export function signedUpAdmins(companyId: string): Query<User> {
  return {
    from: USERS,
    where: [
      ['companyId', '==', companyId],
      ['role', '==', 'admin'],
      ['invitedAt', '==', null],
    ],
  };
}

export function usersWithEmails(emails: string[]): Query<User> {
  return { from: USERS, where: [['email', 'in', emails]] };
}

export function allExtensionClaims(companyId: string): Query<ExtensionClaim> {
  return { from: extensionClaimsOf(companyId) };
}

// ── Set-up ──

export function companyNumbers(companyId: string): Query<PhoneNumber> {
  return { from: PHONE_NUMBERS, where: [['companyId', '==', companyId]] };
}

export function numbersInStock(country: string, type: NumberType): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', null],
      ['country', '==', country],
      ['type', '==', type],
    ],
  };
}

export function receptionistsByName(companyId: string): Query<AutoReceptionist> {
  return { from: receptionistsOf(companyId), orderBy: [['name', 'asc']] };
}

export function queuesByName(companyId: string): Query<Queue> {
  return { from: queuesOf(companyId), orderBy: [['name', 'asc']] };
}

export function sharedBoxesByName(companyId: string): Query<VoicemailBox> {
  return {
    from: voicemailBoxesOf(companyId),
    where: [['kind', '==', 'shared']],
    orderBy: [['name', 'asc']],
  };
}

export function boxesNamed(companyId: string, name: string): Query<VoicemailBox> {
  return { from: voicemailBoxesOf(companyId), where: [['name', '==', name]] };
}

export function holdMusicByName(companyId: string): Query<MusicOnHold> {
  return { from: musicOnHoldOf(companyId), orderBy: [['name', 'asc']] };
}

export function latestChanges(companyId: string): Query<Change> {
  return { from: changesOf(companyId), orderBy: [['at', 'desc']] };
}

export function changesStartingWith(companyId: string, words: string): Query<Change> {
  return {
    from: changesOf(companyId),
    where: [
      ['summary', '>=', words],
      ['summary', '<', `${words}\u{10ffff}`],
    ],
  };
}

// ── What refers to something ──

export function numbersAssignedTo(companyId: string, id: string): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', companyId],
      ['assignedTo', '==', id],
    ],
  };
}

export function rulesTargeting(companyId: string, id: string): Query<AnsweringRule> {
  return { from: answeringRulesOf(companyId), where: [['targetId', '==', id]] };
}

export function rulesForwardingTo(companyId: string, e164: string): Query<AnsweringRule> {
  return { from: answeringRulesOf(companyId), where: [['targetE164', '==', e164]] };
}

export function boxesGreetingWith(companyId: string, greetingId: string): Query<VoicemailBox> {
  return { from: voicemailBoxesOf(companyId), where: [['greetingId', '==', greetingId]] };
}

// ── The operator ──

export function companiesByName(): Query<Company> {
  return { from: COMPANIES, orderBy: [['name', 'asc']] };
}

export function openNumberRequests(): Query<NumberRequest> {
  return { from: NUMBER_REQUESTS, orderBy: [['requestedAt', 'asc']] };
}

export function numberRequestsOf(companyId: string, type: NumberType): Query<NumberRequest> {
  return {
    ...openNumberRequests(),
    where: [
      ['companyId', '==', companyId],
      ['type', '==', type],
    ],
  };
}

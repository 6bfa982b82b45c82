// ─── Domain: the documents that make up a new person or extension ────────────

import type { Extension } from './model/extension';
import { DEFAULT_PREFERENCES, MAX_NAME_LENGTH, type User } from './model/user';
import type { VoicemailBox } from './model/voicemail';
import { keypadKeysFor, searchKeysFor, sortKeyOf } from './search';

export function newUser(
  details: Pick<User, 'id' | 'companyId' | 'email' | 'displayName' | 'role' | 'invitedAt'>,
): User {
  return {
    ...details,
    authId: details.id,
    extensionId: null,
    mobileNumber: null,
    preferences: DEFAULT_PREFERENCES,
    ...userKeys(details),
  };
}

export function userKeys({
  displayName,
  email,
}: Pick<User, 'displayName' | 'email'>): Pick<User, 'searchKeys' | 'sortKey'> {
  return { searchKeys: searchKeysFor(`${displayName} ${email}`), sortKey: sortKeyOf(displayName) };
}

export function directoryKeys({
  name,
  number,
  unlisted,
}: Pick<Extension, 'name' | 'number' | 'unlisted'>): Pick<
  Extension,
  'searchKeys' | 'keypadKeys' | 'sortKey'
> {
  return {
    searchKeys: searchKeysFor(`${name} ${number}`),
    keypadKeys: unlisted ? [] : keypadKeysFor(name),
    sortKey: sortKeyOf(name),
  };
}

/** How an extension is shown once its holder has gone, so that nothing seems to reach them. */
export function vacatedListing(formerName: string): Pick<Extension, 'name' | 'unlisted'> {
  return { name: `${`Spare (was ${formerName}`.slice(0, MAX_NAME_LENGTH - 1)})`, unlisted: true };
}

export function isListed({ unlisted }: Extension): boolean {
  return !unlisted;
}

export function newExtension(
  details: Pick<Extension, 'id' | 'companyId' | 'number' | 'name' | 'userId' | 'voicemailBoxId'>,
): Extension {
  return {
    ...details,
    ...directoryKeys(details),
    deskDeviceId: null,
    hasApp: false,
    screeningOn: false,
    doNotDisturb: false,
    takesQueueCalls: true,
    liveCallIds: [],
  };
}

export function personalBoxFor(extension: Extension): VoicemailBox {
  return {
    id: extension.voicemailBoxId,
    companyId: extension.companyId,
    name: extension.name,
    kind: 'personal',
    memberExtensionIds: [extension.id],
    greetingId: null,
  };
}

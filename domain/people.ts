// ─── Domain: the documents that make up a new person or extension ────────────

import type { Extension } from './model/extension';
import { DEFAULT_PREFERENCES, type User } from './model/user';
import type { VoicemailBox } from './model/voicemail';
import { keypadKeysFor, searchKeysFor } from './search';

export function newUser(
  details: Pick<User, 'id' | 'companyId' | 'email' | 'displayName' | 'role' | 'invitedAt'>,
): User {
  return {
    ...details,
    authId: details.id,
    extensionId: null,
    mobileNumber: null,
    preferences: DEFAULT_PREFERENCES,
    searchKeys: userSearchKeys(details),
  };
}

export function userSearchKeys(user: Pick<User, 'displayName' | 'email'>): string[] {
  return searchKeysFor(`${user.displayName} ${user.email}`);
}

export function directoryKeys(
  extension: Pick<Extension, 'name' | 'number'>,
): Pick<Extension, 'searchKeys' | 'keypadKeys'> {
  return {
    searchKeys: searchKeysFor(`${extension.name} ${extension.number}`),
    keypadKeys: keypadKeysFor(extension.name),
  };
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

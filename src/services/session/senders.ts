// ─── Send queue: the user's own name and preferences ─────────────────────────

import { arrayRemove, arrayUnion } from 'firebase/firestore';

import { USERS, type Preferences } from '#domain/model/user';
import { changeDocument } from '../data/documents';
import { patchRow, type ListEdit } from '../data/rowChanges';
import type { Sender } from '../sendQueue/sender';

function asFields(changes: Partial<Preferences>): Record<`preferences.${string}`, never> {
  return Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [`preferences.${name}`, value as never]),
  );
}

const preferences: Sender<{ userId: string; changes: Partial<Preferences> }> = {
  send: ({ userId, changes }) => changeDocument(USERS, userId, asFields(changes)),
  changes: ({ userId, changes }) => [patchRow(USERS, userId, asFields(changes))],
};

/** One value at a time, so that what another device has added to the list stays. */
const preferenceList: Sender<ListEdit & { userId: string }> = {
  send: ({ userId, field, value, included }) =>
    changeDocument(USERS, userId, { [field]: included ? arrayUnion(value) : arrayRemove(value) }),
  changes: ({ userId, ...listEdit }) => [patchRow(USERS, userId, {}, { listEdit })],
};

const ownName: Sender<{ userId: string; displayName: string }> = {
  send: ({ userId, displayName }) => changeDocument(USERS, userId, { displayName }),
  changes: ({ userId, displayName }) => [patchRow(USERS, userId, { displayName })],
};

export const userSenders = { preferences, preferenceList, displayName: ownName };

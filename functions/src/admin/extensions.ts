// ─── Admin: adding, renumbering and handing over an extension ────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { freeExtensionNumbers } from '#domain/admin/extensionNumbers';
import type { ExtensionInput } from '#domain/api/admin/people';
import { extensionsOf } from '#domain/model/extension';
import { USERS, type User } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { vacatedListing } from '#domain/people';
import { allExtensionClaims } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { disconnectUser } from '../calls/disconnectUser';
import { findRow, findRows, refTo } from '../core/database';
import { cancelPinIfAnyoneLeaves } from '../voicemail/pins';
import { makeChange, type Logged, type Scope } from './changeLog';
import { editText } from './changeText';
import {
  addExtension,
  extensionNumbered,
  numberTaken,
  reviseExtension,
  vacateExtension,
} from './extensionWrites';
import { companyOf, requireColleague, requireExtensions } from './lookups';

/** Every number of three to five digits. */
const MOST_EXTENSIONS = 111_000;

const FIELD_NAMES = {
  number: 'number',
  name: 'name',
  userId: 'who uses it',
  listeners: 'who hears its voicemail',
};

export async function takenExtensionNumbers(
  companyId: string,
  transaction?: Transaction,
): Promise<Set<string>> {
  const claims = await findRows(allExtensionClaims(companyId), MOST_EXTENSIONS, transaction);
  return new Set(claims.map(({ id }) => id));
}

export async function suggestExtensionNumber(admin: User): Promise<string | null> {
  const [taken, { country }] = await Promise.all([
    takenExtensionNumbers(admin.companyId),
    companyOf(admin),
  ]);
  return freeExtensionNumbers(taken, country).next().value ?? null;
}

async function chosenHolder(scope: Scope, { id, userId }: ExtensionInput): Promise<User | null> {
  const holder = userId ? await requireColleague(scope, userId) : null;
  if (holder?.extensionId && holder.extensionId !== id) {
    const message = `${holder.displayName} already has an extension.`;
    throw new Refusal('failed-precondition', message, { field: 'userId' });
  }
  return holder;
}

async function writeExtension(
  scope: Scope,
  input: ExtensionInput,
): Promise<Logged & { leaver: User | null }> {
  const { companyId, transaction } = scope;
  const { id, number, userId } = input;

  const rival = await extensionNumbered(scope, number, 'number');
  if (rival && rival.id !== id) throw numberTaken(rival, 'number');

  const before = await findRow(extensionsOf(companyId), id, transaction);
  const box =
    before && (await findRow(voicemailBoxesOf(companyId), before.voicemailBoxId, transaction));
  const holder = await chosenHolder(scope, input);
  const leaverId = before?.userId === userId ? null : before?.userId;
  const leaver = leaverId ? await requireColleague(scope, leaverId) : null;
  const otherListeners = holder ? [] : input.listenerExtensionIds;
  await requireExtensions(scope, otherListeners);

  if (before && leaver) {
    await vacateExtension(scope, before);
    transaction.update(refTo(USERS, leaver.id), { extensionId: null });
  }
  if (holder) transaction.update(refTo(USERS, holder.id), { extensionId: id });

  const name = holder?.displayName ?? input.name;
  const isLeftVacant = leaver && !holder && name === before?.name;
  const identity = { number, userId, ...(isLeftVacant ? vacatedListing(name) : { name }) };
  const after = before
    ? reviseExtension(scope, before, identity)
    : addExtension(scope, identity, id);
  const listeners = [...new Set([id, ...otherListeners])];
  if (box) cancelPinIfAnyoneLeaves(transaction, box, listeners);
  transaction.update(refTo(voicemailBoxesOf(companyId), after.voicemailBoxId), {
    memberExtensionIds: listeners,
  });

  const what = `extension ${number} (${after.name})`;
  const earlier = before && { ...before, listeners: box?.memberExtensionIds };
  return { leaver, summary: editText(what, earlier, { ...after, listeners }, FIELD_NAMES) };
}

export async function saveExtension(input: ExtensionInput, admin: User): Promise<void> {
  const { leaver } = await makeChange(admin, 'extension', (scope) => writeExtension(scope, input));
  if (leaver) await disconnectUser(leaver);
}

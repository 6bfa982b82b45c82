// ─── Admin: adding, renumbering and handing over an extension ────────────────

import type { Transaction } from 'firebase-admin/firestore';

import type { Edited } from '#domain/admin/edit';
import { freeExtensionNumbers } from '#domain/admin/extensionNumbers';
import type { ExtensionInput } from '#domain/api/admin/people';
import { extensionsOf, type Extension } from '#domain/model/extension';
import { USERS, type User } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { vacatedListing } from '#domain/people';
import { allExtensionClaims } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, findRows, refTo } from '../core/database';
import { addJob } from '../jobs/addJob';
import { cancelPinIfAnyoneLeaves } from '../voicemail/pins';
import { makeChange, type Logged, type Scope } from './changeLog';
import { editText } from './changeText';
import { DISCONNECT_HOLDER } from './cleanUps';
import { EXTENSION_EDIT } from './editRules';
import {
  addExtension,
  extensionNumbered,
  numberTaken,
  reviseExtension,
  vacateExtension,
} from './extensionWrites';
import { companyOf, requireColleague, requireExtensions } from './lookups';
import { mergeEdit } from './mergeEdit';

/** Every number of three to five digits. */
const MOST_EXTENSIONS = 111_000;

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

function asEdited(extension: Extension, boxMemberIds: string[] = []): ExtensionInput {
  return { ...extension, listenerExtensionIds: boxMemberIds.filter((id) => id !== extension.id) };
}

async function writeExtension(scope: Scope, edited: Edited<ExtensionInput>): Promise<Logged> {
  const { companyId, transaction } = scope;
  const before = await findRow(extensionsOf(companyId), edited.id, transaction);
  const box =
    before && (await findRow(voicemailBoxesOf(companyId), before.voicemailBoxId, transaction));
  const stored = before && asEdited(before, box?.memberExtensionIds);
  const input = mergeEdit(edited, stored, EXTENSION_EDIT);
  const { id, number, userId } = input;

  const rival = await extensionNumbered(scope, number, 'number');
  if (rival && rival.id !== id) throw numberTaken(rival, { field: 'number' });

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
  return {
    firstTries: leaverId
      ? [addJob(transaction, DISCONNECT_HOLDER, { userId: leaverId, extensionId: id })]
      : [],
    summary: editText(what, stored, asEdited(after, listeners), EXTENSION_EDIT.names),
  };
}

export async function saveExtension(input: Edited<ExtensionInput>, admin: User): Promise<void> {
  await makeChange(admin, 'extension', (scope) => writeExtension(scope, input));
}

// ─── Admin: keeps an extension, its claim and its box in step ────────────────

import { randomUUID } from 'node:crypto';

import { emergencyClash } from '#domain/admin/extensionNumbers';
import { answeringRulesOf } from '#domain/model/answeringRule';
import { extensionClaimsOf, extensionsOf, type Extension } from '#domain/model/extension';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { directoryKeys, newExtension, personalBoxFor } from '#domain/people';
import { rulesOfExtension } from '#domain/queries/calls';
import { boxesOfExtension } from '#domain/queries/voicemail';
import { Refusal, type RefusalDetails } from '#domain/refusal';
import { NO_STATUS } from '#domain/status';
import { findRow, findRows, refTo } from '../core/database';
import { cancelPin } from '../voicemail/pins';
import type { Scope } from './changeLog';
import { companyOf } from './lookups';

type Identity = Pick<Extension, 'number' | 'name' | 'userId' | 'unlisted'>;

/** Far above what the editor allows, so that none is ever left behind. */
const MOST_RULES_READ = 400;
const MOST_BOXES_READ = 500;

/** Whoever has this number now. `field` is where a refusal is shown. */
export async function extensionNumbered(
  scope: Scope,
  number: string,
  field: string,
): Promise<Extension | undefined> {
  const { companyId, transaction } = scope;
  const clash = emergencyClash(number, (await companyOf(scope)).country);
  if (clash) throw new Refusal('invalid-argument', clash, { field });

  const claim = await findRow(extensionClaimsOf(companyId), number, transaction);
  return claim && findRow(extensionsOf(companyId), claim.extensionId, transaction);
}

export function numberTaken({ number, name, userId }: Extension, details: RefusalDetails): Refusal {
  const message = userId
    ? `${name} has extension ${number}. Choose another.`
    : `${number} is a spare extension. Choose another, or delete it under Extensions first.`;
  return new Refusal('already-exists', message, details);
}

function claimNumber({ companyId, transaction }: Scope, { id, number }: Extension): void {
  transaction.create(refTo(extensionClaimsOf(companyId), number), { id: number, extensionId: id });
}

export function addExtension(
  scope: Scope,
  identity: Identity,
  id: string = randomUUID(),
): Extension {
  const { companyId, transaction } = scope;
  const extension = newExtension({ ...identity, id, companyId, voicemailBoxId: randomUUID() });
  const box = personalBoxFor(extension);

  claimNumber(scope, extension);
  transaction.create(refTo(extensionsOf(companyId), id), extension);
  transaction.create(refTo(voicemailBoxesOf(companyId), box.id), box);
  return extension;
}

export function reviseExtension(
  scope: Scope,
  before: Extension,
  changes: Partial<Identity>,
): Extension {
  const { companyId, transaction } = scope;
  const revised = { ...before, ...changes };
  const staysUnlisted = Boolean(before.unlisted) && !revised.userId && revised.name === before.name;
  const after = { ...revised, unlisted: changes.unlisted ?? staysUnlisted };
  if (after.number !== before.number) {
    transaction.delete(refTo(extensionClaimsOf(companyId), before.number));
    claimNumber(scope, after);
  }

  transaction.update(refTo(extensionsOf(companyId), after.id), {
    ...changes,
    unlisted: after.unlisted,
    ...directoryKeys(after),
  });
  const box = refTo(voicemailBoxesOf(companyId), after.voicemailBoxId);
  transaction.update(box, { name: after.name });

  // Colleagues may listen to a spare extension's messages, but never to a person's.
  if (after.userId && after.userId !== before.userId) {
    transaction.update(box, { memberExtensionIds: [after.id] });
    cancelPin(transaction, companyId, box.id);
  }
  return after;
}

export async function dropRulesOf({ companyId, transaction }: Scope, id: string): Promise<void> {
  const rules = await findRows(rulesOfExtension(companyId, id), MOST_RULES_READ, transaction);
  for (const rule of rules) transaction.delete(refTo(answeringRulesOf(companyId), rule.id));
}

/** Drops what the last holder chose or knew, so that no call or message follows them. */
export async function vacateExtension(scope: Scope, extension: Extension): Promise<void> {
  const { companyId, transaction } = scope;
  const boxes = await findRows(
    boxesOfExtension(companyId, extension.id),
    MOST_BOXES_READ,
    transaction,
  );
  await dropRulesOf(scope, extension.id);
  for (const box of boxes) cancelPin(transaction, companyId, box.id);
  transaction.update(refTo(extensionsOf(companyId), extension.id), {
    userId: null,
    deskDeviceId: null,
    hasApp: false,
    screeningOn: false,
    takesQueueCalls: true,
    encryptedMeetingId: null,
    ...NO_STATUS,
  });
  transaction.update(refTo(voicemailBoxesOf(companyId), extension.voicemailBoxId), {
    greetingId: null,
  });
}

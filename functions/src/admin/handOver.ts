// ─── Admin: a colleague takes over a leaver's calls and messages ─────────────

import { referencesTo, type Reference, type Referrers } from '#domain/admin/references';
import { answeringRulesOf } from '#domain/model/answeringRule';
import {
  queuesOf,
  receptionistsOf,
  settingsOfQueue,
  type Destination,
} from '#domain/model/callHandling';
import { COMPANIES } from '#domain/model/company';
import { extensionsOf, type Extension } from '#domain/model/extension';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { rotasOf } from '#domain/model/rota';
import type { User } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { Refusal } from '#domain/refusal';
import { database, findRow, refTo } from '../core/database';
import type { Scope } from './changeLog';
import { requireColleague } from './lookups';
import { extensionHeldBy } from './people';
import { findReferrers } from './references';

export interface HandOver {
  leaver: Extension;
  successor: Extension;
  referrers: Referrers;
}

function idsOf({ id, voicemailBoxId }: Extension): string[] {
  return [id, voicemailBoxId];
}

export function listDependents(userId: string, { companyId }: User): Promise<Reference[]> {
  return database.runTransaction(
    async (transaction) => {
      const scope = { companyId, transaction };
      const held = await extensionHeldBy(scope, await requireColleague(scope, userId));
      return held ? referencesTo(idsOf(held), await findReferrers(scope, idsOf(held))) : [];
    },
    { readOnly: true },
  );
}

/** Only reads, so that the transaction can go on reading before `handOver` writes. */
export async function planHandOver(
  scope: Scope,
  leaver: Extension,
  successorId: string,
): Promise<HandOver> {
  const successor = await findRow(extensionsOf(scope.companyId), successorId, scope.transaction);
  if (!successor?.userId || successor.id === leaver.id) {
    throw new Refusal('failed-precondition', 'Choose a colleague who is staying.', {
      field: 'successorId',
    });
  }
  return { leaver, successor, referrers: await findReferrers(scope, idsOf(leaver)) };
}

export function handOver(
  { companyId, transaction }: Scope,
  { leaver, successor, referrers }: HandOver,
): void {
  const dependentIds = new Set(referencesTo(idsOf(leaver), referrers).map(({ id }) => id));
  const depends = ({ id }: { id: string }): boolean => dependentIds.has(id);
  const replacements = new Map([
    [leaver.id, successor.id],
    [leaver.voicemailBoxId, successor.voicemailBoxId],
  ]);
  const replace = (id: string): string => replacements.get(id) ?? id;
  const replaceAll = (ids: string[]): string[] => [...new Set(ids.map(replace))];
  const redirect = <To extends Destination>(to: To): To => ({ ...to, target: replace(to.target) });

  for (const { id } of referrers.numbers.filter(depends)) {
    transaction.update(refTo(PHONE_NUMBERS, id), { assignedTo: successor.id });
  }
  for (const { id, menu, whenClosed, whenNoChoice } of referrers.receptionists.filter(depends)) {
    transaction.update(refTo(receptionistsOf(companyId), id), {
      menu: menu.map(redirect),
      whenClosed: whenClosed && redirect(whenClosed),
      whenNoChoice: whenNoChoice && redirect(whenNoChoice),
    });
  }
  for (const queue of referrers.queues.filter(depends)) {
    const { id, memberExtensionIds, overflowBoxId, overflowTo, whenClosed } =
      settingsOfQueue(queue);
    transaction.update(refTo(queuesOf(companyId), id), {
      memberExtensionIds: replaceAll(memberExtensionIds),
      overflowBoxId: replace(overflowBoxId),
      overflowTo: overflowTo && redirect(overflowTo),
      whenClosed: whenClosed && redirect(whenClosed),
    });
  }
  for (const rota of referrers.rotas.filter(depends)) {
    transaction.update(refTo(rotasOf(companyId), rota.id), {
      // A successor who has a turn already gets both, so that nobody else's week moves.
      turnExtensionIds: rota.turnExtensionIds.map(replace),
      swaps: rota.swaps.map((swap) => ({ ...swap, extensionId: replace(swap.extensionId) })),
      backupExtensionIds: replaceAll(rota.backupExtensionIds),
      memberExtensionIds: replaceAll(rota.memberExtensionIds),
    });
  }
  for (const { id, memberExtensionIds } of referrers.boxes.filter(depends)) {
    transaction.update(refTo(voicemailBoxesOf(companyId), id), {
      memberExtensionIds: replaceAll(memberExtensionIds),
    });
  }
  for (const { id, extensionId } of referrers.rules.filter(depends)) {
    const wouldForwardToSelf = extensionId === successor.id;
    transaction.update(
      refTo(answeringRulesOf(companyId), id),
      wouldForwardToSelf ? { action: 'ring_all', targetId: null } : { targetId: successor.id },
    );
  }
  if (depends(referrers.company)) {
    transaction.update(refTo(COMPANIES, companyId), { 'supportDesk.extensionId': successor.id });
  }
  // Callers who know the leaver's extension can still key it in and leave a message.
  transaction.update(refTo(voicemailBoxesOf(companyId), leaver.voicemailBoxId), {
    memberExtensionIds: [leaver.id, successor.id],
  });
}

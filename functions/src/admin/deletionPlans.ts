// ─── Admin: what deleting each kind of thing involves ────────────────────────

import type { SetUpItem } from '#domain/api/admin/deletion';
import type { Collection } from '#domain/collection';
import { greetingsOf, musicOnHoldOf } from '#domain/model/audio';
import { queuesOf, receptionistsOf } from '#domain/model/callHandling';
import { COMPANIES } from '#domain/model/company';
import { extensionClaimsOf, extensionsOf } from '#domain/model/extension';
import { PHONE_NUMBERS, UNCLAIMED } from '#domain/model/phoneNumber';
import { rotasOf } from '#domain/model/rota';
import { USERS } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { displayNumber } from '#domain/phoneDisplay';
import { refTo, requireRow } from '../core/database';
import { addJob, type FirstTry } from '../jobs/addJob';
import type { Scope } from './changeLog';
import { CLEAR_BOX, CLEAR_EXTENSION, DISCONNECT_HOLDER, REMOVE_FILE } from './cleanUps';
import { dropRulesOf } from './extensionWrites';
import { requireColleague, requireCompanyGreeting } from './lookups';
import { requireOwnNumber } from './numberRouting';
import { refusePersonalBox } from './sharedBoxes';

interface DeletionPlan {
  /** Fits after "Deleted". */
  what: string;
  /** The ids of things that go with it, which nothing may refer to either. */
  alongWith?: string[];
  /** Runs in the transaction. */
  erase(): unknown;
  /** Adds to the transaction whatever has to follow it. */
  addJobs?: () => FirstTry[];
}

type Planner = (scope: Scope, id: string) => Promise<DeletionPlan>;

/** The plan for something that is one named document. */
async function documentPlan<Row extends { name: string }>(
  { companyId, transaction }: Scope,
  noun: string,
  collectionOf: (companyId: string) => Collection<Row>,
  id: string,
): Promise<DeletionPlan & { row: Row }> {
  const row = await requireRow(noun, collectionOf(companyId), id, transaction);
  return {
    row,
    what: `the ${noun} “${row.name}”`,
    erase: () => transaction.delete(refTo(collectionOf(companyId), id)),
  };
}

export const DELETION_PLANNERS: Record<SetUpItem['kind'], Planner> = {
  queue: (scope, id) => documentPlan(scope, 'queue', queuesOf, id),
  rota: (scope, id) => documentPlan(scope, 'rota', rotasOf, id),
  receptionist: (scope, id) => documentPlan(scope, 'receptionist', receptionistsOf, id),

  async extension(scope, id) {
    const { companyId, transaction } = scope;
    const extension = await requireRow('extension', extensionsOf(companyId), id, transaction);
    const { number, name, userId, voicemailBoxId } = extension;
    const holder = userId ? await requireColleague(scope, userId) : null;
    return {
      what: `extension ${number} (${name})`,
      alongWith: [voicemailBoxId],
      async erase() {
        await dropRulesOf(scope, id);
        transaction.delete(refTo(extensionsOf(companyId), id));
        transaction.delete(refTo(extensionClaimsOf(companyId), number));
        transaction.delete(refTo(voicemailBoxesOf(companyId), voicemailBoxId));
        if (holder) transaction.update(refTo(USERS, holder.id), { extensionId: null });
      },
      addJobs: () => [
        addJob(transaction, CLEAR_BOX, { companyId, boxId: voicemailBoxId }),
        addJob(transaction, CLEAR_EXTENSION, { companyId, extensionId: id }),
        ...(userId ? [addJob(transaction, DISCONNECT_HOLDER, { userId, extensionId: id })] : []),
      ],
    };
  },

  async voicemailBox(scope, id) {
    const plan = await documentPlan(scope, 'voicemail box', voicemailBoxesOf, id);
    refusePersonalBox(plan.row);
    const { companyId, transaction } = scope;
    return { ...plan, addJobs: () => [addJob(transaction, CLEAR_BOX, { companyId, boxId: id })] };
  },

  async number(scope, id) {
    const { country } = await requireOwnNumber(scope, id);
    return {
      what: `the number ${displayNumber(id, country)}`,
      erase: () => scope.transaction.update(refTo(PHONE_NUMBERS, id), UNCLAIMED),
    };
  },

  async greeting(scope, id) {
    await requireCompanyGreeting(scope, id);
    const plan = await documentPlan(scope, 'greeting', greetingsOf, id);
    return { ...plan, addJobs: () => [addJob(scope.transaction, REMOVE_FILE, plan.row.mediaKey)] };
  },

  async music(scope, id) {
    const { companyId, transaction } = scope;
    const plan = await documentPlan(scope, 'hold music', musicOnHoldOf, id);
    const company = await requireRow('company', COMPANIES, companyId, transaction);
    return {
      what: plan.what,
      erase() {
        plan.erase();
        if (company.defaultMusicOnHoldId !== id) return;
        transaction.update(refTo(COMPANIES, companyId), { defaultMusicOnHoldId: null });
      },
      addJobs: () => [addJob(transaction, REMOVE_FILE, plan.row.mediaKey)],
    };
  },
};

// ─── Account: a mobile that may be in other hands ────────────────────────────

import { answeringRulesOf, MAX_RULES_PER_EXTENSION } from '#domain/model/answeringRule';
import { USERS } from '#domain/model/user';
import { rulesOfExtension } from '#domain/queries/calls';
import type { Scope } from '../admin/changeLog';
import { NO_MOBILE } from '../callControl/mobileNumber';
import { findRows, refTo, requireRow } from '../core/database';

/** Un-verifies it, and rings the app where a rule forwarded to it. False if they had none. */
export async function disownMobile(
  { companyId, transaction }: Scope,
  userId: string,
): Promise<boolean> {
  const { mobileNumber, extensionId } = await requireRow('person', USERS, userId, transaction);
  if (!mobileNumber) return false;

  const rules = extensionId
    ? await findRows(rulesOfExtension(companyId, extensionId), MAX_RULES_PER_EXTENSION, transaction)
    : [];
  for (const { id } of rules.filter(({ targetE164 }) => targetE164 === mobileNumber)) {
    transaction.update(refTo(answeringRulesOf(companyId), id), {
      action: 'ring_app',
      targetE164: null,
    });
  }
  transaction.update(refTo(USERS, userId), NO_MOBILE);
  return true;
}

// ─── Admin: saving an auto-receptionist ──────────────────────────────────────

import type { Edited } from '#domain/admin/edit';
import { routeText } from '#domain/admin/routeText';
import type { NumberConsent, ReceptionistInput } from '#domain/api/admin/callHandling';
import {
  RECEPTIONIST_DEFAULTS,
  receptionistsOf,
  type AutoReceptionist,
} from '#domain/model/callHandling';
import { destinationOf, PHONE_NUMBERS, type PhoneNumber } from '#domain/model/phoneNumber';
import type { User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { receptionistsByName } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, refTo } from '../core/database';
import { makeChange, type Scope } from './changeLog';
import { editText } from './changeText';
import { RECEPTIONIST_EDIT } from './editRules';
import { checkWaysOn, requireReachable, withHoursAsShown } from './lines';
import { requireCompanyGreeting, requireDestination, requireRoomFor } from './lookups';
import { mergeEdit } from './mergeEdit';
import { detachFromReceptionist, requireOwnNumber } from './numberRouting';
import { findNamed, requireFreeName } from './uniqueNames';

async function checkLinks(scope: Scope, input: ReceptionistInput): Promise<void> {
  await checkWaysOn(scope, input, ['whenClosed', 'whenNoChoice']);
  await Promise.all([
    ...input.menu.map((choice) => requireReachable(scope, choice)),
    requireCompanyGreeting(scope, input.greetingId),
    requireCompanyGreeting(scope, input.closedGreetingId),
  ]);
}

async function numberInUse(scope: Scope, number: PhoneNumber): Promise<Refusal> {
  const destination = destinationOf(number);
  const target = destination && (await requireDestination(scope, destination));
  const message = `${displayNumber(number.e164, number.country)} is in use (${routeText(number.route, target)}).`;
  return new Refusal('failed-precondition', message, { field: 'numberId', isNumberInUse: true });
}

async function moveToNumber(
  scope: Scope,
  { id, numberId }: AutoReceptionist,
  formerNumberId: string | null,
  takeOverNumber: boolean,
): Promise<void> {
  const { transaction } = scope;
  if (numberId === formerNumberId) return;
  if (numberId) {
    const number = await requireOwnNumber(scope, numberId);
    const isInUse = number.route !== 'none' && number.assignedTo !== id;
    if (isInUse && !takeOverNumber) throw await numberInUse(scope, number);
    await detachFromReceptionist(scope, number);
    transaction.update(refTo(PHONE_NUMBERS, numberId), { route: 'receptionist', assignedTo: id });
  }
  if (formerNumberId) {
    transaction.update(refTo(PHONE_NUMBERS, formerNumberId), { route: 'none', assignedTo: null });
  }
}

export async function saveReceptionist(
  { takeOverNumber = false, ...edited }: Edited<ReceptionistInput & NumberConsent>,
  admin: User,
): Promise<void> {
  const { companyId } = admin;
  const all = receptionistsByName(companyId);

  await makeChange(admin, 'receptionist', async (scope) => {
    const stored = await findRow(receptionistsOf(companyId), edited.id, scope.transaction);
    const before = stored && { ...RECEPTIONIST_DEFAULTS, ...stored };
    const merged = mergeEdit({ ...RECEPTIONIST_DEFAULTS, ...edited }, before, RECEPTIONIST_EDIT);
    const input = withHoursAsShown(merged);
    if (!before) await requireRoomFor('receptionists', all);
    if (input.name !== before?.name)
      requireFreeName('receptionist', input, await findNamed(scope, all));
    await checkLinks(scope, input);

    const after = { ...input, companyId };
    await moveToNumber(scope, after, before?.numberId ?? null, takeOverNumber);
    scope.transaction.set(refTo(receptionistsOf(companyId), after.id), after);

    const what = `the receptionist “${after.name}”`;
    return { summary: editText(what, before, after, RECEPTIONIST_EDIT.names) };
  });
}

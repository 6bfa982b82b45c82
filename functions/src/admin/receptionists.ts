// ─── Admin: saving an auto-receptionist ──────────────────────────────────────

import type { ReceptionistInput } from '#domain/api/admin/callHandling';
import { receptionistsOf, type AutoReceptionist } from '#domain/model/callHandling';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import type { User } from '#domain/model/user';
import { receptionistsByName } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, refTo } from '../core/database';
import { makeChange, type Scope } from './changeLog';
import { editText, type FieldNames } from './changeText';
import { requireCompanyGreeting, requireDestination, requireRoomFor } from './lookups';
import { detachFromReceptionist, requireOwnNumber } from './numberRouting';

const FIELD_NAMES: FieldNames<AutoReceptionist> = {
  name: 'name',
  numberId: 'number',
  greetingId: 'greeting',
  menu: 'menu',
  dialByName: 'dial by name',
  whenNoChoice: 'callers who press nothing',
  openingHours: 'opening hours',
  holidays: 'holidays',
  closedGreetingId: 'calls while closed',
  whenClosed: 'calls while closed',
};

async function checkLinks(scope: Scope, input: ReceptionistInput): Promise<void> {
  for (const field of ['whenClosed', 'whenNoChoice'] as const) {
    if (input[field]?.target !== input.id) continue;
    const message = 'Callers would go round in circles. Choose somewhere else.';
    throw new Refusal('invalid-argument', message, { field });
  }

  const destinations = [...input.menu, input.whenClosed, input.whenNoChoice];
  await Promise.all([
    ...destinations.map((destination) => destination && requireDestination(scope, destination)),
    requireCompanyGreeting(scope, input.greetingId),
    requireCompanyGreeting(scope, input.closedGreetingId),
  ]);
}

async function moveToNumber(
  scope: Scope,
  { id, numberId }: AutoReceptionist,
  formerNumberId: string | null,
): Promise<void> {
  const { transaction } = scope;
  if (numberId === formerNumberId) return;
  if (numberId) {
    await detachFromReceptionist(scope, await requireOwnNumber(scope, numberId));
    transaction.update(refTo(PHONE_NUMBERS, numberId), { route: 'receptionist', assignedTo: id });
  }
  if (formerNumberId) {
    transaction.update(refTo(PHONE_NUMBERS, formerNumberId), { route: 'none', assignedTo: null });
  }
}

export async function saveReceptionist(input: ReceptionistInput, admin: User): Promise<void> {
  const { companyId } = admin;
  const after: AutoReceptionist = {
    ...input,
    companyId,
    holidays: [...new Set(input.holidays)].sort(),
  };

  await makeChange(admin, 'receptionist', async (scope) => {
    const before = await findRow(receptionistsOf(companyId), after.id, scope.transaction);
    if (!before) await requireRoomFor('receptionists', receptionistsByName(companyId));
    await checkLinks(scope, input);

    await moveToNumber(scope, after, before?.numberId ?? null);
    scope.transaction.set(refTo(receptionistsOf(companyId), after.id), after);
    return { summary: editText(`the receptionist “${after.name}”`, before, after, FIELD_NAMES) };
  });
}

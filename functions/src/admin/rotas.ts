// ─── Admin: saving an on-call rota ───────────────────────────────────────────

import type { Edited } from '#domain/admin/edit';
import { membersOfRota, rotasOf, type Rota, type RotaSettings } from '#domain/model/rota';
import type { User } from '#domain/model/user';
import { rotasByName } from '#domain/queries/rotas';
import { fromThisWeek } from '#domain/rotaWeeks';
import { findRow, refTo } from '../core/database';
import { makeChange } from './changeLog';
import { editText } from './changeText';
import { ROTA_EDIT } from './editRules';
import { companyOf, requireExtensions, requireRoomFor } from './lookups';
import { mergeEdit } from './mergeEdit';
import { boxesThatMayClash } from './sharedBoxes';
import { addTeamBox, followTeam } from './teamBoxes';
import { findNamed, requireFreeName } from './uniqueNames';

export async function saveRota(edited: Edited<RotaSettings>, admin: User): Promise<void> {
  const { id: companyId, timeZone } = await companyOf(admin);
  const all = rotasByName(companyId);

  await makeChange(admin, 'rota', async (scope) => {
    const stored = await findRow(rotasOf(companyId), edited.id, scope.transaction);
    // The editor shows it in the same way.
    const before = stored && fromThisWeek(stored, Date.now(), timeZone);
    const input = mergeEdit(edited, before, ROTA_EDIT);
    const team = { ...input, memberExtensionIds: membersOfRota(input) };

    if (!before) await requireRoomFor('rotas', all);
    if (input.name !== before?.name) requireFreeName('rota', input, await findNamed(scope, all));
    await requireExtensions(scope, team.memberExtensionIds);

    const boxes = await boxesThatMayClash(scope, input.name);
    if (before) followTeam(scope, boxes, before, team);
    const boxId = before?.boxId ?? addTeamBox(scope, boxes, team, 'rotaId');
    const after: Rota = { ...team, companyId, boxId };
    scope.transaction.set(refTo(rotasOf(companyId), after.id), after);
    return { summary: editText(`the rota “${after.name}”`, before, after, ROTA_EDIT.names) };
  });
}

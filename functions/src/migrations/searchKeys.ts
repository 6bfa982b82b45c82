// ─── Migration: names are also found without spaces, and with "ue" for "ü" ───

import { teamNameFor } from '#domain/chat/handles';
import { teamNamesOf } from '#domain/model/chat';
import { extensionsOf } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import { directoryKeys, userKeys } from '#domain/people';
import { updateEach } from './rows';

interface Searchable {
  searchKeys: string[];
}

function keysIfDue(stored: Searchable, { searchKeys }: Searchable): Searchable | undefined {
  return searchKeys.join() === stored.searchKeys.join() ? undefined : { searchKeys };
}

export async function renewSearchKeys(companyId: string): Promise<void> {
  await updateEach({ from: extensionsOf(companyId) }, (row) => keysIfDue(row, directoryKeys(row)));
  await updateEach({ from: USERS, where: [['companyId', '==', companyId]] }, (user) =>
    keysIfDue(user, userKeys(user)),
  );
  await updateEach({ from: teamNamesOf(companyId) }, (team) =>
    keysIfDue(team, teamNameFor(team.id, team.name)),
  );
}

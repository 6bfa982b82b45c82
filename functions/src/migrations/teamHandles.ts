// ─── Migration: a team's handle keeps the signs in “C#” and “C++” ────────────

import { teamNameFor } from '#domain/chat/handles';
import { teamNamesOf } from '#domain/model/chat';
import { updateEach } from './rows';

export function respellTeamHandles(companyId: string): Promise<void> {
  return updateEach({ from: teamNamesOf(companyId) }, (stored) => {
    const { handle, firstWord } = teamNameFor(stored.id, stored.name);
    return handle === stored.handle ? undefined : { handle, firstWord };
  });
}

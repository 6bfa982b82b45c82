// ─── Hook: who covers for whom now ───────────────────────────────────────────

import type { Extension } from '#domain/model/extension';
import { extensionsCoveredBy } from '#domain/queries/directory';
import { awayAt, turningPointsOf } from '#domain/status';
import { canCover } from '#domain/whereCallsGo';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';
import { useNowAcross } from '../data/useNowAcross';
import { useExtension } from '../directory/useExtension';

/** Undefined unless the colleague is away and their calls go to somebody who is taking calls. */
export function useCoverOf(colleague: Extension | null | undefined): Extension | undefined {
  const now = useNowAcross(...turningPointsOf(colleague));
  const cover = useExtension(colleague && awayAt(colleague, now)?.coverId).row;
  const isCovering = canCover(cover, useNowAcross(...turningPointsOf(cover)));
  return cover && isCovering ? cover : undefined;
}

export function useCoveredColleagues(): { id: string; name: string; until: number }[] {
  const { company, extension } = useAccount();
  const { rows } = useLiveList(extension ? extensionsCoveredBy(company.id, extension.id) : null);
  const now = useNowAcross(...rows.flatMap(turningPointsOf));
  return rows.flatMap((colleague) => {
    const away = awayAt(colleague, now);
    return away ? { id: colleague.id, name: colleague.name, until: away.until } : [];
  });
}

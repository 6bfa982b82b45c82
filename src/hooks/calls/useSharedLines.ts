// ─── Hook: the queues, rotas, menus and shared boxes to transfer a call to ───

import { useMemo } from 'react';

import type { Named } from '#domain/model/callEvent';
import { useQueues, useReceptionists, useRotas, useSharedBoxes } from '../admin/useSetUpLists';

export interface SharedLine extends Named {
  kind: 'queue' | 'rota' | 'receptionist' | 'voicemailBox';
}

function asLines(kind: SharedLine['kind'], rows: Named[]): SharedLine[] {
  return rows.map(({ id, name }) => ({ kind, id, name }));
}

export function useSharedLines(search: string): SharedLine[] {
  const { rows: queues } = useQueues(search);
  const { rows: rotas } = useRotas(search);
  const { rows: menus } = useReceptionists(search);
  const { rows: boxes } = useSharedBoxes(search);

  return useMemo(
    () => [
      ...asLines('queue', queues),
      ...asLines('rota', rotas),
      ...asLines('receptionist', menus),
      ...asLines('voicemailBox', boxes),
    ],
    [queues, rotas, menus, boxes],
  );
}

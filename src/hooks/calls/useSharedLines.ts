// ─── Hook: the queues, rotas, menus and shared boxes to transfer a call to ───

import { useMemo } from 'react';

import type { Named } from '#domain/model/callEvent';
import { queuesByName, receptionistsByName, sharedBoxesByName } from '#domain/queries/admin';
import { rotasByName } from '#domain/queries/rotas';
import { useAccount } from '../../context/AccountContext';
import { useNamedList } from '../data/useNamedList';

export interface SharedLine extends Named {
  kind: 'queue' | 'rota' | 'receptionist' | 'voicemailBox';
}

function asLines(kind: SharedLine['kind'], rows: Named[]): SharedLine[] {
  return rows.map(({ id, name }) => ({ kind, id, name }));
}

export function useSharedLines(search: string): SharedLine[] {
  const { id } = useAccount().company;
  const { rows: queues } = useNamedList(queuesByName(id), search);
  const { rows: rotas } = useNamedList(rotasByName(id), search);
  const { rows: menus } = useNamedList(receptionistsByName(id), search);
  const { rows: boxes } = useNamedList(sharedBoxesByName(id), search);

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

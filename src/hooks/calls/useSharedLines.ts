// ─── Hook: the queues, menus and shared boxes that a call can be sent to ─────

import { useMemo } from 'react';

import type { Named } from '#domain/model/callEvent';
import { queuesByName, receptionistsByName, sharedBoxesByName } from '#domain/queries/admin';
import { useAccount } from '../../context/AccountContext';
import { useNamedList } from '../data/useNamedList';

export interface SharedLine extends Named {
  kind: 'queue' | 'receptionist' | 'voicemailBox';
}

function asLines(kind: SharedLine['kind'], rows: Named[]): SharedLine[] {
  return rows.map(({ id, name }) => ({ kind, id, name }));
}

export function useSharedLines(search: string): SharedLine[] {
  const { id } = useAccount().company;
  const { rows: queues } = useNamedList(queuesByName(id), search);
  const { rows: menus } = useNamedList(receptionistsByName(id), search);
  const { rows: boxes } = useNamedList(sharedBoxesByName(id), search);

  return useMemo(
    () => [
      ...asLines('queue', queues),
      ...asLines('receptionist', menus),
      ...asLines('voicemailBox', boxes),
    ],
    [queues, menus, boxes],
  );
}

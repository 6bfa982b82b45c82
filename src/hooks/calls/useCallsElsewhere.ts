// ─── Hook: live calls that could be brought to this phone ────────────────────

import { useShallow } from 'zustand/react/shallow';

import type { Query } from '#domain/collection';
import type { ActiveCall } from '#domain/model/call';
import type { ParkedCall, RingingCall, TakeableCall } from '#domain/model/takeableCall';
import { parkedCalls, teammatesCalls } from '#domain/queries/takeableCalls';
import { useAccount } from '../../context/AccountContext';
import { isLive } from '../../services/calling/machine/call';
import { useCallStore } from '../../stores/callStore';
import { useIsConnected } from '../../stores/networkStore';
import { useLiveList } from '../data/useLiveList';

interface CallsElsewhere {
  onDesk: ActiveCall[];
  /** For a teammate. */
  ringing: RingingCall[];
  parked: ParkedCall[];
  count: number;
}

/** Those who have waited longest. The next appears as each is taken. */
const MOST_SHOWN = 20;

function useTakeable<Row extends TakeableCall>(query: Query<Row> | null): Row[] {
  const { rows } = useLiveList(query, MOST_SHOWN);
  const ownIds = useCallStore(
    useShallow(({ calls }) => calls.filter(isLive).map(({ switchCallId }) => switchCallId)),
  );
  const isLineReady = useCallStore(({ line }) => line === 'ready');
  // Rows kept on the device may be of calls that ended long ago.
  if (!useIsConnected() || !isLineReady) return [];
  return rows.filter(({ callId }) => !ownIds.includes(callId));
}

export function useCallsElsewhere(): CallsElsewhere {
  const { company, extension } = useAccount();
  const onDesk = useCallStore(useShallow((state) => state.deskCalls));
  const ringing = useTakeable(extension && teammatesCalls(company.id, extension.id));
  const parked = useTakeable(parkedCalls(company.id));
  return { onDesk, ringing, parked, count: onDesk.length + ringing.length + parked.length };
}

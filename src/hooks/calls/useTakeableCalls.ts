// ─── Hooks: parked calls, and teammates’ ringing calls ───────────────────────

import type { Query } from '#domain/collection';
import type { ParkedCall, RingingCall, TakeableCall } from '#domain/model/takeableCall';
import { parkedCalls, teammatesCalls } from '#domain/queries/takeableCalls';
import { useAccount } from '../../context/AccountContext';
import { isLive } from '../../services/calling/machine/call';
import { useCallStore } from '../../stores/callStore';
import { useIsConnected } from '../../stores/networkStore';
import { useLiveList } from '../data/useLiveList';

/** Those who have waited longest. The next appears as each is taken. */
const MOST_SHOWN = 20;

function useTakeable<Row extends TakeableCall>(query: Query<Row> | null): Row[] {
  const { rows } = useLiveList(query, MOST_SHOWN);
  const calls = useCallStore((state) => state.calls);
  const isLineReady = useCallStore(({ line }) => line === 'ready');
  // Rows kept on the device may be of calls that ended long ago.
  if (!useIsConnected() || !isLineReady) return [];

  const ownIds = calls.filter(isLive).map(({ switchCallId }) => switchCallId);
  return rows.filter(({ callId }) => !ownIds.includes(callId));
}

export function useParkedCalls(): ParkedCall[] {
  return useTakeable(parkedCalls(useAccount().company.id));
}

export function useTeammatesCalls(): RingingCall[] {
  const { company, extension } = useAccount();
  return useTakeable(extension && teammatesCalls(company.id, extension.id));
}

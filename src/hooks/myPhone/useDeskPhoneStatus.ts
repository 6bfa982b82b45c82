// ─── Hook: whether the linked desk phone is connected ────────────────────────

import { useQuery } from '@tanstack/react-query';

import type { DeskPhone } from '#domain/api/calls';
import { useAccount } from '../../context/AccountContext';
import { perform } from '../../services/server';

const POLL_MS = 4000;

/** Only the switch knows, so this asks again for as long as it is on screen. */
export function useDeskPhoneStatus(): DeskPhone | { status: 'unknown'; servers?: undefined } {
  const account = useAccount().extension?.deskDeviceId;
  const { data, isError } = useQuery({
    queryKey: ['deskPhoneStatus', account],
    queryFn: () => perform('deskPhoneStatus', {}),
    enabled: Boolean(account),
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
  if (!account) return { status: 'unlinked' };
  return data && !isError ? data : { status: 'unknown' };
}

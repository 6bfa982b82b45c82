// ─── Hook: how many people a meeting has now ─────────────────────────────────

import { useQuery } from '@tanstack/react-query';

import type { MeetingOutline } from '#domain/model/meeting';
import { perform } from '../../services/server';

const POLL_MS = 4000;
/** A crowd asks less often: every half a minute when the conference is full. */
const EXTRA_MS_PER_PERSON = 26;

/** Only the switch knows, so this asks again while it is on screen. Undefined when unknown. */
export function useParticipantCount({ id, state }: MeetingOutline): number | undefined {
  const { data, isError } = useQuery({
    queryKey: ['participantCount', id],
    queryFn: () => perform('countParticipants', { meetingId: id }),
    enabled: state === 'live',
    refetchInterval: (query) => POLL_MS + (query.state.data?.count ?? 0) * EXTRA_MS_PER_PERSON,
    gcTime: 0,
  });
  if (state !== 'live') return 0;
  return isError ? undefined : data?.count;
}

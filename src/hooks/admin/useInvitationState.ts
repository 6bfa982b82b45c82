// ─── Hook: where a person's invitation stands ────────────────────────────────

import { unsentInvitationsOf } from '#domain/model/invitation';
import type { User } from '#domain/model/user';
import { useLiveDocument } from '../data/useLiveDocument';

export type InvitationState = 'accepted' | 'sent' | 'unsent' | 'unknown';

export function useInvitationState({ id, companyId, invitedAt }: User): InvitationState {
  const isPending = invitedAt !== null;
  const unsent = useLiveDocument(unsentInvitationsOf(companyId), isPending ? id : null);
  if (!isPending) return 'accepted';
  if (unsent.row) return 'unsent';
  return unsent.loading || unsent.failure ? 'unknown' : 'sent';
}

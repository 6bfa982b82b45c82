// ─── Hook: the user's drafts, by conversation ────────────────────────────────

import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { loadDrafts } from '../../services/chat/drafts';
import { EMPTY_DRAFT, useDraftStore, type Draft } from '../../stores/draftStore';
import { showFailure } from '../../stores/toastStore';

/** Null for the moment that it takes to read them from the device. */
export function useDraft(conversationId: string): Draft | null {
  const userId = useAccount().user.id;
  const loaded = useDraftStore((state) => state.userId === userId);
  const draft = useDraftStore(({ drafts }) => drafts[conversationId] ?? EMPTY_DRAFT);

  useEffect(() => {
    if (!loaded) loadDrafts(userId).catch(showFailure);
  }, [loaded, userId]);

  return loaded ? draft : null;
}

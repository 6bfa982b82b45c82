// ─── Hook: the rows of a conversation, oldest first ──────────────────────────

import { use } from 'react';

import { ThreadContext, type Thread } from '../../context/ThreadContext';

export function useThread(): Thread {
  const thread = use(ThreadContext);
  if (!thread) throw new Error('useThread needs a ThreadProvider above it.');
  return thread;
}

// ─── Hook: how far the others have read ──────────────────────────────────────

import { useMemo } from 'react';

import type { ReadMark } from '#domain/model/chat';
import { furthestReaders } from '#domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import { useLiveList } from '../data/useLiveList';

/** One may be the user's own, which leaves three to name and one to show that there are more. */
const MOST_MARKS = 5;

/** Furthest first. */
export function useReaders(): ReadMark[] {
  const { place, userId } = useChat();
  const { rows } = useLiveList(furthestReaders(place), MOST_MARKS);
  return useMemo(() => rows.filter(({ id }) => id !== userId), [rows, userId]);
}

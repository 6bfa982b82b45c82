// ─── Hook: who else is typing ────────────────────────────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { TypingMark } from '../../../domain/model/chat';
import { latestTypists } from '../../../domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import { TYPING_SHOWS_MS } from '../../services/chat/typing';
import { watchPages, type Pages } from '../../services/data/pagedListener';

const MOST_MARKS = 4;
const NOBODY: string[] = [];

/** The device's clock is trusted only this far, to skip marks that a killed app left behind. */
const CLOCK_ALLOWANCE_MS = millisecondsInMinute;

function currentTypists(marks: TypingMark[]): string[] {
  const [latest] = marks;
  if (!latest || Date.now() - latest.typedAt > CLOCK_ALLOWANCE_MS) return NOBODY;
  return marks
    .filter(({ typedAt }) => latest.typedAt - typedAt < TYPING_SHOWS_MS)
    .map(({ id }) => id);
}

/** Their user ids. It listens past the stored cache, since a stored mark would be a false one. */
export function useTypists(): string[] {
  const { place, userId } = useChat();
  const { companyId, conversationId } = place;
  const [typists, setTypists] = useState(NOBODY);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lapsedUpTo = 0;
    const clear = (): void => setTypists(NOBODY);

    function show({ rows }: Pages<TypingMark>): void {
      const marks = rows.filter(({ id, typedAt }) => id !== userId && typedAt > lapsedUpTo);
      setTypists(currentTypists(marks));
      clearTimeout(timer);
      timer = setTimeout(() => {
        lapsedUpTo = marks[0]?.typedAt ?? lapsedUpTo;
        clear();
      }, TYPING_SHOWS_MS);
    }

    const query = latestTypists({ companyId, conversationId });
    const listener = watchPages(query, MOST_MARKS, { next: show, fail: clear });
    return () => {
      listener.stop();
      clearTimeout(timer);
    };
  }, [companyId, conversationId, userId]);

  return typists;
}

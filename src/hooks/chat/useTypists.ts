// ─── Hook: who else is typing ────────────────────────────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState } from 'react';

import type { TypingMark } from '#domain/model/chat';
import { latestTypists } from '#domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import type { ThreadRow } from '../../services/chat/thread';
import { TYPING_SHOWS_MS } from '../../services/chat/typing';
import { watchPages, type Pages } from '../../services/data/pagedListener';

const MOST_MARKS = 4;
const NOBODY: never[] = [];

/** The device's clock is trusted only this far, to skip marks that a killed app left behind. */
const CLOCK_ALLOWANCE_MS = millisecondsInMinute;

function currentMarks(marks: TypingMark[]): TypingMark[] {
  const [latest] = marks;
  if (!latest || Date.now() - latest.typedAt > CLOCK_ALLOWANCE_MS) return NOBODY;
  return marks.filter(({ typedAt }) => latest.typedAt - typedAt < TYPING_SHOWS_MS);
}

/** It listens past the stored cache, since a stored mark would be a false one. */
function useOthersMarks(): TypingMark[] {
  const { place, userId } = useChat();
  const { companyId, conversationId } = place;
  const [shown, setShown] = useState<TypingMark[]>(NOBODY);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lapsedUpTo = 0;
    const clear = (): void => setShown(NOBODY);

    function show({ rows }: Pages<TypingMark>): void {
      const marks = rows.filter(({ id, typedAt }) => id !== userId && typedAt > lapsedUpTo);
      setShown(currentMarks(marks));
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

  return shown;
}

/** Their user ids. A message takes the place of its dots, before their mark has been removed. */
export function useTypists(rows: ThreadRow[]): string[] {
  const marks = useOthersMarks();
  return useMemo(() => {
    const unsent = marks.filter(({ messageId }) => !rows.some(({ id }) => id === messageId));
    return unsent.length > 0 ? unsent.map(({ id }) => id) : NOBODY;
  }, [marks, rows]);
}

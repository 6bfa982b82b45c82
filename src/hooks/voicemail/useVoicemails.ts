// ─── Hook: the user's voicemails, newest first ───────────────────────────────

import { useMemo } from 'react';

import type { Voicemail } from '#domain/model/voicemail';
import { useAccount } from '../../context/AccountContext';
import { watchBoxes } from '../../services/voicemail/watchBoxes';
import type { LiveRows } from '../data/useLiveList';
import { useLiveSource } from '../data/useLiveSource';
import { useMyBoxes } from './useMyBoxes';
import { usePendingMarks } from './usePendingMarks';

const PAGE_SIZE = 25;

/** From every box of theirs, unless one is named. */
export function useVoicemails(onlyBoxId?: string): LiveRows<Voicemail> {
  const companyId = useAccount().company.id;
  const boxes = useMyBoxes();
  const boxIds = onlyBoxId ? [onlyBoxId] : boxes.rows.map(({ id }) => id);
  const request = { companyId, boxIds, unreadOnly: false, pageSize: PAGE_SIZE };
  const source = useLiveSource(boxIds.length > 0 ? request : null, watchBoxes);
  const marks = usePendingMarks();

  return useMemo(() => {
    if (boxes.rows.length === 0) return { ...boxes, rows: [] };
    const { value, ...status } = source;
    const rows = (value?.rows ?? [])
      .map((voicemail) => ({ ...voicemail, ...marks.get(voicemail.id) }))
      .filter(({ deleted }) => !deleted);
    return { ...status, rows, hasMore: value?.hasMore ?? false };
  }, [boxes, source, marks]);
}

// ─── Hook: the user's voicemails, newest first ───────────────────────────────

import { useMemo } from 'react';

import type { Voicemail } from '#domain/model/voicemail';
import { useAccount } from '../../context/AccountContext';
import { queryOfBoxes, watchBoxes, type BoxesRequest } from '../../services/voicemail/watchBoxes';
import { PAGE_SIZE, useRowsOfSource, type LiveRows } from '../data/useLiveList';
import { useLiveSource } from '../data/useLiveSource';
import { useMyBoxes } from './useMyBoxes';

interface Selection extends Partial<Pick<BoxesRequest, 'unreadOnly' | 'deleted' | 'pageSize'>> {
  /** Without it, every box of the user's. */
  boxId?: string;
}

export function useVoicemails({ boxId, ...selection }: Selection = {}): LiveRows<Voicemail> {
  const companyId = useAccount().company.id;
  const boxes = useMyBoxes();
  const boxIds = boxId ? [boxId] : boxes.rows.map(({ id }) => id);
  const request = { companyId, boxIds, unreadOnly: false, pageSize: PAGE_SIZE, ...selection };
  const source = useLiveSource(boxIds.length > 0 ? request : null, watchBoxes);
  const voicemails = useRowsOfSource(queryOfBoxes(request), source);

  return useMemo(
    () => (boxes.rows.length > 0 ? voicemails : { ...boxes, rows: [] }),
    [boxes, voicemails],
  );
}

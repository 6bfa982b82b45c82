// ─── Hook: faxes that are still on this device ───────────────────────────────

import { useMemo } from 'react';

import { newFax, type Fax } from '#domain/model/fax';
import type { QueuedItem } from '../../services/sendQueue/queuedItem';
import { useQueued } from '../data/useQueued';

export interface ShownFax extends Fax {
  /** Set until the server has the fax. */
  unsent?: QueuedItem<'fax'>;
}

function asFax(unsent: QueuedItem<'fax'>): ShownFax {
  const { id, payload, failure, queuedAt } = unsent;
  const fax = newFax({
    id,
    companyId: payload.author.companyId,
    extensionId: payload.author.extensionId,
    direction: 'out',
    remoteE164: payload.to,
    status: failure ? 'failed' : 'queued',
    error: failure,
    createdAt: queuedAt,
  });
  return { ...fax, unsent };
}

/** Newest first. */
export function useUnsentFaxes(): ShownFax[] {
  const items = useQueued('fax');
  return useMemo(() => items.map(asFax).reverse(), [items]);
}

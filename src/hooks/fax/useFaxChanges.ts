// ─── Hook: shows a fax as it will be once the send queue is through ──────────

import { useCallback } from 'react';

import { canBeRetried } from '#domain/fax/outcome';
import type { Fax } from '#domain/model/fax';
import { useQueuedInputs } from '../data/useQueued';

export function useFaxChanges(): (fax: Fax) => Fax {
  const markings = useQueuedInputs('markFax');
  const retries = useQueuedInputs('retryFax');

  return useCallback(
    (fax) => {
      const isRetried = retries.some(
        ({ faxId, failedAttemptId }) => faxId === fax.id && failedAttemptId === fax.attemptId,
      );
      const retried: Fax =
        isRetried && canBeRetried(fax) ? { ...fax, status: 'queued', error: null } : fax;
      return markings
        .filter(({ faxId }) => faxId === fax.id)
        .reduce((marked, { marks }) => ({ ...marked, ...marks }), retried);
    },
    [markings, retries],
  );
}

// ─── Ringing back: how long a caller has waited, and who has them ────────────

import type { ReactNode } from 'react';

import type { RingBack } from '#domain/model/ringBack';
import { useAccount } from '../../context/AccountContext';
import { useRoughNow } from '../../hooks/data/useRoughNow';
import { Words } from '../ui/Words';
import { closingText, handlingText, isOverdue, waitText } from './ringBackText';

export function RingBackStatus({ entry, large }: { entry: RingBack; large?: boolean }): ReactNode {
  const now = useRoughNow();
  const handling = handlingText(entry, useAccount().user.extensionId, now);
  const look = { kind: large ? 'strong' : 'hint', centred: large } as const;

  if (entry.closing) {
    const tone = 'reason' in entry.closing ? 'quiet' : 'success';
    return (
      <Words {...look} tone={tone}>
        {closingText(entry.closing)}
      </Words>
    );
  }
  return (
    <>
      <Words {...look} tone={isOverdue(entry, now) ? 'danger' : 'ink'}>
        {waitText(entry, now)}
      </Words>
      {handling && (
        <Words {...look} tone="accent">
          {handling}
        </Words>
      )}
    </>
  );
}

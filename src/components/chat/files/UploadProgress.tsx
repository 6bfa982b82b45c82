// ─── Component: how far a queued item's files have got ───────────────────────

import type { ReactNode } from 'react';

import type { QueuedItem } from '../../../services/sendQueue/queuedItem';
import { useSendQueueStore } from '../../../stores/sendQueueStore';
import { ProgressBar } from '../../ui/ProgressBar';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

interface UploadProgressProps {
  item: Pick<QueuedItem, 'id' | 'failure'>;
  onCancel?: () => void;
}

export function UploadProgress({ item, onCancel }: UploadProgressProps): ReactNode {
  const percent = useSendQueueStore(({ progress }) => Math.round((progress[item.id] ?? 0) * 100));
  if (item.failure) return null;

  return (
    <Stack across gap="sm">
      <Stack grow>
        <ProgressBar label="Upload" done={percent} total={100} />
      </Stack>
      <Words kind="caption" tone="quiet">
        {percent}%
      </Words>
      {onCancel && <RoundButton icon="close" label="Cancel upload" onPress={onCancel} />}
    </Stack>
  );
}

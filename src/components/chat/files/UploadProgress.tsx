// ─── Component: how far a queued item's files have got ───────────────────────

import type { ReactNode } from 'react';

import type { Unsent } from '../../../services/data/unsent';
import { ProgressBar } from '../../ui/ProgressBar';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

interface UploadProgressProps {
  unsent: Unsent;
  onCancel?: () => void;
}

export function UploadProgress({ unsent, onCancel }: UploadProgressProps): ReactNode {
  const percent = Math.round(unsent.progress * 100);
  if (unsent.failure) return null;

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

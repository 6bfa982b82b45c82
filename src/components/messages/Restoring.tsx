// ─── Component: the ways to restore a deleted voicemail or fax ───────────────

import type { ReactNode } from 'react';

import { KEPT_AFTER_DELETION_DAYS } from '#domain/model/voicemail';
import { useAction } from '../../hooks/data/useAction';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';

interface RestoringProps {
  onRestore(): Promise<void>;
}

export function DeletedNotice({ onRestore }: RestoringProps): ReactNode {
  return (
    <Notice
      tone="warning"
      text={`Deleted. It can be restored for ${KEPT_AFTER_DELETION_DAYS} days.`}
      action={{ label: 'Restore', run: useAction(onRestore).run }}
    />
  );
}

export function RestoreButton({ name, onRestore }: RestoringProps & { name: string }): ReactNode {
  const restore = useAction(onRestore);
  return <RoundButton icon="arrow-undo" label={`Restore ${name}`} onPress={restore.run} />;
}

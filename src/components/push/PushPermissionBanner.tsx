// ─── Component: says so when notifications are not allowed ───────────────────

import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useAction } from '../../hooks/data/useAction';
import { obtainPermission } from '../../services/permissions/permissions';
import { useReadinessStore } from '../../stores/readinessStore';
import { Notice } from '../ui/Notice';

export function PushPermissionBanner(): ReactNode {
  const permission = useReadinessStore(({ notifications }) => notifications);
  const { run } = useAction(() => obtainPermission('notifications'));

  if (permission !== 'denied' && permission !== 'undetermined') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text="Notifications are turned off, so you won’t hear about missed calls or new messages."
      action={Platform.OS === 'web' ? undefined : { label: 'Turn on', run }}
    />
  );
}

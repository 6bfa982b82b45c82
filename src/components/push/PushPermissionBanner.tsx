// ─── Component: says so when notifications are denied ────────────────────────

import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePushPermission } from '../../hooks/push/usePushPermission';
import { Notice } from '../ui/Notice';

export function PushPermissionBanner(): ReactNode {
  if (usePushPermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text="Notifications are turned off, so you won’t hear about missed calls or new messages."
      action={Platform.OS === 'web' ? undefined : { label: 'Turn on', run: openSettings }}
    />
  );
}

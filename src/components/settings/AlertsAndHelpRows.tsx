// ─── Settings: the rows for notifications and the support desk ───────────────

import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkRow } from '../ui/LinkRow';

export function AlertsAndHelpRows(): ReactNode {
  const openLink = useLinkTo();
  return (
    <>
      <LinkRow
        icon="notifications-outline"
        title="Notifications"
        onPress={() => openLink('/my-phone/notifications')}
      />
      <LinkRow icon="help-buoy-outline" title="Support desk" onPress={() => openLink('/support')} />
    </>
  );
}

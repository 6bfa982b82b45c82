// ─── Navigation: the tabs ────────────────────────────────────────────────────

import type { Company } from '#domain/model/company';
import type { IconName } from '../theme/iconName';

export type MessageSegment = 'voicemail' | 'fax' | 'chat' | 'texts';

export type TabParams = {
  Calls: { segment?: 'keypad' | 'recent' | 'missed'; number?: string } | undefined;
  Messages: { segment?: MessageSegment } | undefined;
  Contacts: { group?: 'customers' } | undefined;
  Meetings: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParams;

interface Tab {
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Record<TabName, Tab> = {
  Calls: { path: '', icon: 'call-outline', activeIcon: 'call' },
  Messages: { path: 'messages', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  Contacts: { path: 'contacts', icon: 'people-outline', activeIcon: 'people' },
  Meetings: { path: 'meetings', icon: 'videocam-outline', activeIcon: 'videocam' },
  Settings: { path: 'settings', icon: 'settings-outline', activeIcon: 'settings' },
};

export function tabsOf({ conferencing }: Company): TabName[] {
  return (Object.keys(TABS) as TabName[]).filter((name) => name !== 'Meetings' || conferencing);
}

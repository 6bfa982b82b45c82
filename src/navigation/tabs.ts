// ─── Navigation: the tabs ────────────────────────────────────────────────────

import type { ComponentType } from 'react';

import { later } from '../later/later';
import { CallsTab } from '../screens/calls/CallsTab';
import type { IconName } from '../theme/iconName';

export type MessageSegment = 'voicemail' | 'fax' | 'chat';

export type TabParams = {
  Calls: { segment?: 'keypad' | 'recent' | 'missed'; number?: string } | undefined;
  Messages: { segment?: MessageSegment } | undefined;
  Contacts: undefined;
  Meetings: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParams;

interface Tab {
  path: string;
  screen: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Record<TabName, Tab> = {
  Calls: { path: '', screen: CallsTab, icon: 'call-outline', activeIcon: 'call' },
  Messages: {
    path: 'messages',
    screen: later('MessagesTab'),
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
  },
  Contacts: {
    path: 'contacts',
    screen: later('ContactsTab'),
    icon: 'people-outline',
    activeIcon: 'people',
  },
  Meetings: {
    path: 'meetings',
    screen: later('MeetingsTab'),
    icon: 'videocam-outline',
    activeIcon: 'videocam',
  },
  Settings: {
    path: 'settings',
    screen: later('SettingsTab'),
    icon: 'settings-outline',
    activeIcon: 'settings',
  },
};

// ─── Screen: the Settings tab ────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { TabPage } from '../../components/page/TabPage';

export default function SettingsTab(): ReactNode {
  return <TabPage title="Settings">{null}</TabPage>;
}

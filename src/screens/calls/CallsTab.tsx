// ─── Screen: the Calls tab ───────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { TabPage } from '../../components/page/TabPage';

export default function CallsTab(): ReactNode {
  return <TabPage title="Calls">{null}</TabPage>;
}

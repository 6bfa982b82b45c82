// ─── Screen: the Meetings tab ────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { TabPage } from '../../components/page/TabPage';

export default function MeetingsTab(): ReactNode {
  return <TabPage title="Meetings">{null}</TabPage>;
}

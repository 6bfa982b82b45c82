// ─── Screen: the Contacts tab ────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { TabPage } from '../../components/page/TabPage';

export default function ContactsTab(): ReactNode {
  return <TabPage title="Contacts">{null}</TabPage>;
}

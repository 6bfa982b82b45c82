// ─── Wide layout: the detail pane while nothing is open ──────────────────────

import type { ReactNode } from 'react';

import { Guarded } from '../../components/page/Guarded';
import { OfflineBar } from '../../components/page/OfflineBar';
import { Sky } from '../../components/page/Sky';
import { Switchboard } from '../../components/switchboard/Switchboard';
import { Blank, type BlankProps } from '../../components/ui/Blank';
import { Stack } from '../../components/ui/Stack';
import type { StackState } from '../route';
import { sectionOf, type Section } from './sections';

const INVITATIONS: Record<Exclude<Section, 'Calls'>, BlankProps> = {
  Messages: {
    icon: 'chatbubbles-outline',
    title: 'No message open',
    hint: 'Choose one from the list to read it or listen to it here.',
  },
  Contacts: {
    icon: 'people-outline',
    title: 'No contact open',
    hint: 'Choose somebody from the list to see the ways to reach them.',
  },
  Meetings: {
    icon: 'videocam-outline',
    title: 'No meeting open',
    hint: 'Choose one from the list, or start a new one.',
  },
  Settings: {
    icon: 'settings-outline',
    title: 'No setting open',
    hint: 'Choose one from the list to change it here.',
  },
  Admin: {
    icon: 'business-outline',
    title: 'Your company’s phone system',
    hint: 'Choose a part from the list to see it or change it here.',
  },
};

export function RestingPane({ state }: { state: StackState }): ReactNode {
  const section = sectionOf(state);
  if (section === 'Calls') {
    return (
      <Guarded>
        <Switchboard />
      </Guarded>
    );
  }
  return (
    <Sky>
      <OfflineBar />
      <Stack grow centred>
        <Blank {...INVITATIONS[section]} />
      </Stack>
    </Sky>
  );
}

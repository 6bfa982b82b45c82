// ─── Screen: the company's greetings ─────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { greetingSummary } from '../../../components/admin/sounds/greetingSummary';
import {
  NewGreetingSheet,
  type GreetingPurpose,
} from '../../../components/admin/sounds/NewGreetingSheet';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { PlayButton } from '../../../components/audio/PlayButton';
import { MenuSheet } from '../../../components/ui/MenuSheet';
import { Row } from '../../../components/ui/Row';
import { useCompanyGreetings } from '../../../hooks/admin/useSetUpLists';
import type { IconName } from '../../../theme/iconName';

const PURPOSES: { purpose: GreetingPurpose; icon: IconName; title: string }[] = [
  { purpose: 'welcome', icon: SUBJECT_ICONS.receptionist, title: 'Welcoming callers to a menu' },
  { purpose: 'closed', icon: 'moon-outline', title: 'Saying that you’re closed' },
  { purpose: 'queue', icon: SUBJECT_ICONS.queue, title: 'Asking callers to hold' },
  { purpose: 'voicemail', icon: SUBJECT_ICONS.voicemailBox, title: 'Asking for a message' },
];

export function CompanyGreetingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const [asking, setAsking] = useState(false);
  const [recording, setRecording] = useState<GreetingPurpose | null>(null);
  const greetings = useCompanyGreetings(search);

  return (
    <>
      <ListPage
        title="Greetings"
        list={greetings}
        search={search}
        onSearch={setSearch}
        empty={EXPLANATIONS.greeting}
        add={{ label: 'Add a greeting', run: () => setAsking(true) }}
        renderRow={(greeting) => (
          <Row
            icon={SUBJECT_ICONS.greeting}
            title={greeting.name}
            detail={greetingSummary(greeting)}
            actions={<PlayButton clip={greeting} name={greeting.name} />}
            opens={greeting.id}
            onPress={() => navigate('AdminGreeting', { id: greeting.id })}
          />
        )}
      />
      <MenuSheet
        open={asking}
        title="What is it for?"
        onClose={() => setAsking(false)}
        items={PURPOSES.map(({ purpose, ...item }) => ({
          ...item,
          run: () => setRecording(purpose),
        }))}
      />
      <NewGreetingSheet
        open={recording !== null}
        purpose={recording ?? 'welcome'}
        onClose={() => setRecording(null)}
      />
    </>
  );
}

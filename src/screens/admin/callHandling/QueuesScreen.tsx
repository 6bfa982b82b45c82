// ─── Screen: the company's call queues ───────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useQueues } from '../../../hooks/admin/useSetUpLists';
import { countText } from '../../../utils/countText';

const HOW_IT_RINGS = { simultaneous: 'rung all at once', rotating: 'rung in turn' };

export function QueuesScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const queues = useQueues(search);

  return (
    <ListPage
      title="Queues"
      list={queues}
      search={search}
      onSearch={setSearch}
      empty={EXPLANATIONS.queue}
      add={{ label: 'Add a queue', run: () => navigate('AdminQueue') }}
      renderRow={({ id, name, memberExtensionIds, strategy }) => (
        <LinkRow
          icon={SUBJECT_ICONS.queue}
          title={name}
          detail={`${countText(memberExtensionIds.length, 'person', 'people')}, ${HOW_IT_RINGS[strategy]}`}
          onPress={() => navigate('AdminQueue', { id })}
        />
      )}
    />
  );
}

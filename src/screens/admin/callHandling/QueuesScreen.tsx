// ─── Screen: the company's call queues ───────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useHeadcount } from '../../../hooks/admin/useHeadcount';
import { useQueues } from '../../../hooks/admin/useSetUpLists';

const HOW_IT_RINGS = { simultaneous: 'rung all at once', rotating: 'rung in turn' };

export function QueuesScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const queues = useQueues(search);
  const headcount = useHeadcount();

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
          detail={`${headcount(memberExtensionIds)}, ${HOW_IT_RINGS[strategy]}`}
          opens={id}
          onPress={() => navigate('AdminQueue', { id })}
        />
      )}
    />
  );
}

// ─── Screen: everyone in the company ─────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ListPage } from '../../../components/admin/ListPage';
import { PersonRow } from '../../../components/admin/people/PersonRow';
import type { BlankProps } from '../../../components/ui/Blank';
import { Button } from '../../../components/ui/Button';
import { Segments, type Segment } from '../../../components/ui/Segments';
import { usePeople, type PeopleGroup } from '../../../hooks/admin/usePeople';

const GROUPS: Segment<PeopleGroup>[] = [
  { value: 'everyone', label: 'All' },
  { value: 'invited', label: 'Pending' },
  { value: 'noExtension', label: 'No extension' },
];

const EMPTY: Record<PeopleGroup, BlankProps> = {
  everyone: {
    icon: 'people-outline',
    title: 'Nobody here yet',
    hint: 'Invite your first colleague.',
  },
  invited: {
    icon: 'mail-open-outline',
    title: 'No invitations pending',
    hint: 'Everyone you invited has signed in.',
  },
  noExtension: {
    icon: 'checkmark-done-outline',
    title: 'Everyone has an extension',
    hint: 'They can all make and take calls.',
  },
};

export function PeopleScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<PeopleGroup>('everyone');
  const people = usePeople(group, search);

  return (
    <ListPage
      title="People"
      list={people}
      search={search}
      onSearch={setSearch}
      filters={
        <Segments<PeopleGroup> label="Show" segments={GROUPS} value={group} onChange={setGroup} />
      }
      empty={EMPTY[group]}
      add={{ label: 'Invite someone', run: () => navigate('AdminInvite') }}
      otherWayToAdd={
        <Button
          look="glass"
          icon="grid-outline"
          label="Import a spreadsheet"
          onPress={() => navigate('AdminImport')}
        />
      }
      renderRow={(user) => (
        <PersonRow user={user} onPress={() => navigate('AdminPerson', { id: user.id })} />
      )}
    />
  );
}

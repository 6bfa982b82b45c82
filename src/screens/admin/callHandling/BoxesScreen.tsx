// ─── Screen: the company's shared voicemail boxes ────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useHeadcount } from '../../../hooks/admin/useHeadcount';
import { useSharedBoxes } from '../../../hooks/admin/useSetUpLists';

export function BoxesScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const boxes = useSharedBoxes(search);
  const headcount = useHeadcount();

  return (
    <ListPage
      title="Voicemail boxes"
      list={boxes}
      search={search}
      onSearch={setSearch}
      empty={EXPLANATIONS.voicemailBox}
      add={{ label: 'Add a shared box', run: () => navigate('AdminBox') }}
      renderRow={({ id, name, memberExtensionIds }) => (
        <LinkRow
          icon={SUBJECT_ICONS.voicemailBox}
          title={name}
          detail={`Heard by ${headcount(memberExtensionIds)}`}
          opens={id}
          onPress={() => navigate('AdminBox', { id })}
        />
      )}
    />
  );
}

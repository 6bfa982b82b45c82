// ─── Screen: every extension ─────────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Monogram } from '../../../components/ui/Monogram';
import { useAllExtensions } from '../../../hooks/directory/useDirectory';

export function ExtensionsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const extensions = useAllExtensions(search);

  return (
    <ListPage
      title="Extensions"
      list={extensions}
      search={search}
      onSearch={setSearch}
      empty={EXPLANATIONS.extension}
      add={{ label: 'Add an extension', run: () => navigate('AdminExtension') }}
      renderRow={({ id, name, number, userId }) => (
        <LinkRow
          title={name}
          detail={userId ? `Ext. ${number}` : `Ext. ${number} · Spare, nobody uses it`}
          leading={<Monogram name={name} icon={userId ? undefined : 'keypad'} />}
          opens={id}
          onPress={() => navigate('AdminExtension', { id })}
        />
      )}
    />
  );
}

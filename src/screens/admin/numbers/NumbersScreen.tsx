// ─── Screen: the company's phone numbers ─────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { NumberRow } from '../../../components/admin/numbers/NumberRow';
import { useCompanyNumbers } from '../../../hooks/admin/useSetUpLists';

export function NumbersScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const numbers = useCompanyNumbers(search);

  return (
    <ListPage
      title="Phone numbers"
      list={numbers}
      search={search}
      onSearch={setSearch}
      empty={EXPLANATIONS.number}
      add={{ label: 'Get a number', run: () => navigate('AdminFreeNumbers') }}
      renderRow={(number) => (
        <NumberRow number={number} onPress={() => navigate('AdminNumber', { id: number.id })} />
      )}
    />
  );
}

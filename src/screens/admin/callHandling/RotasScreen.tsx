// ─── Screen: the company’s on-call rotas ─────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { Rota } from '#domain/model/rota';
import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useRotas } from '../../../hooks/admin/useSetUpLists';
import { useExtension } from '../../../hooks/directory/useExtension';
import { useTurn } from '../../../hooks/rota/useTurn';
import { untilText } from '../../../utils/timeText';

function RotaRow({ rota }: { rota: Rota }): ReactNode {
  const { navigate } = useNavigation();
  const { extensionId, until } = useTurn(rota);
  const person = useExtension(extensionId).row;
  const who = person?.userId === null ? 'Nobody' : (person?.name ?? '…');
  return (
    <LinkRow
      icon={SUBJECT_ICONS.rota}
      title={rota.name}
      detail={`${who} is on call ${until ? untilText(until) : 'every week'}`}
      opens={rota.id}
      onPress={() => navigate('AdminRota', { id: rota.id })}
    />
  );
}

export function RotasScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  return (
    <ListPage
      title="On-call rotas"
      list={useRotas(search)}
      search={search}
      onSearch={setSearch}
      empty={EXPLANATIONS.rota}
      add={{ label: 'Add a rota', run: () => navigate('AdminRota') }}
      renderRow={(rota) => <RotaRow rota={rota} />}
    />
  );
}

// ─── Screen: the company's auto-receptionists ────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { AutoReceptionist } from '#domain/model/callHandling';
import { displayNumber } from '#domain/phoneDisplay';
import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useAccount } from '../../../context/AccountContext';
import { useReceptionists } from '../../../hooks/admin/useSetUpLists';
import { countText } from '../../../utils/countText';
import { openingHoursText } from '../../../utils/scheduleText';

function summaryOf(
  { numberId, menu, openingHours, followsCompanyHours }: AutoReceptionist,
  country: string,
): string {
  const number = numberId ? displayNumber(numberId, country) : 'No number of its own';
  const hours = followsCompanyHours
    ? 'The company’s hours'
    : openingHoursText(openingHours) || 'Open at all hours';
  return `${number} · ${countText(menu.length, 'choice')}\n${hours}`;
}

export function ReceptionistsScreen(): ReactNode {
  const { country } = useAccount().company;
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const receptionists = useReceptionists(search);

  return (
    <ListPage
      title="Receptionists"
      list={receptionists}
      search={search}
      onSearch={setSearch}
      empty={EXPLANATIONS.receptionist}
      add={{ label: 'Add a receptionist', run: () => navigate('AdminReceptionist') }}
      renderRow={(receptionist) => (
        <LinkRow
          icon={SUBJECT_ICONS.receptionist}
          title={receptionist.name}
          detail={summaryOf(receptionist, country)}
          opens={receptionist.id}
          onPress={() => navigate('AdminReceptionist', { id: receptionist.id })}
        />
      )}
    />
  );
}

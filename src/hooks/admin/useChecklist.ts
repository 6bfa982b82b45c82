// ─── Hook: how far a new company has got ─────────────────────────────────────

import { useNavigation } from '@react-navigation/native';

import { sharedNumbers } from '#domain/queries/directory';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';
import { usePeople } from './usePeople';
import { useCompanyNumbers, useReceptionists } from './useSetUpLists';

export interface ChecklistStep {
  title: string;
  detail: string;
  done: boolean;
  open(): void;
}

/** Empty until it is known, so that a company which is set up never glimpses it. */
export function useChecklist(): ChecklistStep[] {
  const { user, company } = useAccount();
  const { navigate } = useNavigation();
  const people = usePeople('everyone');
  const numbers = useCompanyNumbers();
  const receptionists = useReceptionists();
  const mainNumbers = useLiveList(sharedNumbers(company.id));
  if (
    [people, numbers, receptionists, mainNumbers].some(({ loading, failure }) => loading || failure)
  )
    return [];

  const receptionist = receptionists.rows.find(({ numberId }) => numberId) ?? receptionists.rows[0];
  const openReceptionist = (): void => navigate('AdminReceptionist', { id: receptionist?.id });
  const isAnswered = mainNumbers.rows.length > 0;

  return [
    {
      title: 'Give yourself an extension',
      detail: 'The short number that rings your phone.',
      done: user.extensionId !== null,
      open: () => navigate('AdminPerson', { id: user.id }),
    },
    {
      title: 'Invite your team',
      detail: 'One by one, or all at once from a spreadsheet.',
      done: people.rows.length > 1,
      open: () => navigate('AdminPeople'),
    },
    {
      title: 'Choose your main number',
      detail: 'The one that customers will call.',
      done: numbers.rows.length > 0,
      open: () => navigate(numbers.rows.length > 0 ? 'AdminNumbers' : 'AdminFreeNumbers'),
    },
    {
      title: 'Decide how it’s answered',
      detail: 'A menu that sends callers to the right people.',
      done: isAnswered,
      open: openReceptionist,
    },
    {
      title: 'Record your welcome',
      detail: 'Tell callers which key to press.',
      done: isAnswered && receptionist?.greetingId !== null,
      open: openReceptionist,
    },
  ];
}

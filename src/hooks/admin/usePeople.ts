// ─── Hook: the company's people, searched by name or address ─────────────────

import type { User } from '#domain/model/user';
import {
  invitedPeople,
  peopleByName,
  peopleWithoutExtension,
  peopleWithSearchKey,
} from '#domain/queries/admin';
import { sortedAsStored } from '#domain/storedFormat';
import { useAccount } from '../../context/AccountContext';
import type { LiveRows } from '../data/useLiveList';
import { useSearchedList } from '../data/useSearchedList';

const GROUPS = {
  everyone: { query: peopleByName, includes: () => true },
  invited: { query: invitedPeople, includes: (user: User) => user.invitedAt !== null },
  noExtension: { query: peopleWithoutExtension, includes: (user: User) => !user.extensionId },
};

export type PeopleGroup = keyof typeof GROUPS;

function textOf({ displayName, email }: User): string {
  return `${displayName} ${email}`;
}

export function usePeople(group: PeopleGroup, search: string = ''): LiveRows<User> {
  const { company } = useAccount();
  const { query, includes } = GROUPS[group];
  const people = useSearchedList(
    {
      all: sortedAsStored(company, query(company.id), 'displayName'),
      withKey: (key) =>
        sortedAsStored(company, peopleWithSearchKey(company.id, key), 'displayName'),
      textOf,
    },
    search,
  );
  // A search of a long list looks through the whole company.
  return { ...people, rows: people.rows.filter(includes) };
}

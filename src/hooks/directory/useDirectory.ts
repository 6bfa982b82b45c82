// ─── Hook: the company's extensions, searched by name or number ──────────────

import type { Extension } from '#domain/model/extension';
import { extensionsByName, extensionsWithSearchKey } from '#domain/queries/directory';
import { useAccount } from '../../context/AccountContext';
import type { LiveRows } from '../data/useLiveList';
import { useSearchedList } from '../data/useSearchedList';

function textOf({ name, number }: Extension): string {
  return `${name} ${number}`;
}

export function useDirectory(search: string): LiveRows<Extension> {
  const { company } = useAccount();
  return useSearchedList(
    {
      all: extensionsByName(company.id),
      withKey: (key) => extensionsWithSearchKey(company.id, key),
      textOf,
    },
    search,
  );
}

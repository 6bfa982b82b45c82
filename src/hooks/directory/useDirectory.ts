// ─── Hooks: the company's extensions, searched by name or number ─────────────

import { useMemo } from 'react';

import type { Extension } from '#domain/model/extension';
import { isListed } from '#domain/people';
import { extensionsByName, extensionsWithSearchKey } from '#domain/queries/directory';
import { sortedAsStored } from '#domain/storedFormat';
import { useAccount } from '../../context/AccountContext';
import type { LiveRows } from '../data/useLiveList';
import { useSearchedList } from '../data/useSearchedList';

function textOf({ name, number }: Extension): string {
  return `${name} ${number}`;
}

/** Includes those that leavers have left behind. */
export function useAllExtensions(search: string): LiveRows<Extension> {
  const { company } = useAccount();
  return useSearchedList(
    {
      all: sortedAsStored(company, extensionsByName(company.id), 'name'),
      withKey: (key) => sortedAsStored(company, extensionsWithSearchKey(company.id, key), 'name'),
      textOf,
    },
    search,
  );
}

export function useDirectory(search: string): LiveRows<Extension> {
  const all = useAllExtensions(search);
  return useMemo(() => ({ ...all, rows: all.rows.filter(isListed) }), [all]);
}

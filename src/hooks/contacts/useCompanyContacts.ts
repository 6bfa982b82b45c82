// ─── Hook: the directory, searched by name, extension or direct line ─────────

import { readDialString } from '#domain/dialling';
import type { Extension } from '#domain/model/extension';
import { isListed } from '#domain/people';
import { useAccount } from '../../context/AccountContext';
import type { LiveRows } from '../data/useLiveList';
import { useDirectory } from '../directory/useDirectory';
import { useDirectLineHolder } from './useDirectLineHolder';

export function useCompanyContacts(search: string): LiveRows<Extension> {
  const read = readDialString(search, useAccount().company.country);
  const holder = useDirectLineHolder(read.kind === 'external' ? read.e164 : null);
  const directory = useDirectory(search);
  return holder && isListed(holder) ? { ...directory, rows: [holder], hasMore: false } : directory;
}

// ─── Hook: recent people and teammates, then the directory ───────────────────

import { useMemo, useState } from 'react';

import type { Extension } from '#domain/model/extension';
import { isListed } from '#domain/people';
import { recentCalls } from '#domain/queries/calls';
import { extensionsNumbered } from '#domain/queries/contacts';
import { useAccount } from '../../context/AccountContext';
import { withoutRepeats } from '../../utils/withoutRepeats';
import { useCompanyContacts } from '../contacts/useCompanyContacts';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useExtensionsAmong } from '../directory/useExtensionsAmong';
import { useOwnQueues } from '../queues/useOwnQueues';
import { useMyBoxes } from '../voicemail/useMyBoxes';

interface SwitchboardColleagues extends LiveRows<Extension> {
  /** How many of the first rows are teammates and recent people. */
  closestCount: number;
}

const MOST_TEAMMATES = 15;
const CALLS_CONSIDERED = 8;

/** Those who share a queue or a voicemail box with the user, and whose calls they may pick up. */
function useTeammates(): Extension[] {
  const { extensionId } = useAccount().user;
  const groups = [...useOwnQueues().rows, ...useMyBoxes().rows];
  const ids = new Set(groups.flatMap(({ memberExtensionIds }) => memberExtensionIds));
  const others = [...ids].filter((id) => id !== extensionId);
  return useExtensionsAmong(others.slice(0, MOST_TEAMMATES)).rows;
}

/** As they were when the switchboard opened, so that no row moves under a click meant for it. */
function useRecentColleagues(): Extension[] {
  const { company, extension } = useAccount();
  const [numbers, setNumbers] = useState<string[]>();
  const calls = useLiveList(extension && recentCalls(company.id, extension.id), CALLS_CONSIDERED);
  if (!numbers && !calls.loading) {
    const dialled = new Set(calls.rows.map(({ remoteE164 }) => remoteE164));
    setNumbers([...dialled].filter((number) => /^\d+$/.test(number)));
  }
  return useLiveList(numbers?.length ? extensionsNumbered(company.id, numbers) : null).rows;
}

export function useSwitchboardColleagues(search: string): SwitchboardColleagues {
  const { extensionId } = useAccount().user;
  const directory = useCompanyContacts(search);
  const teammates = useTeammates();
  const recent = useRecentColleagues();

  return useMemo(() => {
    const isColleague = (each: Extension): boolean => isListed(each) && each.id !== extensionId;
    const closest = search.trim()
      ? []
      : withoutRepeats([...teammates, ...recent]).filter(isColleague);
    closest.sort((one, other) => one.name.localeCompare(other.name));
    const rows = withoutRepeats([...closest, ...directory.rows.filter(isColleague)]);
    return { ...directory, rows, closestCount: closest.length };
  }, [directory, teammates, recent, search, extensionId]);
}

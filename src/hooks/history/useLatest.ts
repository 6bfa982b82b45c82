// ─── Hooks: the last contact and the last note of some numbers ───────────────

import type { LastContact, Note } from '#domain/model/history';
import { lastContactsWith, notesAbout } from '#domain/queries/history';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';

export function useLastContact(numbers: string[] | null): LastContact | undefined {
  const { company } = useAccount();
  return useLiveList(numbers && lastContactsWith(company.id, numbers), 1).rows[0];
}

export function useLastNote(numbers: string[] | null): Note | undefined {
  const { company } = useAccount();
  return useLiveList(numbers && notesAbout(company.id, numbers), 1).rows[0];
}

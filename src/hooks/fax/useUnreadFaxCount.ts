// ─── Hook: how many faxes are unread ─────────────────────────────────────────

import { unreadFaxes } from '#domain/queries/fax';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';
import { useFaxChanges } from './useFaxChanges';

/** One more than a badge can show. */
const MOST_COUNTED = 100;

export function useUnreadFaxCount(): number {
  const { company, extension } = useAccount();
  const { rows } = useLiveList(extension && unreadFaxes(company.id, extension.id), MOST_COUNTED);
  return rows.map(useFaxChanges()).filter(({ read, deleted }) => !read && !deleted).length;
}

// ─── Hook: how many faxes are unread ─────────────────────────────────────────

import { unreadFaxes } from '#domain/queries/fax';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';

/** One more than a badge can show. */
const MOST_COUNTED = 100;

export function useUnreadFaxCount(): number {
  const { company, extension } = useAccount();
  const { rows } = useLiveList(extension && unreadFaxes(company.id, extension.id), MOST_COUNTED);
  return rows.length;
}

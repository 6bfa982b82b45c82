// ─── Hook: how many faxes are unread ─────────────────────────────────────────

import { unreadFaxes } from '#domain/queries/fax';
import { useAccount } from '../../context/AccountContext';
import { MOST_COUNTED } from '../../utils/badgeCount';
import { useLiveList } from '../data/useLiveList';

export function useUnreadFaxCount(): number {
  const { company, extension } = useAccount();
  const { rows } = useLiveList(extension && unreadFaxes(company.id, extension.id), MOST_COUNTED);
  return rows.length;
}

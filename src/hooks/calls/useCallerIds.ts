// ─── Hook: the business numbers that this user may show ──────────────────────

import { defaultCallerId } from '#domain/callerId';
import type { PhoneNumber } from '#domain/model/phoneNumber';
import { directNumbers, sharedNumbers } from '#domain/queries/directory';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';

export interface CallerIds {
  /** The user's own first, then the company's. */
  numbers: PhoneNumber[];
  current: PhoneNumber | undefined;
  loading: boolean;
}

const MOST_OF_EACH_KIND = 100;

export function useCallerIds(): CallerIds {
  const { company, user } = useAccount();
  const ownQuery = user.extensionId ? directNumbers(company.id, user.extensionId) : null;
  const own = useLiveList(ownQuery, MOST_OF_EACH_KIND);
  const shared = useLiveList(sharedNumbers(company.id), MOST_OF_EACH_KIND);

  const numbers = [...own.rows, ...shared.rows];
  const loading = own.loading || shared.loading;
  // With half the list, the default could be a number that the user did not choose.
  const current = loading ? undefined : defaultCallerId(numbers, user.preferences.callerId);
  return { numbers, current, loading };
}

// ─── Hook: the company's conference numbers ──────────────────────────────────

import type { PhoneNumber } from '#domain/model/phoneNumber';
import { dialInNumbers } from '#domain/queries/meetings';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useDialInNumbers(): LiveRows<PhoneNumber> {
  return useLiveList(dialInNumbers(useAccount().company.id));
}

// ─── Hook: the number on which the user receives faxes ───────────────────────

import { displayNumber } from '#domain/phoneDisplay';
import { faxNumbersOf } from '#domain/queries/fax';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';

export function useOwnFaxNumber(): string | undefined {
  const { company, extension } = useAccount();
  const [number] = useLiveList(extension && faxNumbersOf(company.id, extension.id), 1).rows;
  return number && displayNumber(number.e164, company.country);
}

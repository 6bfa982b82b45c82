// ─── Hook: the extension that a business number rings ────────────────────────

import type { Extension } from '#domain/model/extension';
import { directLineNumbered, directLines } from '#domain/queries/contacts';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';
import { useExtension } from '../directory/useExtension';

/** In most companies every direct line fits one page, so all callers share a single listener. */
export function useDirectLineHolder(e164: string | null): Extension | null {
  const { company } = useAccount();
  const firstPage = useLiveList(e164 ? directLines(company.id) : null);
  const exact = useLiveList(
    e164 && firstPage.hasMore ? directLineNumbered(company.id, e164) : null,
  );
  const line = [...firstPage.rows, ...exact.rows].find((number) => number.e164 === e164);
  return useExtension(line?.assignedTo).row;
}

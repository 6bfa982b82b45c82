// ─── Hook: the on-call rotas that the user is on ─────────────────────────────

import type { Rota } from '#domain/model/rota';
import { rotasOfMember } from '#domain/queries/rotas';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useMyRotas(): LiveRows<Rota> {
  const { company, extension } = useAccount();
  return useLiveList(extension && rotasOfMember(company.id, extension.id));
}

// ─── Hook: the company’s closure, for as long as it lasts ────────────────────

import { unlessEnded, type Closure } from '#domain/model/calendar';
import { useAccount } from '../../context/AccountContext';
import { useNowAcross } from '../data/useNowAcross';

export function useClosure(): Closure | undefined {
  const { closure } = useAccount().company;
  return unlessEnded(closure, useNowAcross(closure?.until));
}

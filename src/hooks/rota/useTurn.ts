// ─── Hook: who is on call for a rota now, and until when ─────────────────────

import { turnAt, type Turn, type Turns } from '#domain/rotaWeeks';
import { useAccount } from '../../context/AccountContext';
import { useRoughNow } from '../data/useRoughNow';

export function useTurn(rota: Turns): Turn {
  return turnAt(rota, useRoughNow(), useAccount().company.timeZone);
}

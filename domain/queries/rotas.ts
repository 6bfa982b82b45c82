// ─── Queries: on-call rotas ──────────────────────────────────────────────────

import type { Query } from '../collection';
import { rotasOf, type Rota } from '../model/rota';

export function rotasByName(companyId: string): Query<Rota> {
  return { from: rotasOf(companyId), orderBy: [['name', 'asc']] };
}

export function rotasOfMember(companyId: string, extensionId: string): Query<Rota> {
  return {
    from: rotasOf(companyId),
    where: [['memberExtensionIds', 'array-contains', extensionId]],
  };
}

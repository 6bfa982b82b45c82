// ─── Model: an on-call rota ──────────────────────────────────────────────────

import type { z } from 'zod';

import { companyCollection } from '../collection';
import type { rotaSchema } from '../schemas/rota';

/** Together they stay within MAX_BOX_MEMBERS. */
export const MAX_ROTA_TURNS = 20;
export const MAX_ROTA_BACKUPS = 5;
export const MAX_ROTA_SWAPS = 25;

export type RotaSettings = z.infer<typeof rotaSchema>;

export interface Rota extends RotaSettings {
  companyId: string;
  /** Everybody whom it names. */
  memberExtensionIds: string[];
  /** Made with the rota, and heard by its members. */
  boxId: string;
}

export const rotasOf = companyCollection<Rota>('rotas');

export function membersOfRota({
  turnExtensionIds,
  backupExtensionIds,
  swaps,
}: RotaSettings): string[] {
  const swappedIn = swaps.map(({ extensionId }) => extensionId);
  return [...new Set([...turnExtensionIds, ...swappedIn, ...backupExtensionIds])];
}

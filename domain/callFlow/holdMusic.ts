// ─── Call flow: the name by which the switch looks up a company's music ──────

import type { Company } from '../model/company';
import { idField } from '../schemas/fields';
import type { MusicClass } from '../switchContract/steps';

const STOCK_MUSIC: MusicClass = 'default';

/** It names the track too, so that a switch which remembers a class still notices a change. */
export function musicClassOf({ id, defaultMusicOnHoldId }: Company): MusicClass {
  return defaultMusicOnHoldId ? `${id}_${defaultMusicOnHoldId}` : STOCK_MUSIC;
}

export function readMusicClass(name: string): { companyId: string; musicId: string } | undefined {
  const [companyId, musicId] = name.split('_').map((part) => idField.safeParse(part).data);
  return companyId && musicId ? { companyId, musicId } : undefined;
}

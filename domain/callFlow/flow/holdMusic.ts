// ─── Call flow: the music that a company's callers hear on hold ──────────────

import { companyScope, isInScope } from '../../mediaKeys';
import { musicOnHoldOf } from '../../model/audio';
import { STOCK_MUSIC, type Music } from '../../switchContract/steps';
import { companyOf, findOwn, type Flow } from './flow';

export async function holdMusicOf(flow: Flow): Promise<Music> {
  const { id, defaultMusicOnHoldId } = await companyOf(flow);
  const track = await findOwn(flow, musicOnHoldOf, defaultMusicOnHoldId);
  if (!track || !isInScope(track.mediaKey, companyScope(id))) return STOCK_MUSIC;
  return flow.setup.urlOf(track.mediaKey, id);
}

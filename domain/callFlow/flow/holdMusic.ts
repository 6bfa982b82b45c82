// ─── Call flow: the music that a company's callers hear on hold ──────────────

import { companyScope, isInScope } from '../../mediaKeys';
import { musicOnHoldOf, type MusicOnHold } from '../../model/audio';
import { STOCK_MUSIC, type Music } from '../../switchContract/steps';
import { companyOf, findOwn, type Flow } from './flow';

export async function holdTrackOf(flow: Flow): Promise<MusicOnHold | undefined> {
  return findOwn(flow, musicOnHoldOf, (await companyOf(flow)).defaultMusicOnHoldId);
}

export async function holdMusicOf(flow: Flow): Promise<Music> {
  const id = flow.call.companyId;
  const track = await holdTrackOf(flow);
  if (!track || !isInScope(track.mediaKey, companyScope(id))) return STOCK_MUSIC;
  return flow.setup.urlOf(track.mediaKey, id);
}

// ─── Calls: answering the switch's look-ups of a company's hold music ────────

import { readMusicClass } from '#domain/callFlow/holdMusic';
import { companyScope, isInScope } from '#domain/mediaKeys';
import { musicOnHoldOf } from '#domain/model/audio';
import { findRow } from '../core/database';
import { urlForSwitch } from '../media/objectStore';

async function trackUrl(className: string): Promise<string | undefined> {
  const ids = readMusicClass(className);
  if (!ids) return undefined;

  const { companyId, musicId } = ids;
  const music = await findRow(musicOnHoldOf(companyId), musicId);
  if (!music || !isInScope(music.mediaKey, companyScope(companyId))) return undefined;
  return urlForSwitch(music.mediaKey, companyId);
}

/** One form-encoded row, as Asterisk's realtime curl driver reads it. None means the stock music. */
export async function lookUpMusic(table: 'class' | 'entry', name: string): Promise<string> {
  const entry = await trackUrl(name);
  if (!entry) return '';

  const row: Record<string, string> =
    table === 'class' ? { name, mode: 'playlist' } : { name, position: '0', entry };
  return `${new URLSearchParams(row)}\n`;
}

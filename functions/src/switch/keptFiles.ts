// ─── Switch: what it keeps on disk until the server has it ───────────────────

import type { SwitchControl } from '../../../domain/switchContract/commands';
import { switchEventSchema } from '../../../domain/switchContract/events';
import { logFailure } from '../core/log';
import { ami } from './ami';
import { ari, NOT_FOUND } from './ari';

const RECORDINGS = ['recordings', 'stored'];
const DOWNLOAD_TIMEOUT_MS = 45_000;
const KEPT_FAMILY = 'kept';

export function readRecording(name: string): Promise<Uint8Array | undefined> {
  const options = { tolerate: NOT_FOUND, timeoutMs: DOWNLOAD_TIMEOUT_MS };
  return ari('GET', [...RECORDINGS, name, 'file'], options);
}

export async function removeRecording(name: string): Promise<void> {
  await ari('DELETE', [...RECORDINGS, name], { tolerate: NOT_FOUND });
}

export const keptEvents: SwitchControl['keptEvents'] = async () => {
  const { rows } = await ami('DBGetTree', { Family: KEPT_FAMILY });
  return rows.flatMap(({ Key, Val }) => {
    if (!Key) return [];
    const name = Key.replace(`/${KEPT_FAMILY}/`, '');
    const parsed = switchEventSchema.safeParse(Object.fromEntries(new URLSearchParams(Val)));
    if (parsed.success) return [{ name, event: parsed.data }];

    logFailure('A kept event is unreadable', parsed.error, { keptAs: name });
    return [];
  });
};

export async function removeKeptEvent(name: string): Promise<void> {
  await ami('DBDel', { Family: KEPT_FAMILY, Key: name });
}

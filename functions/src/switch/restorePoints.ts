// ─── Switch: its note of how far its accounts have been restored ─────────────

import type { DeviceKind } from '#domain/model/sipAccount';
import type { RestorePoint } from '#domain/switchContract/commands';
import { SETTINGS_VERSION } from './accounts';
import { ami } from './ami';

const FAMILY = 'restored';

interface Note {
  version: string;
  point: RestorePoint;
}

export async function readRestorePoint(
  controlUrl: string,
  kind: DeviceKind,
): Promise<RestorePoint | undefined> {
  const { rows } = await ami(controlUrl, 'DBGetTree', { Family: FAMILY });
  const text = rows.find(({ Key }) => Key === `/${FAMILY}/${kind}`)?.Val;
  const note: Note | undefined = text && JSON.parse(text);
  return note?.version === SETTINGS_VERSION ? note.point : undefined;
}

export async function writeRestorePoint(
  controlUrl: string,
  kind: DeviceKind,
  point: RestorePoint,
): Promise<void> {
  const note: Note = { version: SETTINGS_VERSION, point };
  await ami(controlUrl, 'DBPut', { Family: FAMILY, Key: kind, Val: JSON.stringify(note) });
}

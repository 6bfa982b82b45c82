// ─── Test support: filling the emulator with many rows ───────────────────────

import './environment';

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Firestore } from 'firebase-admin/firestore';

import { localUrl, PROJECT_ID } from '#dev/addresses';
import { inGroupsOf } from '#domain/admin/groups';
import type { Collection, Identified } from '#domain/collection';
import { database } from './server';

const ROWS_PER_BATCH = 2500;

export async function putRows(
  { path }: Collection<unknown>,
  rows: Identified[],
  into: Firestore = database,
): Promise<void> {
  for (const group of inGroupsOf(ROWS_PER_BATCH, rows)) {
    const batch = into.batch();
    for (const row of group) batch.set(into.doc(`${path}/${row.id}`), row);
    await batch.commit();
  }
}

async function askEmulator(project: string, action: string, details: object): Promise<void> {
  const response = await fetch(
    `${localUrl('firestore')}/emulator/v1/projects/${project}:${action}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ database: `projects/${project}/databases/(default)`, ...details }),
    },
  );
  if (!response.ok) throw new Error(`The emulator did not ${action} the rows.`);
}

/**
 * By way of another project, since an import fires no trigger. With triggers merely switched off,
 * the emulator still spends minutes posting an event for each row.
 */
export async function withoutTriggers(fill: (into: Firestore) => Promise<unknown>): Promise<void> {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  await fill(new Firestore({ projectId }));

  const folder = await mkdtemp(join(tmpdir(), 'rows-'));
  try {
    await askEmulator(projectId, 'export', { export_directory: folder, export_name: 'rows' });
    const exported = join(folder, 'rows', 'rows.overall_export_metadata');
    await askEmulator(PROJECT_ID, 'import', { export_directory: exported });
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const putRowsWithoutTriggers = (collection: Collection<unknown>, rows: Identified[]) =>
  withoutTriggers((into) => putRows(collection, rows, into));

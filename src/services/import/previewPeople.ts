// ─── Service: what importing a list of people would do ───────────────────────

import type { ImportRow, ReadyRow } from '#domain/admin/importPlan';
import { readPeople } from '#domain/admin/peopleList';
import { countText } from '../../utils/countText';
import { perform } from '../server';
import {
  batchesOf,
  inLineOrder,
  type ListedRow,
  type ListPreview,
  type PickedList,
} from './listImport';

function listedAsReady(row: ReadyRow): ListedRow {
  const role = row.role === 'admin' ? ' · Admin' : '';
  const detail = `Ext. ${row.extensionNumber}${role} · ${row.email}`;
  return { line: row.line, title: row.displayName, detail };
}

function listedAsPresent({ line, displayName, email }: ImportRow): ListedRow {
  return { line, title: displayName, detail: `${email} · Stays as they are` };
}

export async function previewPeople({ table, headings }: PickedList): Promise<ListPreview> {
  const read = readPeople(table, headings);
  const { ready, alreadyHere, unsent, bad } = await perform('previewImport', { rows: read.rows });
  const admins = ready.filter(({ role }) => role === 'admin').length;
  return {
    ready: ready.map(listedAsReady),
    alreadyHere: alreadyHere.map(listedAsPresent),
    bad: inLineOrder(read.bad, bad),
    warnings: admins > 0 ? [`The list includes ${countText(admins, 'admin')}.`] : [],
    confirmLabel:
      ready.length > 0
        ? `Add and invite ${countText(ready.length, 'person', 'people')}`
        : `Send ${countText(unsent.length, 'unsent invitation')}`,
    batches: batchesOf([...ready, ...unsent], (rows) => perform('importPeople', { rows })),
  };
}

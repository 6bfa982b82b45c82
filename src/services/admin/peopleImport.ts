// ─── Service: previewing and importing a list of people ──────────────────────

import { fromByteArray } from 'base64-js';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { inGroupsOf } from '#domain/admin/groups';
import { IMPORT_BATCH_SIZE, MAX_LIST_BYTES, type BadRow } from '#domain/admin/importPlan';
import { findHeadings, type Headings, type Table } from '#domain/admin/listColumns';
import { readPeople } from '#domain/admin/peopleList';
import type { ImportOutcome, ImportPreview } from '#domain/api/admin/people';
import { Refusal } from '#domain/refusal';
import { fileShelf } from '../media/fileShelf';
import { perform } from '../server';

export interface PickedList {
  fileName: string;
  table: Table;
  headings: Headings;
}

export type PreviewedList = PickedList & ImportPreview;

export interface ImportProgress extends ImportOutcome {
  rowsDone: number;
  rowsInAll: number;
}

function inLineOrder(...lists: BadRow[][]): BadRow[] {
  return lists.flat().sort((one, other) => one.line - other.line);
}

async function bytesOf({ uri, name }: DocumentPickerAsset): Promise<Uint8Array> {
  const blob = await fileShelf.open(uri, 'text/csv');
  if (blob.size > MAX_LIST_BYTES) {
    throw new Refusal('invalid-argument', `“${name}” is too large to be a list of people.`);
  }
  return new Uint8Array(await blob.arrayBuffer());
}

/** Null when the admin chose no file. */
export async function pickList(): Promise<PickedList | null> {
  // Any type is offered, since phones disagree about what a CSV file's is.
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return null;

  const bytes = await bytesOf(file).finally(() => fileShelf.release(file.uri));
  const table = await perform('readSpreadsheet', { base64: fromByteArray(bytes) });
  return { fileName: file.name, table, headings: findHeadings(table) };
}

/** Changes nothing. */
export async function previewList(list: PickedList): Promise<PreviewedList> {
  const { rows, bad } = readPeople(list.table, list.headings);
  const preview = await perform('previewImport', { rows });
  return { ...list, ...preview, bad: inLineOrder(bad, preview.bad) };
}

export function startOf({ ready, unsent, bad }: PreviewedList): ImportProgress {
  return { rowsDone: 0, rowsInAll: ready.length + unsent.length, added: 0, unsent: 0, bad };
}

/** Carries on from `from`, and reports after each batch. */
export async function importList(
  { ready, unsent }: PreviewedList,
  from: ImportProgress,
  { signal, report }: { signal: AbortSignal; report(progress: ImportProgress): void },
): Promise<void> {
  let progress = from;
  for (const rows of inGroupsOf(IMPORT_BATCH_SIZE, [...ready, ...unsent].slice(from.rowsDone))) {
    if (signal.aborted) return;
    const outcome = await perform('importPeople', { rows });
    // After a lost reply the server finds these people already here, so its count would be 0.
    const isAdded = ({ line }: { line: number }): boolean =>
      !outcome.bad.some((row) => row.line === line);
    const newcomers = ready.slice(progress.rowsDone, progress.rowsDone + rows.length);
    progress = {
      rowsInAll: progress.rowsInAll,
      rowsDone: progress.rowsDone + rows.length,
      added: progress.added + newcomers.filter(isAdded).length,
      unsent: progress.unsent + outcome.unsent,
      bad: inLineOrder(progress.bad, outcome.bad),
    };
    report(progress);
  }
}

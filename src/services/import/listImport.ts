// ─── Service: picking, previewing and importing a list ───────────────────────

import { fromByteArray } from 'base64-js';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { inGroupsOf } from '#domain/admin/groups';
import { findHeadings, type Headings, type Table } from '#domain/import/listColumns';
import { IMPORT_BATCH_SIZE, MAX_LIST_BYTES, type ListFormat } from '#domain/import/listFormat';
import { LIST_FORMATS, type ListKind } from '#domain/import/listKinds';
import type { BadRow, Numbered } from '#domain/import/listRows';
import { Refusal } from '#domain/refusal';
import { fileShelf } from '../media/fileShelf';
import { perform } from '../server';

export interface PickedList {
  fileName: string;
  format: ListFormat;
  table: Table;
  headings: Headings;
}

export interface ListedRow extends Numbered {
  title: string;
  detail: string;
}

interface BatchOutcome {
  bad: BadRow[];
  /** Invitations that could not be e-mailed. */
  unsent?: number;
}

interface Batch {
  lines: number[];
  send(): Promise<BatchOutcome>;
}

/** What importing a list would do, and the requests that do it. */
export interface ListPreview {
  ready: ListedRow[];
  alreadyHere: ListedRow[];
  bad: BadRow[];
  warnings: string[];
  confirmLabel: string;
  batches: Batch[];
}

export type PreviewedList = PickedList & ListPreview;

export interface ImportProgress extends Required<BatchOutcome> {
  batchesDone: number;
  rowsDone: number;
  rowsInAll: number;
  added: number;
}

export function inLineOrder(...lists: BadRow[][]): BadRow[] {
  return lists.flat().sort((one, other) => one.line - other.line);
}

export function batchesOf<Row extends Numbered>(
  rows: Row[],
  send: (rows: Row[]) => Promise<BatchOutcome>,
): Batch[] {
  return inGroupsOf(IMPORT_BATCH_SIZE, rows).map((group) => ({
    lines: group.map(({ line }) => line),
    send: () => send(group),
  }));
}

async function bytesOf({ uri, name }: DocumentPickerAsset): Promise<Uint8Array> {
  const blob = await fileShelf.open(uri, 'text/csv');
  if (blob.size > MAX_LIST_BYTES) {
    throw new Refusal('invalid-argument', `“${name}” is too large to be a list of people.`);
  }
  return new Uint8Array(await blob.arrayBuffer());
}

/** Null when the admin chose no file. */
export async function pickList(kind: ListKind): Promise<PickedList | null> {
  // Any type is offered, since phones disagree about what a CSV file's is.
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return null;

  const bytes = await bytesOf(file).finally(() => fileShelf.release(file.uri));
  const table = await perform('readSpreadsheet', { kind, base64: fromByteArray(bytes) });
  const format = LIST_FORMATS[kind];
  return { fileName: file.name, format, table, headings: findHeadings(table, format) };
}

export function startOf({ batches, bad }: ListPreview): ImportProgress {
  const rowsInAll = batches.flatMap(({ lines }) => lines).length;
  return { batchesDone: 0, rowsDone: 0, rowsInAll, added: 0, unsent: 0, bad };
}

/** Carries on from `from`, and reports after each batch. */
export async function importList(
  { ready, batches }: ListPreview,
  from: ImportProgress,
  { signal, report }: { signal: AbortSignal; report(progress: ImportProgress): void },
): Promise<void> {
  const newLines = new Set(ready.map(({ line }) => line));
  let progress = from;
  for (const { lines, send } of batches.slice(from.batchesDone)) {
    if (signal.aborted) return;
    const { bad, unsent = 0 } = await send();
    // After a lost reply the server finds these rows already here, so its count would be 0.
    const added = lines.filter(
      (line) => newLines.has(line) && !bad.some((row) => row.line === line),
    );
    progress = {
      batchesDone: progress.batchesDone + 1,
      rowsInAll: progress.rowsInAll,
      rowsDone: progress.rowsDone + lines.length,
      added: progress.added + added.length,
      unsent: progress.unsent + unsent,
      bad: inLineOrder(progress.bad, bad),
    };
    report(progress);
  }
}

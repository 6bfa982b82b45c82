// ─── Service: previewing and importing a list of people ──────────────────────

import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { inGroupsOf } from '#domain/admin/groups';
import { IMPORT_BATCH_SIZE, type BadRow } from '#domain/admin/importPlan';
import { readPeopleCsv } from '#domain/admin/peopleCsv';
import type { ImportOutcome, ImportPreview } from '#domain/api/admin/people';
import { MEGABYTE } from '#domain/mediaKeys';
import { Refusal } from '#domain/refusal';
import { fileShelf } from '../media/fileShelf';
import { perform } from '../server';

export interface PreviewedList extends ImportPreview {
  fileName: string;
}

export interface ImportProgress extends ImportOutcome {
  rowsDone: number;
  rowsInAll: number;
}

const LARGEST_FILE_BYTES = 10 * MEGABYTE;

function inLineOrder(...lists: BadRow[][]): BadRow[] {
  return lists.flat().sort((one, other) => one.line - other.line);
}

async function bytesOf({ uri, name }: DocumentPickerAsset): Promise<Uint8Array> {
  const blob = await fileShelf.open(uri, 'text/csv');
  if (blob.size > LARGEST_FILE_BYTES) {
    throw new Refusal('invalid-argument', `“${name}” is too large to be a list of people.`);
  }
  return new Uint8Array(await blob.arrayBuffer());
}

/** Changes nothing. Null when the admin chose no file. */
export async function pickAndPreviewList(): Promise<PreviewedList | null> {
  // Any type is offered, since phones disagree about what a CSV file's is.
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return null;

  const bytes = await bytesOf(file).finally(() => fileShelf.release(file.uri));
  const { rows, bad } = readPeopleCsv(bytes);
  const preview = await perform('previewImport', { rows });
  return { ...preview, fileName: file.name, bad: inLineOrder(bad, preview.bad) };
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
    progress = {
      rowsInAll: progress.rowsInAll,
      rowsDone: progress.rowsDone + rows.length,
      added: progress.added + outcome.added,
      unsent: progress.unsent + outcome.unsent,
      bad: inLineOrder(progress.bad, outcome.bad),
    };
    report(progress);
  }
}

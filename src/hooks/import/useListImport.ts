// ─── Hook: the stages of importing a list ────────────────────────────────────

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Columns } from '#domain/import/listColumns';
import type { ListKind } from '#domain/import/listKinds';
import {
  importList,
  pickList,
  startOf,
  type ImportProgress,
  type ListPreview,
  type PickedList,
  type PreviewedList,
} from '../../services/import/listImport';

export interface Importer {
  kind: ListKind;
  /** Changes nothing. */
  previewList(list: PickedList): Promise<ListPreview>;
}

export interface ListImport {
  list: PreviewedList | null;
  /** Null until the admin has confirmed. */
  progress: ImportProgress | null;
  reading: boolean;
  importing: boolean;
  failure: unknown;
  chooseFile(): void;
  chooseColumns(columns: Columns): void;
  /** Also carries on after a failure. */
  confirm(): void;
}

export function useListImport({ kind, previewList }: Importer): ListImport {
  const [list, setList] = useState<PreviewedList | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);

  const run = useMutation({
    mutationFn(confirmed: PreviewedList) {
      const from = progress ?? startOf(confirmed);
      setProgress(from);
      stopper.current = new AbortController();
      return importList(confirmed, from, { signal: stopper.current.signal, report: setProgress });
    },
  });

  const preview = useMutation({
    // One at a time, so that an earlier choice of columns cannot be answered last.
    scope: { id: 'importPreview' },
    async mutationFn(changed?: PickedList) {
      const picked = changed ?? (await pickList(kind));
      if (picked) setList({ ...picked, ...(await previewList(picked)) });
    },
  });

  return {
    list,
    progress,
    reading: preview.isPending,
    importing: run.isPending,
    failure: run.error ?? preview.error,
    chooseFile: () => preview.mutate(undefined),
    chooseColumns: (columns) =>
      list && preview.mutate({ ...list, headings: { ...list.headings, columns } }),
    confirm: () => list && run.mutate(list),
  };
}

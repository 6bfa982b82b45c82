// ─── Hook: the stages of importing a list of people ──────────────────────────

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Columns } from '#domain/admin/listColumns';
import {
  importList,
  pickList,
  previewList,
  startOf,
  type ImportProgress,
  type PickedList,
  type PreviewedList,
} from '../../services/admin/peopleImport';

export interface PeopleImport {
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

export function usePeopleImport(): PeopleImport {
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
      const picked = changed ?? (await pickList());
      if (picked) setList(await previewList(picked));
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

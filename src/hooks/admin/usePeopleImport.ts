// ─── Hook: the stages of importing a list of people ──────────────────────────

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import {
  importList,
  pickAndPreviewList,
  startOf,
  type ImportProgress,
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
    mutationFn: pickAndPreviewList,
    onSuccess: (picked) => picked && setList(picked),
    onError: () => setList(null),
  });

  return {
    list,
    progress,
    reading: preview.isPending,
    importing: run.isPending,
    failure: run.error ?? preview.error,
    chooseFile: () => preview.mutate(),
    confirm: () => list && run.mutate(list),
  };
}

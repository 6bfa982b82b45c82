// ─── Hook: the files of the fax that is being written ────────────────────────

import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { withPageCount } from '../../services/fax/countPages';
import type { FaxDraft, FaxFile } from '../../services/fax/draft';
import { discardFilesOfNoFax } from '../../services/fax/faxActions';
import type { LocalFile } from '../../services/media/localFiles';
import { takeSharedFiles, useSharedFilesStore } from '../../stores/sharedFilesStore';
import { showFailure } from '../../stores/toastStore';

export interface Attachments {
  files: FaxFile[];
  error: string | undefined;
  addFrom(pick: () => Promise<LocalFile[]>): void;
  move(from: number, to: number): void;
  remove(file: FaxFile): void;
}

export function useAttachments(form: UseFormReturn<FaxDraft, unknown, FaxDraft>): Attachments {
  const { field, fieldState } = useController({ control: form.control, name: 'files' });
  const [everAttached] = useState(() => new Set<LocalFile>(field.value));
  const hasShared = useSharedFilesStore(({ files }) => files.length > 0);

  function change(edit: (files: FaxFile[]) => FaxFile[]): void {
    field.onChange(edit(form.getValues('files')));
  }

  /** The files join the draft before they are counted, so that a quick Send leaves none out. */
  async function add(picked: LocalFile[]): Promise<void> {
    picked.forEach((file) => everAttached.add(file));
    change((files) => [...files, ...picked.map((file) => ({ ...file, pages: null }))]);

    for (const uncounted of picked) {
      const counted = await withPageCount(uncounted);
      change((files) => files.map((file) => (file.id === counted.id ? counted : file)));
    }
  }

  function move(from: number, to: number): void {
    change(([...files]) => {
      files.splice(to, 0, ...files.splice(from, 1));
      return files;
    });
  }

  const addShared = useEffectEvent(() => void add(takeSharedFiles()));
  useEffect(() => {
    if (hasShared) addShared();
  }, [hasShared]);

  useEffect(() => () => void discardFilesOfNoFax([...everAttached]), [everAttached]);

  return {
    files: field.value,
    error: fieldState.error?.message,
    addFrom: (pick) => void pick().then(add).catch(showFailure),
    move,
    remove: ({ id }) => change((files) => files.filter((file) => file.id !== id)),
  };
}

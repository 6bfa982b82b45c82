// ─── Hook: the form of an Admin editor ───────────────────────────────────────

import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import type { Edited } from '#domain/admin/edit';
import type { Identified } from '#domain/collection';
import { askingAboutConflicts } from '../../services/admin/questions';
import type { Toast } from '../../stores/toastStore';
import { useSubmission, type Submission } from '../form/useSubmission';
import { useFinish } from './useFinish';

type SaveOutcome = Toast | 'queued' | void;

interface EditorOptions<Typed extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Typed>;
  initial: NoInfer<Typed>;
  /** What is stored now, in the shape that is saved. Not given for something new. */
  stored?: Partial<NoInfer<Valid>> | null;
  /** May give something to say in place of "Saved". The send queue speaks for what it takes. */
  save(values: Edited<NoInfer<Valid>>): Promise<SaveOutcome>;
}

interface Snapshot<Typed> {
  initial: Typed;
  stored: Record<string, unknown> | null;
}

const SAVED: Toast = { icon: 'checkmark', title: 'Saved' };

/** Something new gets its id before it is saved, so that a retry cannot add it twice. */
export function useItemId(stored: Identified | null): string {
  const [newId] = useState(() => randomUUID());
  return stored?.id ?? newId;
}

/** Each save says where its edit began, so that the server can keep what others saved meanwhile. */
export function useEditor<Typed extends FieldValues, Valid extends object>({
  schema,
  initial,
  stored = null,
  save,
}: EditorOptions<Typed, Valid>): Submission<Typed, Valid> {
  const finish = useFinish();
  const latest = JSON.stringify({ initial, stored });
  const shown = useRef(latest);

  function saveEdit(values: Valid): Promise<SaveOutcome> {
    const from = (JSON.parse(shown.current) as Snapshot<Typed>).stored;
    if (!from) return save(values);
    return askingAboutConflicts((overruled) => save({ ...values, edit: { from, overruled } }));
  }

  const submission = useSubmission({
    schema,
    initial,
    async save(values) {
      const outcome = (await saveEdit(values)) ?? SAVED;
      finish(outcome === 'queued' ? null : outcome);
    },
  });

  // An untouched form follows what is stored, since it may have opened with the device's old copy.
  const { form, unsaved, busy } = submission;
  useEffect(() => {
    if (shown.current === latest || unsaved || busy) return;
    shown.current = latest;
    form.reset((JSON.parse(latest) as Snapshot<Typed>).initial);
  }, [form, latest, unsaved, busy]);

  return submission;
}

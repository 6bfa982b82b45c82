// ─── Hook: the form of an Admin editor ───────────────────────────────────────

import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import type { Identified } from '#domain/collection';
import type { Toast } from '../../stores/toastStore';
import { useSubmission, type Submission } from '../form/useSubmission';
import { useFinish } from './useFinish';

interface EditorOptions<Typed extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Typed>;
  initial: NoInfer<Typed>;
  /** May give something to say in place of "Saved". */
  save(values: Valid): Promise<Toast | void>;
}

/** Something new gets its id before it is saved, so that a retry cannot add it twice. */
export function useItemId(stored: Identified | null): string {
  const [newId] = useState(() => randomUUID());
  return stored?.id ?? newId;
}

export function useEditor<Typed extends FieldValues, Valid>({
  schema,
  initial,
  save,
}: EditorOptions<Typed, Valid>): Submission<Typed, Valid> {
  const finish = useFinish();
  const submission = useSubmission({
    schema,
    initial,
    save: async (values) => finish((await save(values)) ?? { icon: 'checkmark', title: 'Saved' }),
  });

  // The first values may be the device's old copy, which saving would otherwise write back.
  const { form, unsaved, busy } = submission;
  const latest = JSON.stringify(initial);
  const shown = useRef(latest);
  useEffect(() => {
    if (shown.current === latest || unsaved || busy) return;
    shown.current = latest;
    form.reset(JSON.parse(latest) as Typed);
  }, [form, latest, unsaved, busy]);

  return submission;
}

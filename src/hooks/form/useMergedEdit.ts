// ─── Hook: a form for something that can be edited in two places at once ─────

import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import type { Edited } from '#domain/admin/edit';
import { askingAboutConflicts } from '../../services/admin/questions';
import { useSubmission, type Submission } from './useSubmission';

export interface EditOptions<Typed extends FieldValues, Valid, Outcome> {
  schema: z.ZodType<Valid, Typed>;
  initial: NoInfer<Typed>;
  /** What is stored now, in the shape that is saved. Not given for something new. */
  stored?: Partial<NoInfer<Valid>> | null;
  save(values: Edited<NoInfer<Valid>>): Promise<Outcome>;
}

interface Snapshot<Typed> {
  initial: Typed;
  stored: Record<string, unknown> | null;
}

/** Each save says where its edit began, so that the server can keep what others saved meanwhile. */
export function useMergedEdit<Typed extends FieldValues, Valid extends object, Outcome>(
  { schema, initial, stored = null, save }: EditOptions<Typed, Valid, Outcome>,
  onSaved: (outcome: Outcome) => void,
): Submission<Typed, Valid> {
  const latest = JSON.stringify({ initial, stored });
  const shown = useRef(latest);

  function saveEdit(values: Valid): Promise<Outcome> {
    const from = (JSON.parse(shown.current) as Snapshot<Typed>).stored;
    if (!from) return save(values);
    return askingAboutConflicts((overruled) => save({ ...values, edit: { from, overruled } }));
  }

  const submission = useSubmission({
    schema,
    initial,
    save: (values) => saveEdit(values).then(onSaved),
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

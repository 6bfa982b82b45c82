// ─── Hook: a validated form and its submission ───────────────────────────────

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { Refusal } from '#domain/refusal';
import '#domain/schemas/defaultWording';

export interface SubmissionStatus {
  submit(): Promise<void>;
  busy: boolean;
  /** How many submissions have finished, well or not. */
  attempts: number;
  /** Holds changes that leaving would lose. */
  unsaved: boolean;
  /** True from the tap itself, since a quick save can leave before `busy` has been drawn. */
  isUnderWay(): boolean;
  /** What went wrong, unless that is shown beside a field. */
  failure: unknown;
}

export interface Submission<Typed extends FieldValues, Valid> extends SubmissionStatus {
  form: UseFormReturn<Typed, unknown, Valid>;
}

interface SubmissionOptions<Typed extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Typed>;
  initial: NoInfer<Typed>;
  /** May navigate away when it is done. A Refusal that names a field shows beside it. */
  save(values: Valid): Promise<unknown>;
  /** For a form that stays on screen to add one thing after another. */
  clearAfterSave?: boolean;
}

export function useSubmission<Typed extends FieldValues, Valid>({
  schema,
  initial,
  save,
  clearAfterSave,
}: SubmissionOptions<Typed, Valid>): Submission<Typed, Valid> {
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const [failure, setFailure] = useState<unknown>(null);
  const underWay = useRef(false);
  const { isDirty, isSubmitting, submitCount } = form.formState;

  async function trySave(values: Valid): Promise<void> {
    try {
      await save(values);
      form.reset(clearAfterSave ? initial : form.getValues());
    } catch (error) {
      const field = error instanceof Refusal ? error.details.field : undefined;
      if (error instanceof Refusal && field && get(form.getValues(), field) !== undefined) {
        form.setError(field as FieldPath<Typed>, { message: error.message }, { shouldFocus: true });
      } else {
        setFailure(error);
      }
    }
  }

  async function submit(): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(trySave)();
    } finally {
      underWay.current = false;
    }
  }

  return {
    form,
    submit,
    failure,
    isUnderWay: () => underWay.current,
    busy: isSubmitting,
    attempts: submitCount,
    unsaved: isDirty && !isSubmitting,
  };
}

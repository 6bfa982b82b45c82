// ─── Hook: the form of an Admin editor ───────────────────────────────────────

import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Identified } from '#domain/collection';
import type { Toast } from '../../stores/toastStore';
import { useMergedEdit, type EditOptions } from '../form/useMergedEdit';
import type { Submission } from '../form/useSubmission';
import { useFinish } from './useFinish';

/** Something to say in place of "Saved". The send queue speaks for what it takes. */
type SaveOutcome = Toast | 'queued' | void;

const SAVED: Toast = { icon: 'checkmark', title: 'Saved' };

/** Something new gets its id before it is saved, so that a retry cannot add it twice. */
export function useItemId(stored: Identified | null): string {
  const [newId] = useState(() => randomUUID());
  return stored?.id ?? newId;
}

export function useEditor<Typed extends FieldValues, Valid extends object>(
  options: EditOptions<Typed, Valid, SaveOutcome>,
): Submission<Typed, Valid> {
  const finish = useFinish();
  return useMergedEdit(options, (outcome) =>
    finish(outcome === 'queued' ? null : (outcome ?? SAVED)),
  );
}

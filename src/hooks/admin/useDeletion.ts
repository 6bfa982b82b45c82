// ─── Hook: deleting something, unless it is in use ───────────────────────────

import { useState } from 'react';
import { z } from 'zod';

import { referenceSchema, type Reference } from '#domain/admin/references';
import type { SetUpItem } from '#domain/api/admin/deletion';
import { Refusal } from '#domain/refusal';
import { perform } from '../../services/server';
import { askUser } from '../../stores/questionStore';
import { useAction, type Action } from '../data/useAction';
import { useFinish } from './useFinish';

export interface Deletable {
  /** The button's words, such as "Delete queue". */
  label: string;
  /** What the admin should know before agreeing. */
  warning: string;
  done: string;
  run(): Promise<unknown>;
}

interface Deletion extends Action<Deletable> {
  /** What stood in the way last time. */
  references: Reference[];
  dismiss(): void;
}

const refusalDetails = z.object({ references: z.array(referenceSchema) });

export function deletable(item: SetUpItem, label: string, warning: string): Deletable {
  return { label, warning, done: 'Deleted', run: () => perform('deleteSetUpItem', item) };
}

export function useDeletion(): Deletion {
  const finish = useFinish();
  const [references, setReferences] = useState<Reference[]>([]);

  const action = useAction(async ({ label, warning, done, run }: Deletable) => {
    const [verb = label] = label.split(' ');
    const question = { title: `${label}?`, detail: warning, confirmLabel: verb, destructive: true };
    if (!(await askUser(question))) return;
    try {
      await run();
      finish({ icon: 'trash', title: done });
    } catch (error) {
      const inUse = error instanceof Refusal && refusalDetails.safeParse(error.details).data;
      if (!inUse) throw error;
      setReferences(inUse.references);
    }
  });

  return { ...action, references, dismiss: () => setReferences([]) };
}

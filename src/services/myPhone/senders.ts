// ─── Send queue: the user's own answering rules ──────────────────────────────

import { doc, writeBatch } from 'firebase/firestore';

import type { RuleChange } from '#domain/api/myPhone';
import { answeringRulesOf } from '#domain/model/answeringRule';
import { appServices } from '../../config/appServices';
import { refusalFor } from '../data/firestoreFailure';
import type { Sender } from '../sendQueue/sender';

/** One batch, so that no call meets a half-reordered list. */
async function writeOwnRules(change: RuleChange & { companyId: string }): Promise<void> {
  const { firestore } = appServices().backend;
  const { path } = answeringRulesOf(change.companyId);
  const batch = writeBatch(firestore);
  for (const rule of change.put) batch.set(doc(firestore, path, rule.id), rule);
  for (const id of change.remove) batch.delete(doc(firestore, path, id));
  await batch.commit().catch((error) => Promise.reject(refusalFor(error)));
}

export const myPhoneSenders = { answeringRules: writeOwnRules } satisfies Record<string, Sender>;

// ─── Model: one entry in the log of who changed what ─────────────────────────

import { companyCollection } from '../collection';

export type ChangeSubject =
  | 'company'
  | 'person'
  | 'extension'
  | 'rule'
  | 'number'
  | 'voicemailBox'
  | 'receptionist'
  | 'queue'
  | 'rota'
  | 'recording'
  | 'greeting'
  | 'music';

export interface Change {
  id: string;
  at: number;
  /** Null for the phone service's operator. */
  actorId: string | null;
  /** As it was then, since the person may be renamed or removed. */
  actorName: string;
  subject: ChangeSubject;
  summary: string;
}

export const changesOf = companyCollection<Change>('changes');

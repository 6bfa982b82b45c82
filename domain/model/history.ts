// ─── Model: Note and LastContact, which the whole company sees ───────────────

import { companyCollection } from '../collection';
import type { Named } from './callEvent';

export const MAX_NOTE_LENGTH = 2000;

/** Only its author writes it. */
export interface Note {
  id: string;
  /** The outside party's, in E.164. */
  number: string;
  authorId: string;
  /** Kept here, so that it outlasts the author's account. */
  authorName: string;
  text: string;
  writtenAt: number;
  edited: boolean;
}

export const notesOf = companyCollection<Note>('notes');

/** The company's latest conversation with a number, which is also its id. */
export interface LastContact {
  id: string;
  number: string;
  by: Named;
  at: number;
}

export const lastContactsOf = companyCollection<LastContact>('lastContacts');

// ─── Store: what has been typed in each conversation and not yet sent ────────

import { create } from 'zustand';

import type { Mention } from '#domain/model/chat';
import type { LocalFile } from '../services/media/localFiles';

export interface Draft {
  text: string;
  files: LocalFile[];
  /** Chosen from the list, which settles who is meant where two are spelled alike. */
  picked: Mention[];
  replyToId?: string;
  /** An earlier message that is being reworded. The new message waits behind it. */
  edit: { messageId: string; text: string; hasFiles: boolean } | null;
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  files: [],
  picked: [],
  replyToId: undefined,
  edit: null,
};

interface DraftState {
  /** Whose they are. Null until they have been read from the device. */
  userId: string | null;
  drafts: Record<string, Draft>;
}

export const useDraftStore = create<DraftState>(() => ({ userId: null, drafts: {} }));

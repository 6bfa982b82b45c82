// ─── Store: a yes-or-no question to the user ─────────────────────────────────

import { create } from 'zustand';

export interface Question {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface QuestionState {
  open: (Question & { answer(confirmed: boolean): void }) | null;
}

export const useQuestionStore = create<QuestionState>(() => ({ open: null }));

export function withdrawQuestion(): void {
  useQuestionStore.getState().open?.answer(false);
}

export function askUser(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useQuestionStore.setState({ open: null });
      resolve(confirmed);
    }
    useQuestionStore.setState({ open: { ...question, answer } });
  });
}

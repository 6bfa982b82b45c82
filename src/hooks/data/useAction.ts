// ─── Hook: a tap that takes time and can fail ────────────────────────────────

import { useMutation } from '@tanstack/react-query';

import { showFailure } from '../../stores/toastStore';

export interface Action<Input> {
  run(input: Input): void;
  busy: boolean;
}

/** A failure shows as a toast. Forms use `useSubmission`, which shows it in place. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>): Action<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => work(input),
    onError: showFailure,
  });
  return { run: (input) => mutate(input), busy: isPending };
}

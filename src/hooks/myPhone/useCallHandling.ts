// ─── Hook: Do Not Disturb, screening and queue calls ─────────────────────────

import type { InputOf } from '#domain/api/catalogue';
import { useAccount } from '../../context/AccountContext';
import { enqueue } from '../../services/sendQueue/sendQueue';
import { useAction } from '../data/useAction';
import { useQueuedInputs } from '../data/useQueued';

type Switches = InputOf<'setCallHandling'>;

export function useCallHandling(): [Required<Switches>, (changes: Switches) => void] {
  const { extension } = useAccount();
  const unsent = useQueuedInputs('setCallHandling');
  const change = useAction((input: Switches) =>
    enqueue('operation', { name: 'setCallHandling', input }, { lane: 'callHandling' }),
  );
  return [Object.assign({}, extension, ...unsent), change.run];
}

// ─── Hook: Do Not Disturb, screening and queue calls ─────────────────────────

import type { InputOf } from '#domain/api/catalogue';
import { useAccount } from '../../context/AccountContext';
import { unsentOf, type Unsent } from '../../services/data/unsent';
import { enqueue } from '../../services/sendQueue/sendQueue';
import { useAction } from '../data/useAction';

interface HandlingSwitch {
  on: boolean;
  unsent: Unsent | null;
  onChange(on: boolean): void;
}

export function useCallHandling(name: keyof InputOf<'setCallHandling'>): HandlingSwitch {
  const { extension } = useAccount();
  const change = useAction((on: boolean) => {
    const input = { [name]: on };
    return enqueue('operation', { name: 'setCallHandling', input }, { lane: 'callHandling' });
  });
  return {
    on: extension?.[name] ?? false,
    unsent: unsentOf(extension, name),
    onChange: change.run,
  };
}

// ─── Hook: the switches for screening and queue calls ────────────────────────

import { useAccount } from '../../context/AccountContext';
import { unsentOf, type Unsent } from '../../services/data/unsent';
import { changeCallHandling } from '../../services/myPhone/callHandling';
import { useAction } from '../data/useAction';

interface HandlingSwitch {
  on: boolean;
  unsent: Unsent | null;
  onChange(on: boolean): void;
}

export function useCallHandling(name: 'screeningOn' | 'takesQueueCalls'): HandlingSwitch {
  const { extension } = useAccount();
  const change = useAction((on: boolean) => changeCallHandling({ [name]: on }));
  return {
    on: extension?.[name] ?? false,
    unsent: unsentOf(extension, name),
    onChange: change.run,
  };
}

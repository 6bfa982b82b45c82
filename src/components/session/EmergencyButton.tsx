// ─── Session: an emergency call for someone with no dialpad yet ──────────────

import type { ReactNode } from 'react';

import { useAction } from '../../hooks/data/useAction';
import { callEmergency, localEmergencyNumbers } from '../../services/ownDialler';
import { Button } from '../ui/Button';

export function EmergencyButton(): ReactNode {
  const [number = ''] = localEmergencyNumbers();
  const call = useAction(() => callEmergency(number));
  return (
    <Button
      look="link"
      icon="medkit-outline"
      label={`Emergency call (${number})`}
      onPress={call.run}
    />
  );
}

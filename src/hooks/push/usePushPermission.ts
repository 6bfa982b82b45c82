// ─── Hook: whether this device may show notifications ────────────────────────

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { appServices } from '../../config/appServices';
import type { PushPermission } from '../../services/push/pushService';

/** Asks again whenever the user comes back, perhaps from the system's settings. */
export function usePushPermission(): PushPermission {
  const [permission, setPermission] = useState<PushPermission>('undetermined');

  useEffect(() => {
    const check = (): void => void appServices().pushService.getPermission().then(setPermission);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  return permission;
}

// ─── Hook: opens the permissions screen, once on each device ─────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { askablePermissions } from '../../services/permissions/permissions';
import { useIsOnCall } from '../../stores/callStore';
import { useIsCovered } from '../../stores/coverStore';
import { useReadinessStore } from '../../stores/readinessStore';

const SHOWN_KEY = 'permissionsExplained';

/** For the first screen. It waits while a link, a call or a meeting has the user's attention. */
export function useFirstPermissionRequest(): void {
  const { navigate } = useNavigation();
  const { params } = useRoute();
  const [isFocused, isOnCall, isCovered] = [useIsFocused(), useIsOnCall(), useIsCovered()];
  const canAsk = useReadinessStore((readiness) => askablePermissions(readiness).length > 0);
  const isDue = canAsk && isFocused && !params && !isOnCall && !isCovered;

  useEffect(() => {
    if (!isDue) return;
    let isStillDue = true;

    async function showOnce(): Promise<void> {
      if ((await AsyncStorage.getItem(SHOWN_KEY)) || !isStillDue) return;
      navigate('Permissions');
      await AsyncStorage.setItem(SHOWN_KEY, 'yes');
    }
    // The pill on Calls still warns of whatever is not allowed.
    showOnce().catch(() => undefined);
    return () => {
      isStillDue = false;
    };
  }, [isDue, navigate]);
}

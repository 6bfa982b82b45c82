// ─── Navigation: the routes of the stack, and a tap that came before them ────

import type { NavigationAction } from '@react-navigation/native';
import { getLinkingURL, parse } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';

import { showFailure } from '../stores/toastStore';
import { isWide } from '../theme/useIsWide';
import { unreachable } from '../utils/failure';
import { navigationRef } from './navigationRef';
import type { Route } from './route';
import { loadRouteTable, useRouteTable } from './useRouteTable';

interface StackRoutes {
  routes: Record<string, Route>;
  onUnhandledAction?: (action: NavigationAction) => void;
}

function opensOnLink(): boolean {
  const url = getLinkingURL();
  return Boolean(url && parse(url).path);
}

export function useStackRoutes(isAdmin: boolean): StackRoutes {
  // The wide layout comes with the table.
  const [waitForIt] = useState(() => opensOnLink() || isWide());
  const table = useRouteTable({ waitForIt });
  const earlyAction = useRef<NavigationAction>(undefined);

  useEffect(() => {
    if (table && earlyAction.current) navigationRef.dispatch(earlyAction.current);
  }, [table]);

  function onUnhandledAction(action: NavigationAction): void {
    earlyAction.current = action;
    loadRouteTable().catch(() => {
      earlyAction.current = undefined;
      showFailure(unreachable());
    });
  }

  if (!table) return { routes: {}, onUnhandledAction };
  return { routes: isAdmin ? table.ADMIN_ROUTES : table.MEMBER_ROUTES };
}

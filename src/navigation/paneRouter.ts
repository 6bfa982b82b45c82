// ─── Navigation: a list replaces the detail beside it ────────────────────────

import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import { isWide } from '../theme/useIsWide';

const LIST_ACTIONS = ['NAVIGATE', 'PUSH', 'GO_BACK'];
const LEAVING_ACTIONS = ['GO_BACK', 'POP', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

/** In a wide window, a list acts as if it were the top screen, so details do not pile up. */
export function paneRouter<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Pick<Router<State, Action>, 'getStateForAction'> {
  function upTo(state: State, index: number): State {
    return { ...state, index, routes: state.routes.slice(0, index + 1) };
  }

  return {
    getStateForAction(state, action, options) {
      const { source, type } = action;
      const place = state.routes.findIndex(({ key }) => key === source);
      // A screen that was closed during a slow save must not close or replace another when it ends.
      if (source && place < 0 && LEAVING_ACTIONS.includes(type)) return state;

      // A tab's key is not in this stack. The tabs are its first screen.
      const from = Math.max(0, place);
      const opened = state.routes[from + 1];
      if (!isWide() || !source || !opened || !LIST_ACTIONS.includes(type)) {
        return stack.getStateForAction(state, action, options);
      }

      const next = stack.getStateForAction(upTo(state, from), action, options);
      const chosen = next?.routes[from + 1];
      const isOpenAlready = chosen?.name === opened.name && shallow(chosen.params, opened.params);
      return isOpenAlready ? upTo(state, from + 1) : next;
    },
  };
}

// ─── Navigation: a list replaces the detail beside it ────────────────────────

import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import { isWide } from '../theme/useIsWide';

const LIST_ACTIONS = ['NAVIGATE', 'PUSH', 'GO_BACK'];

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
      // A tab's key is not in this stack. The tabs are its first screen.
      const from = Math.max(
        0,
        state.routes.findIndex(({ key }) => key === source),
      );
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

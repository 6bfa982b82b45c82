// ─── Store: the line and its calls, as the call machine publishes them ───────

import { create } from 'zustand';

import type { ActiveCall } from '#domain/model/call';
import {
  frontCall,
  isLive,
  STARTING_STATE,
  type PhoneState,
} from '../services/calling/machine/call';

interface CallState extends PhoneState {
  /** The call screen has shrunk to its card. */
  minimised: boolean;
  deskCalls: ActiveCall[];
  /** The number that the next call will show. Null leaves the choice to the server. */
  callerId: string | null;
}

export const useCallStore = create<CallState>(() => ({
  ...STARTING_STATE,
  minimised: false,
  deskCalls: [],
  callerId: null,
}));

export function setMinimised(minimised: boolean): void {
  useCallStore.setState({ minimised });
}

export function isOnCall({ calls }: PhoneState = useCallStore.getState()): boolean {
  return calls.some(isLive);
}

/** The call screen is showing, and has not been minimised. */
export function useIsCallOpen(): boolean {
  return useCallStore((state) => frontCall(state) !== undefined && !state.minimised);
}

export function useIsOnCall(): boolean {
  return useCallStore(isOnCall);
}

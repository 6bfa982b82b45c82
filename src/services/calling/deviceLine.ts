// ─── Calling: keeps one line open, for whoever is signed in ──────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '../../stores/sessionStore';
import { dispatch } from './phone';
import type { Line } from './sip/line';
import { openLine } from './sip/sipClient';

const HOLDER_KEY = 'lineHolder';

let open: { userId: string; line: Line } | undefined;

export function closeLine(): void {
  dispatch({ type: 'lineChanged', line: 'closed' });
  open?.line.close();
  open = undefined;
  // If it stays, the next start closes the line once Firebase has said who is signed in.
  AsyncStorage.removeItem(HOLDER_KEY).catch(() => undefined);
}

/** Firebase asks its server before it says who is signed in, and a caller cannot wait for that. */
export async function resumeLine(): Promise<void> {
  const userId = await AsyncStorage.getItem(HOLDER_KEY);
  if (userId && useSessionStore.getState().phase === 'starting') {
    open ??= { userId, line: openLine(userId) };
  }
}

/** A woken app has no screens and so no account yet, but its stored SIP login is enough. */
export function alignLine(): void {
  const { phase, userId, account } = useSessionStore.getState();

  if (phase === 'starting' && !open) return;
  if (!userId || account?.user.extensionId === null) return closeLine();
  if (open && open.userId !== userId) closeLine();

  open ??= { userId, line: openLine(userId) };
  if (account) open.line.renewLogin();
  // Without it, the next start only takes longer.
  AsyncStorage.setItem(HOLDER_KEY, userId).catch(() => undefined);
}

export function checkLine(): void {
  if (open) open.line.check();
  else alignLine();
}

export function reconnectLine(): void {
  if (open) open.line.reconnect();
  else alignLine();
}

export function renewLine(): void {
  open?.line.renewLogin();
}

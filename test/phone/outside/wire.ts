// ─── Outside the phone: leads Firebase's addresses to the emulators ──────────

import { WebSocket } from 'ws';

import { functionUrl, localUrl, LOOPBACK, PORTS } from '#dev/addresses';

const AUTH_HOSTS = ['identitytoolkit.googleapis.com', 'securetoken.googleapis.com'];

/** Throws for anything that is not part of the test stack. */
export function addressInStack(url: string) {
  const { hostname, port, pathname, search } = new URL(url);
  if (hostname === LOOPBACK && Object.values(PORTS).includes(Number(port))) return url;
  if (hostname === 'firestore.googleapis.com') return localUrl('firestore') + pathname + search;
  if (hostname.endsWith('.cloudfunctions.net')) return functionUrl(pathname.slice(1));
  if (AUTH_HOSTS.includes(hostname)) return `${localUrl('auth')}/${hostname}${pathname}${search}`;
  throw new Error(`The app tried to reach ${hostname}, which is outside the test stack.`);
}

export function request(url: string, options: RequestInit) {
  const headers = new Headers(options.headers);
  // The Firestore emulator drops a connection that is used again.
  headers.set('connection', 'close');
  return fetch(addressInStack(url), { ...options, headers, redirect: 'error' });
}

export const openSocket = (url: string, protocols?: string[]) =>
  new WebSocket(addressInStack(url), protocols);

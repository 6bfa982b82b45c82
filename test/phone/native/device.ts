// ─── Native fakes: the phone itself, and one run of its JavaScript ───────────

import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

import type * as Outside from '../outside';

export const { outside } = globalThis as unknown as { outside: typeof Outside };
export const isIos = Platform.OS === 'ios';

/** What outlives the app's process. */
export const device = {
  pushToken: randomUUID(),
  storage: new Map<string, string>(),
  keychain: new Map<string, { value: string; accessible?: string }>(),
  isLocked: false,
  hasWindow: false,
  openedAddresses: [] as string[],
  /** What would have ended the app, or been logged as an error. */
  faults: [] as string[],
};

/** React Native's host. Native modules send it events, and let go of things when it is destroyed. */
export const host = Object.assign(new EventEmitter().setMaxListeners(0), {
  isRunning: false,

  /** An event reaches JavaScript in a later turn, and is lost if nothing listens by then. */
  send(name: string, body?: unknown) {
    if (host.isRunning) setImmediate(() => host.emit('event', name, body));
  },

  destroy() {
    host.isRunning = false;
    host.emit('destroy');
    host.removeAllListeners();
    jest.clearAllTimers();
  },
});

/** A module whose other methods do nothing. */
export function nativeModule<Members extends object>(members = {} as Members) {
  const isMethod = (name: string | symbol) => /^(?!then$)_?[a-z]/.test(String(name));
  return new Proxy(members, {
    get: (_, name) =>
      name in members || !isMethod(name) ? Reflect.get(members, name) : async () => undefined,
  });
}

/** An Expo module is its own emitter. Send to it as `host.send('<module>.<event>')`. */
export function expoModule(moduleName: string, members: object) {
  function addListener(event: string, listener: (body: unknown) => void) {
    const pass = (name: string, body: unknown) =>
      name === `${moduleName}.${event}` && listener(body);
    host.on('event', pass).emit(`listening to ${moduleName}`);
    return { remove: () => void host.off('event', pass) };
  }
  return nativeModule({ __expo_module_name__: moduleName, addListener, ...members });
}

// ─── Native fakes: AsyncStorage and the keychain ─────────────────────────────

import { device, isIos } from './device';

type Done<Value = never> = (error: null, value?: Value) => void;

const { storage, keychain } = device;

export const asyncStorage = {
  getAllKeys: (done: Done<string[]>) => done(null, [...storage.keys()]),
  multiGet: (keys: string[], done: Done<unknown>) =>
    done(
      null,
      keys.map((key) => [key, storage.get(key) ?? null]),
    ),
  multiSet(pairs: [string, string][], done: Done) {
    pairs.forEach(([key, value]) => storage.set(key, value));
    done(null);
  },
  multiRemove(keys: string[], done: Done) {
    keys.forEach((key) => storage.delete(key));
    done(null);
  },
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',

  async getValueWithKeyAsync(key: string) {
    const item = keychain.get(key);
    if (isIos && device.isLocked && item && item.accessible !== 'afterFirstUnlock') {
      throw new Error('User interaction is not allowed.');
    }
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible?: string }) {
    keychain.set(key, { value, accessible: options.keychainAccessible });
  },
  deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
};

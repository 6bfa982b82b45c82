// ─── Test: PINs in the keychain ──────────────────────────────────────────────

import { wipeKeychain } from '../../keychain';
import { keepPin, keptPins } from '../keptPins';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    isAvailableAsync: async () => true,
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

test('PINs are kept for one user, through a restart but not a sign-out', async () => {
  const pins = { own: { pin: '739204', setAt: 1 }, sales: { pin: '582016', setAt: 2 } };
  await keepPin('robin', 'own', pins.own);
  await keepPin('robin', 'sales', pins.sales);
  await wipeKeychain('robin');
  expect(await keptPins('robin')).toEqual(pins);
  expect(await keptPins('sam')).toEqual({});

  await wipeKeychain();
  expect(await keptPins('robin')).toEqual({});
});

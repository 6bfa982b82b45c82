// ─── Tests: the security code ────────────────────────────────────────────────

import { securityCodeOf } from '../direct/securityCode';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

const codeOn = (own: string, first: string, second: string) =>
  securityCodeOf([
    { own, theirs: first },
    { own, theirs: second },
  ]);

test('devices that hold each other’s keys agree, and one with somebody in between does not', async () => {
  const code = await codeOn('AA', 'BB', 'CC');
  expect(code).toMatch(/^\d{5}( \d{5}){7}$/);
  expect(await codeOn('cc', 'BB', 'AA')).toBe(code);
  expect(await codeOn('BB', 'AA', 'EE')).not.toBe(code);
});

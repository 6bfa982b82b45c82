// ─── Test: a screen changes as something ends ────────────────────────────────

import { act, renderHook } from '@testing-library/react-native';

import { useNowAcross } from '../useNowAcross';

const HOUR = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('the time passes an end at that very instant', async () => {
  const { result } = await renderHook(() => useNowAcross(null, 5000));
  await act(async () => jest.advanceTimersByTime(4999));
  expect(result.current).toBeLessThan(5000);
  await act(async () => jest.advanceTimersByTime(1));
  expect(result.current).toBe(5000);
});

test('an end that passed while the device slept is noticed within a minute', async () => {
  const { result } = await renderHook(() => useNowAcross(8 * HOUR));
  jest.setSystemTime(9 * HOUR);
  await act(async () => jest.advanceTimersByTime(60_000));
  expect(result.current).toBeGreaterThan(8 * HOUR);
});

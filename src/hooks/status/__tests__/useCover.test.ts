// ─── Test: a cover is named only while calls reach them ──────────────────────

import { act, renderHook } from '@testing-library/react-native';

import { useCoverOf } from '../useCover';

const mockCover = { id: 'sam', userId: 'sam', doNotDisturb: true, doNotDisturbUntil: 5000 };
jest.mock('../../data/useLiveList', () => ({}));
jest.mock('../../directory/useExtension', () => ({ useExtension: () => ({ row: mockCover }) }));

test('somebody on Do Not Disturb covers once that ends', () => {
  jest.useFakeTimers({ now: 0 });
  const { result } = renderHook(() => useCoverOf({ away: { until: 60_000, coverId: 'sam' } }));
  expect(result.current).toBeUndefined();

  act(() => jest.advanceTimersByTime(5000));
  expect(result.current).toBe(mockCover);
});

// ─── Test: work that waits for an iPhone’s sheet runs once ───────────────────

import { renderHook } from '@testing-library/react-native';

import { useAfterSheet } from '../useAfterSheet';

jest.useFakeTimers();

function deferWork() {
  const work = jest.fn();
  const { afterwards, onGone } = renderHook(useAfterSheet).result.current;
  afterwards(work);
  return { work, onGone };
}

test('it runs when the sheet has gone, and not again', () => {
  const { work, onGone } = deferWork();
  expect(work).not.toHaveBeenCalled();
  onGone();
  expect(work).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});

test('it runs even if the sheet never says that it has gone', () => {
  const { work } = deferWork();
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});

// ─── Test: only a call’s own screen shows on a locked tablet ─────────────────

import { Dimensions } from 'react-native';

import { useCallStore } from '../../../stores/callStore';
import { systemCalls } from '../device/systemCalls';
import { mirrorCallsOnDevice } from '../mirrorOnDevice';

jest.mock('../../contacts/partyName', () => ({ partyName: () => 'Robin' }));
jest.mock('../phone', () => ({}));
jest.mock('../device/systemCalls', () => ({
  systemCalls: {
    start: jest.fn(),
    show: jest.fn(),
    onAction: jest.fn(),
    coverLockScreen: jest.fn(),
  },
}));

function turnTo(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 1, fontScale: 1 } });
}

test('turning it to the wide layout during a call brings the lock screen back', () => {
  turnTo(800, 1280);
  mirrorCallsOnDevice();
  useCallStore.setState({ calls: [{ id: 'call', mode: 'voip', phase: 'ringing' }] });
  expect(systemCalls.coverLockScreen).toHaveBeenLastCalledWith(true);

  turnTo(1280, 800);
  expect(systemCalls.coverLockScreen).toHaveBeenLastCalledWith(false);
});

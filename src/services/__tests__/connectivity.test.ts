// ─── Test: following the device's connection ─────────────────────────────────

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { useNetworkStore } from '../../stores/networkStore';
import { watchConnectivity } from '../connectivity';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));
jest.mock('../../config/appServices', () => ({ appServices: () => ({ backend: {} }) }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('a network that came back unannounced is noticed when the app comes to the front', () => {
  watchConnectivity();
  const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls;
  const [[, changeAppState]] = jest.mocked(AppState.addEventListener).mock.calls;
  report({ isConnected: false, type: 'none' } as never);
  expect(useNetworkStore.getState().online).toBe(false);

  const wifi = { isConnected: true, type: 'wifi' } as never;
  jest.mocked(NetInfo.refresh).mockImplementation(async () => report(wifi) as never);
  changeAppState('active');

  expect(useNetworkStore.getState()).toMatchObject({ online: true, transport: 'wifi' });
});

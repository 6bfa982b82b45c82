// ─── Tests: the app's side of CallKit, against a stand-in for callkeep ───────

import CallKeep from 'react-native-callkeep';

import type { SystemAction, SystemCall } from '../systemCall';
import { systemCalls } from '../systemCalls';

const mockListeners = new Map<string, (data: unknown) => void>();

jest.mock('react-native-webrtc', () => ({ RTCAudioSession: {} }));
jest.mock('../audioRoutes', () => ({ refreshAudioRoutes: jest.fn(), resetAudioRoutes: jest.fn() }));
jest.mock('react-native-callkeep', () => ({
  __esModule: true,
  CONSTANTS: { END_CALL_REASONS: { REMOTE_ENDED: 2 } },
  default: {
    addEventListener: (name: string, listener: () => void) => mockListeners.set(name, listener),
    setup: jest.fn(),
    clearInitialEvents: jest.fn(),
    displayIncomingCall: jest.fn(),
    startCall: jest.fn(),
    answerIncomingCall: jest.fn(),
    setOnHold: jest.fn(),
    reportEndCallWithUUID: jest.fn(),
  },
}));

const id = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const RINGING: SystemCall = {
  id,
  number: '102',
  name: 'Sam',
  direction: 'in',
  stage: 'ringing',
  held: false,
  muted: false,
};
const ANSWERED: SystemCall = { ...RINGING, stage: 'connecting' };

const systemReports = (name: string, data: object = {}) =>
  mockListeners.get(name)!({ callUUID: id, ...data });
let actions: SystemAction[];

beforeAll(() => {
  systemCalls.onAction((action) => actions.push(action));
  systemCalls.start();
});

beforeEach(() => {
  systemCalls.end(id);
  jest.clearAllMocks();
  actions = [];
});

test('an answer on the lock screen is not given back to the system', () => {
  systemCalls.show(RINGING);
  systemReports('answerCall');
  systemCalls.show(ANSWERED);

  expect(actions).toEqual([{ type: 'answer', id }]);
  expect(CallKeep.displayIncomingCall).toHaveBeenCalledTimes(1);
  expect(CallKeep.answerIncomingCall).not.toHaveBeenCalled();
});

test('late echoes of the app’s own holds are not taken for the user’s', () => {
  systemCalls.show({ ...ANSWERED, held: true });
  systemCalls.show(ANSWERED);
  systemReports('didToggleHoldCallAction', { hold: true });
  systemReports('didToggleHoldCallAction', { hold: false });
  expect(actions).toEqual([]);

  systemReports('didToggleHoldCallAction', { hold: true });
  expect(actions).toEqual([{ type: 'hold', id, held: true }]);
});

test('a call that failed before the system had made it is ended once it has', () => {
  systemCalls.show({ ...ANSWERED, direction: 'out' });
  systemCalls.end(id);
  jest.clearAllMocks();
  systemReports('didReceiveStartCallAction');

  expect(CallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(id, 2);
});

// ─── Test: the number that the other party sees ──────────────────────────────

import { render, screen } from '@testing-library/react-native';

import type { Call } from '../../../services/calling/machine/call';
import { CallerIdLine } from '../CallStatus';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../../context/AccountContext', () => ({
  useAccount: () => ({ company: { country: 'GB' } }),
}));

test('it is the one that the server used, and never the one that was only picked', () => {
  const call = { direction: 'out', number: '+447700900123', callerId: '+442079460101' } as Call;
  render(<CallerIdLine call={call} />);
  expect(screen.toJSON()).toBeNull();

  const server = { direction: 'out', callerIdUsed: '+442079460100' } as Call['server'];
  screen.rerender(<CallerIdLine call={{ ...call, server }} />);
  expect(screen.getByText('They see 020 7946 0100')).toBeTruthy();
});

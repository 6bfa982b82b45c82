// ─── Test: the buttons in a customer’s text thread ───────────────────────────

import { render, screen } from '@testing-library/react-native';

import { ThreadActions } from '../ThreadActions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
jest.mock('../../../context/AccountContext', () => ({ useAccount: () => ({ company: {} }) }));
jest.mock('../../../hooks/customers/useCustomer', () => ({
  useCustomerNumber: () => ({ row: {} }),
}));
jest.mock('../../../hooks/texts/useTextLines', () => ({ useTextLines: () => ({ rows: [] }) }));
jest.mock('../../../services/calling/placeCall', () => ({}));
jest.mock('../../customers/SaveCustomerButton', () => ({}));
jest.mock('../../ui/ChoiceSheet', () => ({ ChoiceSheet: () => null }));

test('the way to their history is offered once', () => {
  render(<ThreadActions businessE164="+442079460100" outsideNumber="+447700900123" />);
  expect(screen.getAllByRole('button', { name: 'History and notes' })).toHaveLength(1);
});

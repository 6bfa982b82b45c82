// ─── Test: typing marks beside a message that is still on its way ────────────

import { useNetworkStore } from '../../../stores/networkStore';
import { putDocument, removeDocument } from '../../data/documents';
import { announceTyping, clearFinishedTyping, finishTyping } from '../typing';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('firebase/firestore', () => ({ serverTimestamp: () => 'now' }));
jest.mock('../../data/documents', () => ({
  putDocument: jest.fn(async () => undefined),
  removeDocument: jest.fn(async () => undefined),
}));

const chat = { place: { companyId: 'alder', conversationId: 'sales' }, userId: 'robin' };

test('the next message gets a mark of its own, which the arrival of the last one leaves', () => {
  useNetworkStore.setState({ online: true });
  announceTyping(chat);
  const first = finishTyping(chat);
  announceTyping(chat);
  clearFinishedTyping(chat);
  expect(removeDocument).not.toHaveBeenCalled();

  const second = finishTyping(chat);
  clearFinishedTyping(chat);
  expect(second).not.toBe(first);
  expect(putDocument.mock.calls.map(([, mark]) => mark.messageId)).toEqual([first, second]);
  expect(removeDocument).toHaveBeenCalledTimes(1);
});

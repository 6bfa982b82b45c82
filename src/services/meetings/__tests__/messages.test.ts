// ─── Test: which of the room’s messages a device listens to ──────────────────

import { roomMessagesSince } from '#domain/queries/meetings';
import { changeVisit, useMeetingStore, type Visit } from '../../../stores/meetingStore';
import { watchPages } from '../../data/pagedListener';
import { followMessages } from '../messages';

jest.mock('firebase/firestore', () => ({}));
jest.mock('../../data/documents', () => ({}));
jest.mock('../../data/pagedListener', () => ({ watchPages: jest.fn(() => ({ stop: jest.fn() })) }));

test('a guest with audio only gets the messages that follow each of their seats', () => {
  const meeting = { companyId: 'acme', id: 'review' };
  const visit = { id: 'visit', meeting, isGuest: true, way: 'audio', attendees: [], route: null };
  useMeetingStore.setState({ visit: visit as unknown as Visit });
  followMessages('visit');

  for (const seatedAt of [1000, 2000]) {
    changeVisit('visit', { route: null, seatedAt });
    changeVisit('visit', { route: 'switch' });
  }
  expect(jest.mocked(watchPages).mock.calls.map(([query]) => query)).toEqual([
    roomMessagesSince('acme', 'review', 1000),
    roomMessagesSince('acme', 'review', 2000),
  ]);
});

// ─── Test: a call that the first release left in progress ────────────────────

import { callIn } from '../state/storedCall';
import { COMPANY_ID, Office } from './office';
import { CUSTOMER, PretendCall } from './pretendCall';

test('its message still arrives, and the call is logged', async () => {
  const office = new Office();
  const robin = office.hire('101');
  const call = new PretendCall(office);
  const party = { number: CUSTOMER, name: null };
  const leg = {
    ...{ id: call.id, role: 'caller', party, extensionId: null, device: null },
    ...{ startedAt: call.now, connectedAt: call.now, endedAt: null, partnerId: null, seat: null },
    ...{ activity: { kind: 'leavingMessage' }, boxId: robin.box.id, spokenName: null },
    ...{ replies: [], rings: [], visitedIds: [], soughtIds: [] },
  };
  const line = {
    ...{ extensionId: robin.id, userId: robin.user.id, direction: 'in', remote: party },
    ...{ startedAt: call.now, held: false, others: [], missed: true, alertIfMissed: false },
  };
  const state = {
    id: call.id,
    companyId: COMPANY_ID,
    legs: [leg],
    lines: [line],
    earlyReports: [],
  };
  call.call = callIn({ state: JSON.stringify(state) });

  await call.hangUp({ recording: 'message' });
  expect(call.effectsOf('storeVoicemail')).toMatchObject([{ details: { boxId: robin.box.id } }]);
  expect(call.records.callLogs).toMatchObject([{ direction: 'missed' }]);
  expect(call.call.endedAt).not.toBeNull();
});

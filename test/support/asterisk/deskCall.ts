// ─── Asterisk for tests: a call in progress on a desk phone ──────────────────

import { linkDesk } from '../callHandling';
import { activeCallsOf } from '../callRecords';
import { addOffice } from '../phoneApp';
import { addPushDevice } from '../push';
import type { SipLogin } from '../telephony/digest';
import { expect, TONES, type Phone } from '../telephony/fixtures';

type OpenDesk = (login: SipLogin) => Promise<Phone>;

export async function seatRobin(deskPhone: OpenDesk) {
  const { employee: robin, direct } = await addOffice();
  const desk = await deskPhone(await linkDesk(robin));
  return { robin, direct, desk, device: await addPushDevice(robin) };
}

export async function callRobin(trunk: Phone, deskPhone: OpenDesk) {
  const office = await seatRobin(deskPhone);
  const caller = await trunk.call(office.direct, { tone: TONES.low });
  const answered = (await office.desk.nextCall()).answer(TONES.middle);
  await caller.hears(TONES.middle);
  await expect.poll(() => activeCallsOf(office.robin)).toMatchObject([{ state: 'active' }]);
  return { ...office, caller, answered };
}

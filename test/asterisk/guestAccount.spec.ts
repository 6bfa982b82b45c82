// ─── Asterisk tests: what the switch itself refuses a guest ──────────────────

import { SERVICE_CODES } from '#domain/switchContract/sipHeaders';
import { performAs } from '../support/api';
import { addGuest } from '../support/guests';
import { addMeeting, addMeetingCompany } from '../support/meetings';
import { expect, test } from '../support/telephony/fixtures';

const NOT_FOUND = 404;

test('a guest’s account can dial only the meeting code, and no emergency number', async ({
  deskPhone,
}) => {
  const { host, dialIn } = await addMeetingCompany();
  const guest = await addGuest(host, await addMeeting(host), 'admitted');
  const { account, password } = await performAs(guest, 'openLine', { deviceId: 'browser' });
  const phone = await deskPhone({ username: account, password });
  const statusOf = async (number: string) => (await phone.call(number)).ended();

  for (const number of ['999', '112', '101', dialIn])
    expect(await statusOf(number)).toBe(NOT_FOUND);
  expect(await statusOf(SERVICE_CODES.meeting)).not.toBe(NOT_FOUND);
});

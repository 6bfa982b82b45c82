// ─── Asterisk test: how long a meeting's legs last ───────────────────────────

import { performAs } from '../support/api';
import { addEmployee } from '../support/company';
import { appearing, expectToSee, joinFromPage, pathOf } from '../support/meetingApp';
import { addMeeting, addMeetingCompany, attendees } from '../support/meetings';
import { expect, test, TONES } from '../support/telephony/fixtures';

const SESSION_EXPIRY_MS = 100_000;

test('a crashed app loses its leg, while the others keep theirs unbroken', async ({ openApp }) => {
  test.slow();
  const { company, host, guest } = await addMeetingCompany();
  const leaver = await addEmployee(company, '103');
  const meeting = await addMeeting(host);
  const legs = async () => (await attendees(meeting)).flatMap(({ legId }) => legId ?? []).sort();

  async function join(person: typeof host) {
    const page = await openApp(person, pathOf(meeting), appearing('red', TONES.low));
    await joinFromPage(page);
    return page;
  }

  const hostPage = await join(host);
  await join(guest);
  await expect.poll(legs).toHaveLength(2);
  const staying = await legs();

  const leaverPage = await join(leaver);
  await expect.poll(legs).toHaveLength(3);
  const browser = await leaverPage.context().newCDPSession(leaverPage);
  // A crashed page never replies.
  browser.send('Page.crash').catch(() => undefined);

  await expect.poll(legs, { timeout: SESSION_EXPIRY_MS }).toEqual(staying);
  await expectToSee(hostPage, guest.displayName, 'red');
  await performAs(host, 'endMeeting', { meetingId: meeting.id });
  await expect.poll(legs).toEqual([]);
});

// ─── Asterisk tests: how long a meeting's legs last, and how much they carry ─

import { SWITCH_CAMERAS } from '#domain/meetings/limits';
import { performAs } from '../support/api';
import { addEmployee } from '../support/company';
import {
  appearing,
  expectToSee,
  joinFromPage,
  pathOf,
  videoLinesReceived,
} from '../support/meetingApp';
import { joinWithoutMedia } from '../support/meetingLeg';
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

test('in a full room, everybody is offered every camera that the switch has', async ({
  openApp,
}) => {
  test.slow();
  const { company, host } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const others = [];
  while (others.length < SWITCH_CAMERAS) {
    const person = await addEmployee(company, `${200 + others.length}`);
    others.push(await joinWithoutMedia(person, meeting));
  }

  const page = await openApp(host, pathOf(meeting), appearing('red', TONES.low));
  await joinFromPage(page);
  await expect.poll(() => videoLinesReceived(page)).toBe(SWITCH_CAMERAS);
  for (const other of others) await expect.poll(other.picturesOffered).toBe(SWITCH_CAMERAS - 1);

  await performAs(host, 'endMeeting', { meetingId: meeting.id });
  await Promise.all(others.map((other) => other.close()));
});

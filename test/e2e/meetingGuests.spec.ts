// ─── Tests: the guest’s page, and a colleague’s side of it ───────────────────

import { performAs } from '../support/api';
import { button, expect, field, inspect, row, test, text } from '../support/app';
import { askToJoinAs, heading } from '../support/guestApp';
import { addGuest } from '../support/guests';
import { pathOf } from '../support/meetingApp';
import { addMeeting, addMeetingCompany, takeSeat } from '../support/meetings';
import { toggle } from '../support/phoneApp';

const NAME = 'Wilhelmina Featherstonehaugh-Cholmondeley';

test('a guest in a second tab is told where they stand, and leaves the colleague signed in', async ({
  openApp,
}) => {
  test.slow();
  const { host, guest: colleague } = await addMeetingCompany();
  const meeting = await addMeeting(host, { startsAt: Date.now() + 3_600_000 });
  const amara = await openApp(host, pathOf(meeting));
  const shownLink = async () => (await text(amara, '/guest#').textContent())!;
  await row(amara, 'Guest link').click();
  const link = await shownLink();
  const tab = await amara.context().newPage();

  await tab.goto(link.slice(0, -4));
  await expect(heading(tab, 'This link doesn’t open a meeting')).toBeVisible();
  await tab.goto(`${link}.`);
  await button(tab, 'Ask to join').click();
  await expect(text(tab, 'Enter a name.')).toBeVisible();
  await inspect(tab, 'guest-preview', ['dark', 'large', 'typing', 'desktop']);

  await test.step('a wait outlasts a reload, and a denial is not final', async () => {
    await askToJoinAs(tab, NAME);
    await expect(button(amara, `Deny ${NAME}`)).toBeVisible();
    await tab.reload();
    await expect(text(tab, 'The meeting hasn’t started yet')).toBeVisible();
    await inspect(tab, 'guest-waiting');
    await inspect(amara, 'meeting-guest-link', ['dark', 'large']);
    await button(amara, `Deny ${NAME}`).click();
    await expect(heading(tab, 'You weren’t let in')).toBeVisible();
    await inspect(tab, 'guest-denied');
  });

  await test.step('the lock', async () => {
    await takeSeat(colleague, meeting);
    await toggle(amara, 'Lock meeting').click();
    await expect(toggle(amara, 'Lock meeting')).toBeChecked();
    await button(tab, 'Ask again').click();
    await expect(heading(tab, 'This meeting is locked')).toBeVisible();
    await toggle(amara, 'Lock meeting').click();
    await expect(toggle(amara, 'Lock meeting')).not.toBeChecked();
    await button(tab, 'Try again').click();
    await expect(field(tab, 'Your name')).toHaveValue(NAME);
    await button(tab, 'Ask to join').click();
    await expect(text(tab, 'Asking to be let in')).toBeVisible();
  });

  await test.step('a replaced link', async () => {
    await button(amara, 'Replace link').click();
    await button(amara, 'Replace').click();
    await expect(heading(tab, 'This link has been replaced')).toBeVisible();
    await expect.poll(shownLink).not.toBe(link);
    await tab.goto(await shownLink());
    await button(tab, 'Ask to join').click();
  });

  await addGuest(host, meeting, 'waiting');
  await button(amara, 'See who').click();
  await inspect(amara, 'meeting-waiting-list');
  await button(amara, 'Admit all').click();
  await button(tab, 'Leave').click();
  await expect(button(tab, 'Rejoin')).toBeVisible();
  await performAs(host, 'endMeeting', { meetingId: meeting.id });
  await expect(heading(tab, 'This meeting has ended')).toBeVisible();

  await amara.reload();
  await expect(button(amara, 'Join meeting')).toBeVisible();
});

test('somebody who is removed is no longer offered Join', async ({ openApp }) => {
  const { host, guest: colleague } = await addMeetingCompany();
  const meeting = await addMeeting(host, { inviteeIds: [colleague.id] });
  for (const person of [host, colleague]) await takeSeat(person, meeting);
  const page = await openApp(colleague, '/meetings');
  await expect(button(page, `Join ${meeting.title}`)).toBeVisible();

  await performAs(host, 'removeAttendee', { meetingId: meeting.id, attendeeId: colleague.id });
  await expect(button(page, `Join ${meeting.title}`)).toBeHidden();
  await expect(text(page, 'Live now')).toBeVisible();
});

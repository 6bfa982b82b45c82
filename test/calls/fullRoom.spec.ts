// ─── Tests: a video room as it fills up ──────────────────────────────────────

import { button, inspect, text } from '../support/app';
import { expectToHear } from '../support/browserAudio';
import {
  appearing,
  expectToSee,
  expectToSend,
  joinFromPage,
  pathOf,
  room,
} from '../support/meetingApp';
import { addMeeting, addMeetingCompany, attendees, pretendSeats } from '../support/meetings';
import { toggle } from '../support/phoneApp';
import { expectToSeeScreen, shareScreen } from '../support/screenShare';
import { expect, test, TONES } from '../support/telephony/fixtures';

test('pictures step down as the room fills, 15 are seen, and the 17th is offered audio', async ({
  openApp,
}) => {
  test.slow();
  const { host, guest } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const others = pretendSeats(meeting);
  const amara = await openApp(host, pathOf(meeting), appearing('red', TONES.low, 720));
  const tom = await openApp(guest, pathOf(meeting), appearing('lime', TONES.middle));
  await joinFromPage(amara);

  await test.step('the picture follows the head count and the viewers’ links', async () => {
    await others.fill(1, { hasPoorLink: true });
    await expectToSend(amara, 180);
    for (const [count, lines] of [
      [2, 720],
      [3, 540],
      [5, 360],
      [15, 180],
    ]) {
      await others.fill(count);
      await expectToSend(amara, lines);
    }
    await expect(room(amara).getByRole('img')).toHaveCount(16);
  });

  await test.step('the 17th joins the audio conference', async () => {
    await button(tom, 'Join meeting').click();
    await button(tom, 'Join now').click();
    await expect(text(tom, 'The video room is full')).toBeVisible();
    await button(tom, 'Join the audio conference').click();
    await expectToHear(tom, TONES.low);
    await expectToHear(amara, TONES.middle);
    await button(tom, 'Leave').click();
  });

  async function meetAsSixteenth() {
    await joinFromPage(tom);
    await expect(text(tom, '15 people’s cameras. Yours isn’t shown')).toBeVisible();
    await expect(text(amara, '15 people’s cameras. Tom Ferreira’s isn’t shown')).toBeVisible();
    await expectToSee(tom, 'Amara', 'red');
    await expectToHear(amara, TONES.middle);
    await expectToHear(tom, TONES.low);
  }

  await others.fill(14);
  await test.step('the 16th is heard but not seen, and everybody is told', meetAsSixteenth);
  await inspect(tom, 'full-room');

  await tom.reload();
  expect(await attendees(meeting)).toHaveLength(16);
  await test.step('an app that died takes its own seat again at once', meetAsSixteenth);

  await test.step('their camera is shown once somebody leaves', async () => {
    await others.fill(13);
    await expectToSee(amara, 'Tom', 'lime');
    await expectToHear(amara, TONES.middle);
    await expect(text(tom, 'isn’t shown')).toBeHidden();
  });
});

test('the 16th shares a screen on the video line of somebody whose camera is off', async ({
  openApp,
}) => {
  const { host, guest } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const amara = await openApp(host, pathOf(meeting), appearing('red', TONES.low));
  const tom = await openApp(guest, pathOf(meeting), appearing('lime', TONES.middle));
  await joinFromPage(amara);
  await toggle(amara, 'Camera').click();
  await pretendSeats(meeting).fill(14, { cameraTurn: 1 });
  await joinFromPage(tom);
  await expect(text(tom, 'Yours isn’t shown')).toBeVisible();

  await shareScreen(tom);
  await expectToSeeScreen(amara, 'Tom');
  await expectToHear(tom, TONES.low);
});

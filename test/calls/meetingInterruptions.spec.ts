// ─── Tests: what can come between somebody and their meeting ─────────────────

import type { Page } from '@playwright/test';

import { performAs } from '../support/api';
import { button, text } from '../support/app';
import { expectToHear } from '../support/browserAudio';
import { addDirectNumber } from '../support/company';
import {
  appearing,
  banner,
  expectToSee,
  expectToSend,
  joinFromPage,
  loseNetwork,
  openConnections,
  pathOf,
  room,
  tile,
} from '../support/meetingApp';
import { addMeeting, addMeetingCompany, attendees, pretendSeats } from '../support/meetings';
import { toggle } from '../support/phoneApp';
import { vacate } from '#functions/src/meetings/leaving';
import { expect, test, TONES } from '../support/telephony/fixtures';

async function expectToMeet(amara: Page, tom: Page) {
  await expectToSee(amara, 'Tom', 'lime');
  await expectToSee(tom, 'Amara', 'red');
  await expectToHear(amara, TONES.middle);
  await expectToHear(tom, TONES.low);
}

test('a phone call is kept out of the meeting, and the switch enforces the host’s mute', async ({
  openApp,
  trunk,
}) => {
  test.slow();
  const { host, guest } = await addMeetingCompany();
  const [meeting, direct] = await Promise.all([addMeeting(host), addDirectNumber(guest)]);
  const amara = await openApp(host, pathOf(meeting), appearing('red', TONES.low));
  const tom = await openApp(guest, pathOf(meeting), appearing('lime', TONES.middle));
  for (const page of [amara, tom]) await joinFromPage(page);

  await test.step('neither side hears the other, and the camera rests', async () => {
    const customer = await trunk.call(direct.e164, { tone: TONES.high });
    await button(tom, 'Answer').click();
    await customer.hears(TONES.middle);
    await expectToHear(tom, TONES.high);
    await expectToHear(amara);
    await expect(tile(amara, 'Tom Ferreira, muted')).toBeVisible();
    await expect(tile(amara, 'Tom').locator('video')).toHaveCount(0);
    await customer.hangUp();
    await expectToMeet(amara, tom);
  });

  await test.step('an app that keeps sending is silent until its user unmutes', async () => {
    await tom.evaluate(() => {
      for (const microphone of window.testAudio.microphones) {
        Object.defineProperty(microphone, 'enabled', { value: true, writable: true });
      }
    });
    const mute = { meetingId: meeting.id, attendeeId: guest.id, muted: true };
    await performAs(host, 'muteAttendee', mute);
    await expect(toggle(tom, 'Mute')).toBeChecked();
    await expectToHear(amara);
    await expectToSee(amara, 'Tom', 'lime');
    await toggle(tom, 'Mute').click();
    await expectToHear(amara, TONES.middle);
  });
});

test('when encrypted, a lost network mends, six cameras are the most, and removal cuts the media', async ({
  openApp,
}) => {
  test.slow();
  const { host, guest } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  await performAs(host, 'setMeetingE2ee', { meetingId: meeting.id, on: true });
  const amara = await openApp(host, pathOf(meeting), appearing('red', TONES.low, 720));
  const tom = await openApp(guest, pathOf(meeting), appearing('lime', TONES.middle));
  for (const page of [amara, tom]) await joinFromPage(page);
  await expectToMeet(amara, tom);
  await expectToSend(amara, 720);

  for (const losesSeat of [false, true]) {
    await test.step(`Tom is away, and ${losesSeat ? 'loses' : 'keeps'} his seat`, async () => {
      await loseNetwork(tom);
      await expect(text(tom, 'Reconnecting…')).toBeVisible();
      await expect(tile(amara, 'Tom Ferreira, connecting')).toBeVisible();
      await expect(text(amara, 'Reconnecting…')).toBeHidden();
      const seat = (await attendees(meeting)).find(({ id }) => id === guest.id);
      if (losesSeat && seat) await vacate(seat);

      await tom.context().setOffline(false);
      await expectToMeet(amara, tom);
      await expect(banner(tom)).toBeVisible();
    });
  }

  await test.step('a seventh camera stays off until there is room for it', async () => {
    const others = pretendSeats(meeting);
    await toggle(tom, 'Camera').click();
    await expect(tile(amara, 'Tom').locator('video')).toHaveCount(0);
    await others.fill(5, { cameraTurn: 1 });
    await expect(room(tom).getByRole('img')).toHaveCount(7);
    await toggle(tom, 'Camera').click();
    await expect(text(tom, 'up to 6 cameras')).toBeVisible();
    await expect(toggle(tom, 'Camera')).not.toBeChecked();
    await expectToHear(amara, TONES.middle);

    await others.fill(0);
    await expect(room(tom).getByRole('img')).toHaveCount(2);
    await toggle(tom, 'Camera').click();
    await expectToMeet(amara, tom);
  });

  await test.step('an app that never hears of its removal gets nothing more', async () => {
    await tom.context().setOffline(true);
    await expectToSee(tom, 'Amara', 'red');
    await performAs(host, 'removeAttendee', { meetingId: meeting.id, attendeeId: guest.id });
    await expect.poll(() => openConnections(amara)).toBe(0);
    await expectToHear(tom);
    await expectToSee(tom, 'Amara', 'nothing');
    await expect(room(tom)).toBeVisible();
  });
});

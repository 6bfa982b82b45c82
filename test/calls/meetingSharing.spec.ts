// ─── Tests: screens, hands, messages and mute all in a meeting ──────────────

import type { Page } from '@playwright/test';

import { attendeesOf, placeOfMeeting, presencesOf } from '#domain/model/meeting';
import { button, field, inspect, text } from '../support/app';
import { expectToHear } from '../support/browserAudio';
import {
  appearing,
  banner,
  closeSheet,
  encrypt,
  expectToSee,
  joinFromPage,
  loseNetwork,
  pathOf,
  switchInOptions,
  tile,
} from '../support/meetingApp';
import { addMeeting, addMeetingCompany, dialInto, storedMessages } from '../support/meetings';
import { toggle } from '../support/phoneApp';
import { expectToSeeScreen, sharedScreen, shareScreen } from '../support/screenShare';
import { refTo } from '../support/server';
import { expect, test, TONES } from '../support/telephony/fixtures';

async function passMessage(from: Page, to: Page, words: string) {
  await button(from, 'Chat').click();
  await field(from, 'Message everybody').fill(words);
  await button(from, 'Send').click();
  await closeSheet(from);
  await button(to, 'Chat, 1 unread').click();
  await expect(text(to, words)).toBeVisible();
}

test('a room shares a screen, hands and messages, before and after it is encrypted', async ({
  openApp,
  trunk,
}) => {
  test.slow();
  const { host, guest, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const amara = await openApp(host, pathOf(meeting), appearing('red', TONES.low));
  const tom = await openApp(guest, pathOf(meeting), appearing('lime', TONES.middle));

  await test.step('a late joiner sees the screen, zooms, and cannot share over it', async () => {
    await joinFromPage(tom);
    await shareScreen(tom);
    await joinFromPage(amara);
    await expectToSeeScreen(amara, 'Tom');
    await expectToHear(amara, TONES.middle);

    const picture = async () => (await sharedScreen(amara).locator('video').boundingBox())!;
    const fitted = await picture();
    await button(amara, 'Zoom in').click();
    await expect.poll(async () => (await picture()).width).toBeCloseTo(fitted.width * 1.5);
    const { x } = await picture();
    await amara.mouse.move(100, 300);
    await amara.mouse.down();
    await amara.mouse.move(140, 300, { steps: 2 });
    await amara.mouse.up();
    await expect.poll(async () => (await picture()).x).toBeCloseTo(x + 40);
    await button(amara, 'Zoom out').click();
    await expect.poll(picture).toEqual(fitted);

    await shareScreen(amara);
    await text(amara, 'Tom Ferreira is already sharing').click();
  });

  await test.step('a hand, a message, a caller’s tile and mute all', async () => {
    await dialInto(meeting, trunk, dialIn, { tone: TONES.high });
    await switchInOptions(tom, 'Raise hand');
    await expect(tile(amara, /Tom.*hand raised/)).toBeVisible();
    await expect(tile(amara, 'Caller ending 123')).toBeVisible();
    await inspect(amara, 'meeting-screen');
    await passMessage(tom, amara, 'The prices are at https://alder.example/spring');
    await inspect(amara, 'meeting-chat');
    await closeSheet(amara);
    await button(tom, 'Lower').click();
    await expect(text(amara, 'a hand up')).toBeHidden();

    await expectToHear(amara, TONES.middle, TONES.high);
    await button(amara, 'People').click();
    await button(amara, 'Mute all').click();
    await button(amara, 'Mute them').click();
    await expect(toggle(tom, 'Mute')).toBeChecked();
    await expectToHear(amara);
    await expectToHear(tom, TONES.low);
    await inspect(amara, 'meeting-muted');
    await closeSheet(amara);
  });

  await test.step('the camera comes back when sharing stops, and the next can share', async () => {
    await button(tom, 'Stop sharing').click();
    await expectToSee(amara, 'Tom', 'lime');
    await shareScreen(amara);
    await expectToSeeScreen(tom, 'Amara');
  });

  await test.step('under encryption the screen goes on, and no message is stored', async () => {
    await encrypt(amara);
    await expect(banner(tom)).toBeVisible();
    await expectToSeeScreen(tom, 'Amara');
    await passMessage(amara, tom, 'Between us, ten per cent');
    expect(await storedMessages(meeting)).toMatchObject([{ authorName: 'Tom Ferreira' }]);
    await closeSheet(tom);
  });

  await test.step('an app that dies has left, once its heartbeat is overdue', async () => {
    await loseNetwork(amara);
    await amara.close();
    const place = placeOfMeeting(meeting);
    const overdue = Date.now() - 30_000;
    await refTo(attendeesOf(place), host.id).update({ joinedAt: overdue });
    await refTo(presencesOf(place), host.id).update({ seenAt: overdue });

    await expect(text(tom, 'Nobody else is here')).toBeVisible({ timeout: 40_000 });
    await expect(text(tom, 'Reconnecting…')).toBeHidden();
    await expect(sharedScreen(tom)).toBeHidden();
  });
});

// ─── Tests: guests in a meeting, with real sound and pictures ────────────────

import { performAs } from '../support/api';
import { button, inspect, row, text } from '../support/app';
import { expectToHear, openMicrophones } from '../support/browserAudio';
import { eventually } from '../support/eventually';
import { askToJoinAs, heading } from '../support/guestApp';
import { addGuest, answerGuest, waitingIn } from '../support/guests';
import {
  appearing,
  banner,
  closeSheet,
  encrypt,
  expectToSee,
  joinFromPage,
  openConnections,
  pathOf,
  securityCodeOn,
  tile,
} from '../support/meetingApp';
import { addMeeting, addMeetingCompany, attendees, dialInto } from '../support/meetings';
import { toggle } from '../support/phoneApp';
import { expectToSeeScreen, shareScreen } from '../support/screenShare';
import { expect, test, TONES } from '../support/telephony/fixtures';

const NAME = 'Dana Okoro';

test('a guest is admitted, seen and heard, and shares a screen, also under encryption', async ({
  openApp,
  newDevice,
}) => {
  test.slow();
  const { host } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const amara = await openApp(host, pathOf(meeting), appearing('red', TONES.low));
  await row(amara, 'Guest link').click();
  const link = await text(amara, '/guest#').textContent();
  await joinFromPage(amara);

  const dana = await newDevice(appearing('lime', TONES.middle));
  async function expectToMeet() {
    await expectToSee(amara, NAME, 'lime');
    await expectToSee(dana, 'Amara', 'red');
    await expectToHear(amara, TONES.middle);
    await expectToHear(dana, TONES.low);
  }

  await test.step('nothing flows until a colleague admits them', async () => {
    await dana.goto(link!);
    await askToJoinAs(dana, NAME);
    await expect(text(dana, 'Asking to be let in')).toBeVisible();
    await expect(button(amara, `Admit ${NAME}`)).toBeVisible();
    expect(await openConnections(dana)).toBe(0);
    await inspect(amara, 'meeting-guest-waiting');
    await button(amara, `Admit ${NAME}`).click();
    await expectToMeet();
    await expect(tile(amara, /Dana Okoro.*guest/i)).toBeVisible();
    await inspect(dana, 'guest-room');
  });

  await test.step('the host mutes them, and they unmute and share', async () => {
    await button(amara, 'People').click();
    await row(amara, `Mute ${NAME}`).click();
    await closeSheet(amara);
    await expect(toggle(dana, 'Mute')).toBeChecked();
    await expectToHear(amara);
    await toggle(dana, 'Mute').click();
    await expectToHear(amara, TONES.middle);
    await shareScreen(dana);
    await expectToSeeScreen(amara, NAME);
    await button(dana, 'Stop sharing').click();
  });

  await test.step('under encryption', async () => {
    await encrypt(amara);
    for (const page of [amara, dana]) await expect(banner(page)).toBeVisible();
    await expectToMeet();
    expect(await securityCodeOn(dana)).toBe(await securityCodeOn(amara));
    await shareScreen(amara);
    await expectToSeeScreen(dana, 'Amara');
    await button(amara, 'Stop sharing').click();
  });

  await test.step('a reload needs no second admission', async () => {
    await dana.reload();
    await button(dana, 'Join now').click();
    await expectToMeet();
  });

  await button(amara, 'People').click();
  await row(amara, `Remove ${NAME}`).click();
  await button(amara, 'Remove').click();
  await expect(heading(dana, 'You were removed')).toBeVisible();
  await expect.poll(() => Promise.all([amara, dana].map(openConnections))).toEqual([0, 0]);
  expect(await openMicrophones(dana)).toBe(0);
});

test('after a removal a caller waits to be admitted, and stays muted when they redial', async ({
  trunk,
}) => {
  const { host, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const listener = await dialInto(meeting, trunk, dialIn, {
    from: '+447700900001',
    tone: TONES.low,
  });
  await eventually(async () => (await attendees(meeting))[0]);
  await addGuest(host, meeting, 'removed');

  async function dialAndBeAdmitted() {
    const call = await dialInto(meeting, trunk, dialIn, { tone: TONES.high });
    const { id } = await eventually(async () => (await waitingIn(meeting))[0]);
    await listener.hearsSilence();
    await answerGuest(host, meeting, { id });
    await call.hears(TONES.low);
    const mute = (muted: boolean) =>
      performAs(host, 'muteAttendee', { meetingId: meeting.id, attendeeId: id, muted });
    return { call, mute };
  }

  const first = await dialAndBeAdmitted();
  await listener.hears(TONES.high);
  await first.mute(true);
  await first.call.hangUp();

  const second = await dialAndBeAdmitted();
  await listener.hearsSilence();
  await second.mute(false);
  await listener.hears(TONES.high);
});

// ─── Tests: meetings with real sound and pictures ────────────────────────────

import type { Page } from '@playwright/test';

import { switchControl } from '#functions/src/switch/switchControl';
import { button, inspect, row, text } from '../support/app';
import { provokeIceRestart, sipSocket } from '../support/appNetwork';
import { expectToHear, openMicrophones } from '../support/browserAudio';
import { addEmployee } from '../support/company';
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
  videoLinesReceived,
  tile,
  type Colour,
} from '../support/meetingApp';
import { addMeeting, addMeetingCompany, attendees, dialInto } from '../support/meetings';
import { toggle } from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

const LONG_NAME = 'Zoë Lindqvist-Featherstonehaugh';

interface Member {
  page: Page;
  name: string;
  colour: Colour;
  tone: number;
}

async function expectAllToMeet(members: Member[], ...otherTones: number[]) {
  for (const member of members) {
    const others = members.filter((other) => other !== member);
    for (const { name, colour } of others) await expectToSee(member.page, name, colour);
    await expectToHear(member.page, ...others.map(({ tone }) => tone), ...otherTones);
  }
}

test('acceptance 10: only the host can encrypt, and then everybody meets off the switch', async ({
  openApp,
  trunk,
}) => {
  test.slow();
  const { company, host, guest, dialIn } = await addMeetingCompany();
  const third = await addEmployee(company, '103', { displayName: LONG_NAME });
  const meeting = await addMeeting(host);

  const members: Member[] = [];
  for (const [person, colour, tone] of [
    [host, 'red', TONES.low],
    [guest, 'lime', TONES.middle],
    [third, 'blue', TONES.high],
  ] as const) {
    const page = await openApp(person, pathOf(meeting), appearing(colour, tone));
    members.push({ page, name: person.displayName, colour, tone });
  }
  const [amara, tom, zoe] = members.map(({ page }) => page);
  for (const { page } of members) await joinFromPage(page);

  const caller = await dialInto(meeting, trunk, dialIn, { tone: TONES.highest });
  await expectAllToMeet(members, TONES.highest);
  await caller.hearsSound();
  const legIds = (await attendees(meeting)).map(({ legId }) => legId);
  expect(await switchControl.conferenceSize(meeting.roomName)).toBe(4);

  await button(tom, 'Meeting options').click();
  await expect(text(tom, '4 of 1,000')).toBeVisible();
  await expect(toggle(tom, 'Encrypt end-to-end')).toHaveCount(0);
  await closeSheet(tom);

  await encrypt(amara);
  for (const { page } of members) await expect(banner(page)).toBeVisible();
  await caller.ended();
  await expectAllToMeet(members);
  expect(await switchControl.conferenceSize(meeting.roomName)).toBe(0);
  expect((await switchControl.liveLegIds()).filter((id) => legIds.includes(id))).toEqual([]);
  await inspect(tom, 'meeting-room');

  const code = await securityCodeOn(amara);
  expect(code).toMatch(/^\d{40}$/);
  expect([await securityCodeOn(tom), await securityCodeOn(zoe)]).toEqual([code, code]);

  await test.step('a late joiner enters encrypted, and a late caller not at all', async () => {
    const late = await dialInto(meeting, trunk, dialIn);
    await button(tom, 'Leave').click();
    await expectToHear(amara, TONES.high);
    await joinFromPage(tom);
    await expect(banner(tom)).toBeVisible();
    await expectAllToMeet(members);
    expect(await securityCodeOn(tom)).not.toBe(code);
    await late.ended();
  });

  await test.step('somebody who is removed gets no more media', async () => {
    await button(amara, 'People').click();
    await button(amara, `Remove ${LONG_NAME}`).click();
    await button(amara, 'Remove').click();
    await expect(text(zoe, 'The host removed you')).toBeVisible();
    await expect.poll(() => Promise.all([amara, tom, zoe].map(openConnections))).toEqual([1, 1, 0]);
    expect(await openMicrophones(zoe)).toBe(0);
  });
});

test('the room’s controls work, a lost connection mends itself, and the host ends it for all', async ({
  openApp,
  trunk,
}) => {
  test.slow();
  const { host, guest, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const socket = sipSocket();
  const amara = await openApp(host, pathOf(meeting), appearing('red', TONES.low));
  const tom = await openApp(guest, pathOf(meeting), async (context) => {
    await appearing('lime', TONES.middle)(context);
    await socket.prepare(context);
  });
  await joinFromPage(amara);

  await test.step('a camera that was off in the preview comes on later', async () => {
    await button(tom, 'Join meeting').click();
    await expect(toggle(tom, 'Camera')).toBeChecked();
    await toggle(tom, 'Camera').click();
    await button(tom, 'Join now').click();
    await expectToSee(tom, 'Amara', 'red');
    await expect(tile(amara, 'Tom').locator('video')).toHaveCount(0);
    await toggle(tom, 'Camera').click();
    await expectToSee(amara, 'Tom', 'lime');
    await button(tom, 'Meeting options').click();
    await button(tom, 'Flip').click();
  });

  await test.step('muting, by oneself and by the host', async () => {
    await toggle(amara, 'Mute').click();
    await expectToHear(tom);
    await expect(tile(tom, 'Amara Whitlock, muted')).toBeVisible();
    await expect(tile(amara, 'Tom Ferreira, speaking')).toBeVisible();
    await expectToSee(amara, 'Tom', 'lime');
  });

  const caller = await dialInto(meeting, trunk, dialIn, { tone: TONES.high });
  await caller.hears(TONES.middle);
  await expectToHear(amara, TONES.middle, TONES.high);
  await button(amara, 'People').click();
  await button(amara, 'Mute Caller ending 123').click();
  await expectToHear(amara, TONES.middle);
  await inspect(amara, 'meeting-people');
  await button(amara, 'Mute Tom Ferreira').click();
  await expectToHear(amara);
  await closeSheet(amara);

  await test.step('an ICE restart keeps sound and pictures', async () => {
    await provokeIceRestart(tom);
    await toggle(amara, 'Mute').click();
    await expectToHear(tom, TONES.low);
    await toggle(amara, 'Mute').click();
    await expectToSee(tom, 'Amara', 'red');
  });

  await test.step('Tom loses the network and his leg, and comes back still muted', async () => {
    const legOfTom = async () =>
      (await attendees(meeting)).find(({ id }) => id === guest.id)?.legId;
    const lostLeg = await legOfTom();
    await socket.cut();
    await switchControl.hangUp(lostLeg!);
    await expect(text(tom, 'Reconnecting…')).toBeVisible();
    socket.mend();
    await expect
      .poll(async () => (await legOfTom()) ?? lostLeg, { timeout: 45_000 })
      .not.toBe(lostLeg);
    await expectToSee(amara, 'Tom', 'lime');
    await expectToSee(tom, 'Amara', 'red');
    await expectToHear(amara);
    await toggle(tom, 'Mute').click();
    await expectToHear(amara, TONES.middle);
  });

  await test.step('with audio only, and minimised', async () => {
    await button(tom, 'Leave').click();
    await expectToHear(amara);
    await joinFromPage(tom, 'Join with audio only');
    await toggle(amara, 'Mute').click();
    await expectToHear(tom, TONES.low);
    await inspect(tom, 'meeting-audio');
    await button(tom, 'Minimise').click();
    await expectToHear(amara, TONES.middle);
    await inspect(tom, 'meeting-minimised');
    expect(await videoLinesReceived(tom)).toBe(0);
  });

  await button(amara, 'Leave').click();
  await row(amara, 'End for all').click();
  await caller.ended();
  for (const page of [amara, tom]) {
    await expect(text(page, 'This meeting has ended.')).toBeVisible();
    await expect.poll(() => openMicrophones(page)).toBe(0);
  }
});

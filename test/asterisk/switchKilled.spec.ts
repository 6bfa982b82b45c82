// ─── Asterisk test: the switch killed in the middle of things ────────────────

import '../support/environment';

import { existsSync, truncateSync } from 'node:fs';

import { millisecondsInMinute } from 'date-fns/constants';

import { attendeesOf } from '#domain/model/meeting';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { button, text } from '../support/app';
import { callRobin } from '../support/asterisk/deskCall';
import { bringBack, takeDown, undoFaults } from '../support/asterisk/faults';
import { nextMessageFile, untilWrittenTo } from '../support/asterisk/spool';
import { activeCallsOf, callLogOf, presenceOf } from '../support/callRecords';
import { downloadAs, pitchOf } from '../support/media';
import { appearing, joinFromPage, pathOf } from '../support/meetingApp';
import { addMeeting, addMeetingCompany, attendees, dialInto } from '../support/meetings';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  expectReady,
  openPhone,
} from '../support/phoneApp';
import { refTo, runScheduled } from '../support/server';
import { expect, OUTSIDE_CALLER, test, TONES } from '../support/telephony/fixtures';
import { boxOf, messagesIn } from '../support/voicemail';

const SECOND_CALLER = '+447700900456';
const THIRD_CALLER = '+447700900789';

/** The second pass shows that nothing is done twice. */
async function recover() {
  await bringBack('switch', 'functions');
  await runScheduled('reconcileCalls');
  await runScheduled('reconcileCalls');
}

test.afterEach(undoFaults);

test('a desk call leaves one log row, and the phone rings again', async ({ trunk, deskPhone }) => {
  const { robin, direct, desk } = await callRobin(trunk, deskPhone);

  await takeDown('switch');
  await expect(switchControl.liveLegIds()).rejects.toMatchObject({ code: 'unavailable' });
  await recover();

  expect(await activeCallsOf(robin)).toMatchObject([{ state: 'ended' }]);
  expect(await callLogOf(robin)).toMatchObject([{ direction: 'in' }]);
  expect(await presenceOf(robin)).toEqual([]);

  expect(await performAs(robin, 'deskPhoneStatus', {})).toMatchObject({ status: 'online' });
  await trunk.call(direct, { tone: TONES.high });
  await (await desk.nextCall()).answer().hears(TONES.high);
});

test('the app shows its call ended, and registers again unaided', async ({ openApp, trunk }) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee);
  await callCustomer(page, trunk, TONES.low);

  await takeDown('switch');
  await expect(callScreen(page)).toContainText('Call dropped', { timeout: 30_000 });
  await button(page, 'Close').click();
  await expect(text(page, 'Can’t take calls')).toBeVisible();

  await recover();
  expect(await activeCallsOf(employee)).toMatchObject([{ state: 'ended' }]);
  expect(await callLogOf(employee)).toMatchObject([{ direction: 'out' }]);

  await expectReady(page);
  const caller = await trunk.call(direct);
  await button(page, 'Answer').click();
  await caller.hears(APP_TONE);
});

test('a meeting keeps only the seat of the app that comes back', async ({ openApp, trunk }) => {
  test.slow();
  const { host, guest, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const onTheSwitch = () => switchControl.conferenceSize(meeting.roomName);

  async function join(person: typeof host) {
    const page = await openApp(person, pathOf(meeting), appearing('red', TONES.low));
    await joinFromPage(page);
    return page;
  }

  await join(host);
  const guestPage = await join(guest);
  await dialInto(meeting, trunk, dialIn);
  await expect.poll(onTheSwitch).toBe(3);

  await takeDown('switch');
  await guestPage.close();
  const seats = await attendees(meeting);
  expect(seats).toHaveLength(3);
  // A seat is checked only once it is a minute old.
  for (const seat of seats) {
    const joinedAt = seat.joinedAt - millisecondsInMinute;
    await refTo(attendeesOf(seat), seat.id).update({ joinedAt });
  }

  await recover();
  await expect.poll(onTheSwitch, { timeout: 60_000 }).toBe(1);
  const [legId] = await switchControl.liveLegIds();
  expect(await attendees(meeting)).toMatchObject([{ userId: host.id, legId }]);
  await (await dialInto(meeting, trunk, dialIn)).hears(TONES.low);
});

test('messages that were being recorded arrive, as far as they had got', async ({ trunk }) => {
  const { employee, direct } = await addOffice();

  async function startMessage(from: string) {
    const caller = await trunk.call(direct, { from, tone: TONES.high });
    await caller.hearsSound();
    const [file] = await Promise.all([nextMessageFile(), caller.press('1')]);
    await untilWrittenTo(file);
    return file;
  }

  const barelyBegun = await startMessage(THIRD_CALLER);
  const ordinary = await startMessage(OUTSIDE_CALLER);
  await takeDown('functions');
  const takenWhileDown = await startMessage(SECOND_CALLER);
  await runScheduled('reconcileCalls');
  expect(await messagesIn(boxOf(employee))).toEqual([]);

  await takeDown('switch');
  // As a power cut can leave a new file.
  truncateSync(barelyBegun);
  await recover();

  const messages = await messagesIn(boxOf(employee));
  expect(messages).toMatchObject([{ fromE164: SECOND_CALLER }, { fromE164: OUTSIDE_CALLER }]);
  for (const { mediaKey } of messages) {
    expect(pitchOf(await downloadAs(employee, mediaKey))).toBe(TONES.high);
  }
  expect(await callLogOf(employee)).toMatchObject(Array(3).fill({ direction: 'missed' }));
  expect([barelyBegun, ordinary, takenWhileDown].filter(existsSync)).toEqual([]);
  expect(await switchControl.undeliveredEvents()).toEqual([]);
});

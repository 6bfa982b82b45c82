// ─── Asterisk test: a crowd that is spread over several bridges ──────────────

import { ami } from '../support/controlPort';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { addMeeting, addMeetingCompany, attendees, dialInto } from '../support/meetings';
import { expect, test, TONES } from '../support/telephony/fixtures';

/** So that the first caller sits in the room, and each of the next two in a hall of their own. */
const TINY_HALLS = { SEATS_BEFORE_HALLS: '1', HALL_SEATS: '1' };
const realSizes = new Map<string, string>();

test.beforeEach(async () => {
  for (const [Variable, Value] of Object.entries(TINY_HALLS)) {
    realSizes.set(Variable, (await ami('Getvar', { Variable })).value!);
    await ami('Setvar', { Variable, Value });
  }
});

test.afterEach(async () => {
  for (const [Variable, Value] of realSizes) await ami('Setvar', { Variable, Value });
});

test('callers in halls are heard, counted and muted, and leave no link behind', async ({
  trunk,
}) => {
  const { host, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const size = () => switchControl.conferenceSize(meeting.roomName);
  const bridges = async () =>
    (await ami('ConfbridgeListRooms')).rows.filter(({ Conference }) =>
      Conference?.startsWith(meeting.roomName),
    );

  async function join(tone: number) {
    const before = await size();
    const call = await dialInto(meeting, trunk, dialIn);
    await expect.poll(size).toBe(before + 1);
    call.say(tone);
    return call;
  }

  const inRoom = await join(TONES.low);
  const inHall = await join(TONES.middle);
  const inNextHall = await join(TONES.high);
  await Promise.all([
    inRoom.hears(TONES.middle),
    inRoom.hears(TONES.high),
    inHall.hears(TONES.low),
    inHall.hears(TONES.high),
    inNextHall.hears(TONES.middle),
  ]);
  await inHall.doesNotHear(TONES.middle);
  expect(await bridges()).toHaveLength(3);
  expect(await size()).toBe(3);

  const [latest] = (await attendees(meeting)).sort((a, b) => b.joinedAt - a.joinedAt);
  await performAs(host, 'muteAttendee', {
    meetingId: meeting.id,
    attendeeId: latest.id,
    muted: true,
  });
  await inRoom.doesNotHear(TONES.high);

  await inNextHall.hangUp();
  await expect.poll(bridges).toHaveLength(2);
  await (await join(TONES.high)).hears(TONES.low);

  await performAs(host, 'endMeeting', { meetingId: meeting.id });
  await expect.poll(bridges).toEqual([]);
});

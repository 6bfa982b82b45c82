// ─── Tests: a conference of 1,000 ────────────────────────────────────────────

import { button, text } from '../support/app';
import { someMobile } from '../support/company';
import { crowdIn } from '../support/crowd';
import { pathOf } from '../support/meetingApp';
import { addMeeting, addMeetingCompany, dialInto, pretendDialIn } from '../support/meetings';
import { expect, test } from '../support/telephony/fixtures';

test('acceptance 9: a conference of 1,000 is full, in the app and on the phone', async ({
  openApp,
  trunk,
}) => {
  test.slow();
  const { host, guest, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const crowd = crowdIn(meeting.roomName, trunk);
  const page = await openApp(guest, pathOf(meeting));
  await button(page, 'Join with audio only').click();

  try {
    await crowd.growTo(999);

    await test.step('of two who race for the last seat, one is told and hung up on', async () => {
      const racers = await Promise.all([1, 2].map(() => dialInto(meeting, trunk, dialIn)));
      await Promise.any(racers.map((racer) => racer.ended(60_000)));
      await expect.poll(crowd.size).toBe(1000);
    });

    await button(page, 'Join now').click();
    await expect(text(page, 'Conference full')).toBeVisible();
    const caller = await pretendDialIn(dialIn, someMobile());
    expect(await caller.key(meeting.audioBridgeCode)).toMatchObject({
      sounds: ['conf-full', 'vm-goodbye'],
    });
    expect(await crowd.size()).toBe(1000);
  } finally {
    await crowd.disperse();
  }
  await expect.poll(crowd.size, { timeout: 60_000 }).toBe(1);
});

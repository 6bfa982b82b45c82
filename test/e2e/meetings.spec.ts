// ─── Tests: planning, finding and starting meetings in the app ───────────────

import type { BrowserContext } from '@playwright/test';

import { meetingsOf } from '#domain/model/meeting';
import { button, expect, field, inspect, row, tab, test, text } from '../support/app';
import { addCompany, addEmployee } from '../support/company';
import { addCustomer } from '../support/customers';
import { latestMailTo } from '../support/mail';
import { closeSheet, joinFromPage, pathOf, room } from '../support/meetingApp';
import { addMeeting, addMeetingCompany, takeSeat } from '../support/meetings';
import { toggle } from '../support/phoneApp';
import { findRows } from '../support/server';

const TITLE = 'Showroom refit: final quotes, lighting and the delivery dates';

const blockingCamera = (context: BrowserContext) =>
  context.addInitScript(() => {
    if (!navigator.mediaDevices) return;
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = function (wanted) {
      if (!wanted?.video) return getUserMedia.call(this, wanted);
      return Promise.reject(new DOMException('Denied', 'NotAllowedError'));
    };
  });

test('a meeting is scheduled, edited and cancelled, and another is found by its ID', async ({
  openApp,
}) => {
  const { host, guest } = await addMeetingCompany();
  const live = await addMeeting(guest, { inviteeIds: [host.id] });
  await takeSeat(guest, live);
  const page = await openApp(host, '/meetings', blockingCamera);

  await button(page, 'Schedule').click();
  await field(page, 'Name').fill(TITLE);
  await field(page, 'Date').fill('2020-06-01');
  await field(page, 'Starts at').fill('14:30');
  await button(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Tom Ferreira' }).click();
  await button(page, 'Add 1 person').click();
  await button(page, 'Schedule meeting').click();
  await expect(text(page, 'Choose a time that is still to come.')).toBeVisible();
  await inspect(page, 'meeting-form');
  await field(page, 'Date').fill('2099-06-01');
  await button(page, 'Schedule meeting').click();

  await expect(text(page, '1 Jun 2099, 14:30–15:00')).toBeVisible();
  await expect(text(page, 'Dial-in number')).toBeVisible();
  await inspect(page, 'meeting-page');
  const [calendar] = (await latestMailTo(guest.email)).attachments;
  expect(atob(calendar.base64)).toContain('DTSTART:20990601T133000Z');

  await button(page, 'Edit').click();
  await field(page, 'Starts at').fill('16:00');
  await button(page, 'Save').click();
  await expect(text(page, '1 Jun 2099, 16:00–16:30')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Join Spring range review')).toBeVisible();
  await inspect(page, 'meetings-tab');

  await row(page, TITLE).click();
  await button(page, 'Cancel meeting').click();
  await button(page, 'Cancel it').click();
  await expect(text(page, 'This meeting was cancelled.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, TITLE)).toBeHidden();
  await tab(page, 'Past').click();
  await expect(row(page, TITLE)).toBeVisible();

  await button(page, 'Join by ID').click();
  await field(page, 'Meeting ID or link').fill('0000 0000');
  await button(page, 'Find meeting').click();
  await expect(text(page, 'No meeting in your company has that ID.')).toBeVisible();
  await inspect(page, 'meeting-find');
  await field(page, 'Meeting ID or link').fill(live.audioBridgeCode);
  await button(page, 'Find meeting').click();
  await button(page, 'Join meeting').click();
  await expect(text(page, 'The camera is blocked.')).toBeVisible();
  await inspect(page, 'meeting-preview');
});

test('a weekly meeting with guests is planned, stands after an early trial, and skips a week', async ({
  openApp,
}) => {
  const { host } = await addMeetingCompany();
  const [saved, added, typed] = ['nora', 'purchasing', 'owen'].map((name) =>
    `${name}.${host.id}@client.example`.toLowerCase(),
  );
  await addCustomer({ id: host.companyId }, { name: 'Nora Quill', email: saved });
  const page = await openApp(host, '/plan-meeting');

  await field(page, 'Name').fill('Site review');
  await field(page, 'Date').fill('2099-06-01');
  await field(page, 'Starts at').fill('14:30');
  await page.getByRole('button', { name: /^Repeats/ }).click();
  await text(page, 'Every week').click();
  await field(page, 'Last day').fill('2099-06-08');
  await button(page, 'Add a customer').click();
  await row(page, 'Nora Quill').click();
  await field(page, 'Guest’s e-mail').fill(`${added}, owen`);
  await button(page, 'Add guest').click();
  await expect(text(page, '“owen” isn’t an e-mail address.')).toBeVisible();
  await field(page, 'Guest’s e-mail').fill(added);
  await button(page, 'Add guest').click();
  await field(page, 'Guest’s e-mail').fill(typed);
  await inspect(page, 'meeting-form-guests');
  await button(page, 'Schedule meeting').click();

  const when = text(page, '1 Jun 2099, 14:30–15:00 · Every week');
  await expect(when).toBeVisible();
  for (const address of [saved, added, typed]) {
    expect((await latestMailTo(address)).subject).toBe('Invitation: Site review');
  }

  await joinFromPage(page);
  await button(page, 'Leave').click();
  await expect(text(page, 'The next one goes ahead as planned.')).toBeVisible();
  await text(page, 'End for all').click();
  await expect(room(page)).toBeHidden();
  await expect(when).toBeVisible();
  await expect(button(page, 'Join meeting')).toBeVisible();
  await button(page, 'Skip the next one').scrollIntoViewIfNeeded();
  await inspect(page, 'meeting-series');

  await button(page, 'Skip the next one').click();
  await button(page, 'Skip it').click();
  await expect(text(page, /8 Jun 2099, 14:30–15:00 · Every week until .*8 Jun 2099/)).toBeVisible();
  await expect(button(page, 'Skip the next one')).toBeHidden();
});

test('Meet and Start now leave nothing, and invite nobody, until the host joins', async ({
  openApp,
}) => {
  const { host, guest } = await addMeetingCompany();
  const [amara, tom] = [await openApp(host, '/contacts'), await openApp(guest, '/meetings')];

  await row(amara, 'Tom Ferreira').first().click();
  await button(amara, 'Meet').click();
  await expect(toggle(amara, 'Camera')).toBeChecked();
  await closeSheet(amara);
  await tab(amara, 'Meetings').click();
  await button(amara, 'Start now').click();
  await expect(toggle(amara, 'Camera')).toBeChecked();
  await closeSheet(amara);
  await expect(text(amara, 'Nothing planned')).toBeVisible();
  expect(await findRows({ from: meetingsOf(host.companyId) }, 1)).toEqual([]);

  await amara.goto(`/chat-with/${guest.id}`);
  await button(amara, 'Meet').click();
  await button(amara, 'Join now').click();
  await expect(button(tom, 'Join Amara Whitlock’s meeting')).toBeVisible();
  await tom.goto(`/chat-with/${host.id}`);
  await tom.getByRole('link', { name: '/meeting/' }).click();
  await expect(button(tom, 'Join meeting')).toBeVisible();
});

test('without the plan there is no tab, form, switch or Meet, and a link leads nowhere', async ({
  openApp,
}) => {
  const meeting = await addMeeting((await addMeetingCompany()).host);
  const company = await addCompany();
  await addEmployee(company, '102', { displayName: 'Mei Tanaka' });
  const page = await openApp(await addEmployee(company, '101'), pathOf(meeting));
  await expect(text(page, 'Meeting not found')).toBeVisible();
  await page.goto('/plan-meeting');
  await expect(text(page, 'Meetings aren’t available')).toBeVisible();
  await page.goto('/my-phone/notifications');
  await expect(toggle(page, 'Missed calls')).toBeVisible();
  await expect(toggle(page, 'Meeting invitations')).toHaveCount(0);

  await page.goto('/contacts');
  await expect(tab(page, 'Contacts').last()).toBeVisible();
  await expect(tab(page, 'Meetings')).toHaveCount(0);
  await row(page, 'Mei Tanaka').first().click();
  await expect(button(page, 'Chat')).toBeVisible();
  await expect(button(page, 'Meet')).toHaveCount(0);
});

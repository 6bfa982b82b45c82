// ─── Call tests: a receptionist’s day in a wide window ───────────────────────

import type { Page } from '@playwright/test';

import { button, field, inspect, row, tab, text } from '../support/app';
import { addQueue, linkDesk } from '../support/callHandling';
import { activeCallsOf } from '../support/callRecords';
import { addTeam } from '../support/chat';
import { addDirectNumber, addEmployee, type Employee } from '../support/company';
import { addOffice, APP_TONE, callScreen, openPhone, toggle } from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';
import { addSharedBox } from '../support/voicemail';
import { DESK, onADesk, region, section } from '../support/wideWindow';

const { low: CUSTOMER, high: OTHER } = TONES;
const CALLER = 'Marguerite Okonkwo';
const COLLEAGUE = 'Priya Nair';
const PHONE = { width: 390, height: 844 };

const banner = (page: Page) => region(page, 'Incoming call');
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function addTeamOfTwo(details: Parameters<typeof addOffice>[0] = {}) {
  const office = await addOffice(details);
  const colleague = await addEmployee(office.company, '102', { displayName: COLLEAGUE });
  const box = await addSharedBox('Enquiries', [office.employee, colleague]);
  const queueOf = (name: string, ...members: Employee[]) =>
    addQueue(office.company, {
      name,
      overflowBoxId: box.id,
      memberExtensionIds: members.map(({ extensionId }) => extensionId),
    });
  return { ...office, colleague, queueOf };
}

test('the switchboard shows who waits, and parks, transfers and picks up with one click', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { employee, colleague, queueOf } = await addTeamOfTwo();
  const colleaguesDesk = await deskPhone(await linkDesk(colleague));
  const reception = await queueOf('Reception', employee);
  const colleaguesLine = await addDirectNumber(colleague);
  const page = await openPhone(openApp, employee, onADesk);
  const [callers, colleagues] = [region(page, 'Callers'), region(page, 'Colleagues')];
  const line = page.getByRole('group', { name: 'Waiting in Reception' });
  await expect(line).toContainText('Nobody waiting');
  await expect(colleagues).toContainText('Ext. 102 · Available');

  const customer = await trunk.call(reception.e164, { name: CALLER, tone: CUSTOMER });
  await expect(banner(page)).toContainText('Through Reception');
  await button(page, 'Answer').click();
  await customer.hears(APP_TONE);

  const impatient = await trunk.call(reception.e164, {
    name: 'Pennine Freight',
    from: '+441614960444',
  });
  await expect(line).toContainText(/1 waiting.*Pennine Freight/);
  await inspect(page, 'switchboard');
  await page.setViewportSize(DESK);
  await impatient.hangUp();
  await expect(line).toContainText('Nobody waiting');
  await expect(button(page, 'Ring back Pennine Freight')).toBeVisible();

  await button(page, 'More').click();
  await button(page, /^Park/).click();
  await expect(callers).toContainText('Parked on *71 by Robin Hale');
  await button(page, `Take the call with ${CALLER}`).click();
  await customer.hears(APP_TONE);

  await button(page, `Transfer to ${COLLEAGUE}`).click();
  const transferred = (await colleaguesDesk.nextCall()).answer(OTHER);
  await customer.hears(OTHER);
  await expect(colleagues).toContainText('Ext. 102 · On a call');
  await Promise.all([customer.hangUp(), transferred.ended()]);

  const supplier = await trunk.call(colleaguesLine.e164, { tone: CUSTOMER });
  const unanswered = await colleaguesDesk.nextCall();
  await expect(colleagues).toContainText('Ext. 102 · Ringing');
  await button(page, `Pick up for ${COLLEAGUE}`).click();
  await Promise.all([supplier.hears(APP_TONE), unanswered.ended()]);

  await button(page, `Ask ${COLLEAGUE} first`).click();
  await (await colleaguesDesk.nextCall()).answer(OTHER).hears(APP_TONE);
  await button(page, 'Complete transfer').click();
  await supplier.hears(OTHER);
});

test('a ringing call leaves typing alone, and keys answer, hold, hang up and search', async ({
  openApp,
  trunk,
}) => {
  const { employee, colleague, direct } = await addTeamOfTwo();
  await addTeam('Front of house', [employee, colleague]);
  const page = await openPhone(openApp, employee, onADesk);
  const { keyboard } = page;
  const callState = async () => (await activeCallsOf(employee))[0]?.state;
  await section(page, 'Messages').click();
  await tab(page, 'Chat').click();
  await row(page, 'Front of house').click();
  await field(page, 'Message').pressSequentially('Is room 2');

  const customer = await trunk.call(direct, { name: CALLER, tone: CUSTOMER });
  await expect(banner(page)).toContainText(CALLER);
  await keyboard.type('/3');
  await keyboard.press('Control+Shift+A');
  await customer.hears(APP_TONE);
  await keyboard.type(' free?');
  await expect(field(page, 'Message')).toHaveValue('Is room 2/3 free?');

  await expect(button(page, 'Hold')).toBeEnabled();
  await keyboard.press('Control+Shift+H');
  await expect.poll(callState).toBe('held');
  await keyboard.press('Control+Shift+H');
  await expect.poll(callState).toBe('active');
  await customer.hears(APP_TONE);
  await keyboard.press('Control+Shift+M');
  await expect(toggle(page, 'Mute')).toBeChecked();

  await button(page, 'Add a note').click();
  const note = page.getByRole('dialog', { name: /^Note/ }).getByRole('textbox');
  await note.pressSequentially('Wants a');
  await trunk.call(direct, { name: 'Pennine Freight' });
  await expect(banner(page)).toContainText(`Answering puts ${CALLER} on hold.`);
  await button(page, 'Decline').click();
  await keyboard.type(' quote');
  await expect(note).toHaveValue('Wants a quote');
  await button(page, /^Save/).click();

  await keyboard.press('Control+Shift+X');
  await customer.ended();
  await section(page, 'Calls').click();
  await keyboard.press('?');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toContainText('Hang up');
  await button(page, 'Close').click();
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await keyboard.press('/');
  await expect(field(page, 'Search colleagues')).toBeFocused();

  await section(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await keyboard.press('/');
  await expect(field(page, 'Search by name or extension')).toBeFocused();
});

/** Playwright keeps every page focused, and its browser shows no notifications. */
function pretendToBeInBackground() {
  const seen = { notifications: new Set<{ title: string }>(), sounds: new Set<HTMLMediaElement>() };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    seen.sounds.add(this);
    return play.call(this);
  };
  document.hasFocus = () => false;

  function Notification(title: string) {
    const notification = { title, close: () => seen.notifications.delete(notification) };
    seen.notifications.add(notification);
    return notification;
  }
  Notification.permission = 'default';
  Notification.requestPermission = async () => (Notification.permission = 'granted');

  const alerts = () => ({
    title: document.title,
    notifications: [...seen.notifications].map(({ title }) => title),
    rings: [...seen.sounds].some(({ src, paused }) => src.includes('ringtone') && !paused),
  });
  Object.assign(window, { Notification, alerts });
}

test('a tab in the background rings, changes its title and notifies', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee, async (context) => {
    await onADesk(context);
    await context.addInitScript(pretendToBeInBackground);
  });
  const alerts = () => page.evaluate('alerts()');
  await button(page, 'Notify me of calls').click();
  await expect(button(page, 'Notify me of calls')).toBeHidden();

  const customer = await trunk.call(direct, { name: CALLER });
  await expect
    .poll(alerts)
    .toEqual({ title: `${CALLER} is calling`, notifications: [CALLER], rings: true });
  await customer.hangUp();
  await expect.poll(alerts).toEqual({ title: 'Dialfinch', notifications: [], rings: false });
});

test('lists stay beside their details, and resizing loses neither an edit nor a call', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct, queueOf } = await addTeamOfTwo({ role: 'admin' });
  await Promise.all([queueOf('Accounts', employee), queueOf('Workshop', employee)]);
  const page = await openPhone(openApp, employee, onADesk);

  await section(page, 'Contacts').click();
  await button(page, /^Priya Nair/).click();
  await expect(button(page, 'Chat')).toBeVisible();
  await page.reload();
  await expect(heading(page, COLLEAGUE)).toBeVisible();
  await expect(button(page, /^Priya Nair/)).toHaveAttribute('aria-current', 'true');

  await section(page, 'Admin').click();
  await button(page, /^Queues/).click();
  await button(page, /^Accounts/).click();
  await field(page, 'Name').fill('Accounts payable');
  await button(page, /^Workshop/).click();
  await button(page, 'Keep editing').click();

  const customer = await trunk.call(direct, { tone: CUSTOMER });
  await button(page, 'Answer').click();
  await page.setViewportSize(PHONE);
  await expect(section(page, 'Admin')).toBeHidden();
  await page.setViewportSize(DESK);
  await expect(field(page, 'Name')).toHaveValue('Accounts payable');
  await customer.hears(APP_TONE);
  await button(page, 'Hang up').click();
  await expect(callScreen(page)).toBeHidden();

  await button(page, /^Workshop/).click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Name')).toHaveValue('Workshop');
  await button(page, 'Back').last().click();
  await expect(page).toHaveURL('/admin/queues');
});

test('on a phone, a queue’s member sees who is waiting and who is free', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { employee, colleague, queueOf } = await addTeamOfTwo();
  const colleaguesDesk = await deskPhone(await linkDesk(colleague));
  const sales = await queueOf('Sales', employee, colleague);
  const page = await openPhone(openApp, employee);

  await trunk.call(sales.e164, { name: CALLER, tone: CUSTOMER });
  const offered = await colleaguesDesk.nextCall();
  await button(page, 'Decline').click();
  await button(page, '1 waiting in Sales').click();
  const line = page.getByRole('group', { name: 'Waiting in Sales' });
  await expect(line).toContainText(CALLER);

  offered.answer(OTHER);
  await expect(line).toContainText('Nobody waiting');
  await expect(text(page, '1 of 2 free')).toBeVisible();
  await expect(text(page, 'Ext. 102 · On a call')).toBeVisible();
});

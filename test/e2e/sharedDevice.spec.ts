// ─── Browser test: two people who use one device in turn ─────────────────────

import type { Page } from '@playwright/test';

import { functionUrl } from '#dev/addresses';
import { performAs } from '../support/api';
import { button, expect, field, row, signIn, tab, test, text } from '../support/app';
import { addCompany, addEmployee } from '../support/company';
import { latestMailTo, linkIn } from '../support/mail';
import { toggle } from '../support/phoneApp';
import { boxOf, leaveMessage } from '../support/voicemail';

declare const window: Window & { everShown: string };

const CALLER = 'Pennine Clinic';

async function addColleagues() {
  const company = await addCompany();
  return Promise.all([addEmployee(company, '101'), addEmployee(company, '102')]);
}

/** As a tapped notification does, with no restart. It notes all that shows from then on. */
function openInPlace(page: Page, path: string) {
  return page.evaluate((wanted) => {
    window.everShown = '';
    const watcher = new MutationObserver(() => (window.everShown += document.body.textContent));
    watcher.observe(document.body, { subtree: true, childList: true, characterData: true });
    history.pushState(null, '', wanted);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

test('the next person gets no glimpse of what the last one had open', async ({ openApp }) => {
  const [robin, sam] = await addColleagues();
  const voicemail = await leaveMessage(boxOf(robin), { fromName: CALLER });
  const page = await openApp(robin, '/messages');
  await expect(text(page, CALLER)).toBeVisible();
  await tab(page, 'Settings').click();
  await row(page, 'Sign out').click();

  await signIn(page, sam);
  await expect(tab(page, 'Calls')).toBeVisible();
  await openInPlace(page, `/voicemail/${voicemail.id}`);

  await expect(text(page, 'You don’t have access to that.')).toBeVisible();
  expect(await page.evaluate(() => window.everShown)).not.toContain(CALLER);
});

test('a colleague’s password link asks before it deletes unsent items, and closes the line', async ({
  openApp,
}) => {
  const [robin, sam] = await addColleagues();
  await performAs(null, 'requestPasswordReset', { email: sam.email });
  const page = await openApp(robin, '/settings');
  const performed: string[] = [];
  await page.route(functionUrl('perform'), (route) => {
    const name = route.request().postDataJSON()?.data.name;
    performed.push(name);
    return name === 'setCallHandling' ? route.abort() : route.fallback();
  });
  await toggle(page, 'Do Not Disturb').click();
  await expect.poll(() => performed).toContain('setCallHandling');

  await page.goto(linkIn(await latestMailTo(sam.email)));
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save and sign in').click();
  await expect(text(page, '1 item not sent yet')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await expect(text(page, `This link is for ${sam.email}`)).toBeVisible();

  await button(page, 'Save and sign in').click();
  await button(page, 'Sign out anyway').click();
  await expect(text(page, '102')).toBeVisible();
  expect(performed).toContain('closeLine');
});

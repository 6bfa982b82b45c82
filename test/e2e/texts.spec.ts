// ─── Test: a customer and a team text each other ─────────────────────────────

import { localUrl } from '#dev/addresses';
import { displayNumber } from '#domain/phoneDisplay';
import { button, expect, field, row, tab, test, text } from '../support/app';
import { addNumber } from '../support/company';
import { addCustomer } from '../support/customers';
import { textFromOutside, textsTo } from '../support/sms';
import { addTextingOffice } from '../support/texts';

test('a text is read, answered offline, stopped and retried', async ({ openApp, newDevice }) => {
  const { company, amara, sales, mobile, send } = await addTextingOffice();
  const customerTexts = (words: string) =>
    textFromOutside({ from: mobile, to: sales.e164, text: words });
  const outside = await newDevice();
  await outside.goto(localUrl('outsidePhone'));
  const page = await openApp(amara);
  const bubble = (words: string) => page.getByRole('article').filter({ hasText: words });

  await test.step('it comes from the outside phone, and counts in the badges', async () => {
    await field(outside, 'Your number').fill(mobile);
    await field(outside, 'Text to').fill(sales.e164);
    await field(outside, 'Your text').fill('Is my order ready? Дякую');
    await button(outside, 'Text').click();

    await expect(tab(page, 'Messages')).toHaveAccessibleName(/1/);
    await tab(page, 'Messages').click();
    await expect(tab(page, 'Texts')).toHaveAccessibleName(/1/);
    await tab(page, 'Texts').click();
    await row(page, displayNumber(mobile, 'GB')).click();
    await expect(bubble('Is my order ready? Дякую')).toBeVisible();
    await expect(button(page, 'Save as customer')).toBeVisible();
    // The emulator can fail to tell of a write that crosses the opening of another listener.
    await expect(async () => {
      await addCustomer(company, { name: 'Daniel Osei', numbers: [mobile] });
      await page.getByRole('heading', { name: 'Daniel Osei' }).waitFor({ timeout: 3000 });
    }).toPass({ timeout: 30_000 });
  });

  await test.step('a teammate’s reply is named, and one written offline goes once', async () => {
    await send('Let me check');
    await expect(bubble('Let me check')).toContainText('Tom Reed');

    const reply = 'It’s ready, Daniel. You can collect it from the workshop on any weekday 🌿';
    await page.context().setOffline(true);
    await field(page, 'Text').fill(reply);
    await expect(text(page, '2 parts')).toBeVisible();
    await button(page, 'Send').click();
    await expect(bubble(reply)).toContainText('Queued');
    await page.context().setOffline(false);
    await expect(bubble(reply)).toContainText('Delivered');
    await expect(outside.getByRole('log')).toContainText(reply);
    expect(textsTo(mobile)).toEqual(['Let me check', reply]);
  });

  await test.step('STOP closes the message box until START', async () => {
    await customerTexts('Stop');
    await expect(text(page, 'stop texting them')).toBeVisible();
    await expect(field(page, 'Text')).toBeHidden();
    await customerTexts('START');
    await expect(field(page, 'Text')).toBeVisible();
    await button(page, 'Back').click();
    await expect(tab(page, 'Texts')).toHaveAccessibleName('Texts');
  });

  await test.step('a text to a landline fails, and Retry sends it again', async () => {
    const { e164: landline } = await addNumber();
    await button(page, 'New text').click();
    await field(page, 'Their mobile number').fill(displayNumber(landline, 'GB'));
    await button(page, 'Continue').click();
    await field(page, 'Text').fill('Your quote is ready');
    await button(page, 'Send').click();
    await expect(row(page, 'Not delivered – tap to retry')).toBeVisible();
    await row(page, 'Not delivered – tap to retry').click();
    await expect.poll(() => textsTo(landline)).toHaveLength(2);
  });
});

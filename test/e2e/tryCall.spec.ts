// ─── Browser test: Try a call ────────────────────────────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import { instantOf } from '#domain/localTime';
import { choose, sheet } from '../support/adminApp';
import { button, expect, field, test, text } from '../support/app';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { shown } from '../support/phoneApp';

test('it starts at the company’s time, asks whom to call, and names the voicemail box', async ({
  openApp,
}) => {
  const company = await addCompany({ timeZone: 'Pacific/Chatham' });
  const admin = await addEmployee(company, '101', { role: 'admin' });
  const { e164 } = await addDirectNumber(admin);
  const page = await openApp(admin, '/admin/try-a-call');

  const [date, time] = [await field(page, 'On').inputValue(), await field(page, 'At').inputValue()];
  const offered = instantOf({ date, time }, company.timeZone);
  expect(Math.abs(Date.now() - offered)).toBeLessThan(5 * millisecondsInMinute);

  await button(page, 'Show where it goes').click();
  await expect(text(page, 'Choose a number or an extension.')).toBeVisible();

  await choose(page, 'Someone calls', shown(e164));
  await button(page, 'Show where it goes').click();
  await expect(sheet(page, 'Where that call goes')).toContainText('Voicemail for Robin Hale');
});

// ─── Browser test: saving, merging, importing and exporting customers ────────

import { readFile } from 'node:fs/promises';

import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { addCustomer, customersIn } from '../support/customers';
import { chooseFiles } from '../support/fileChooser';
import { addOffice } from '../support/phoneApp';
import { boxOf, leaveMessage } from '../support/voicemail';

const [MOBILE, OFFICE] = ['+447700900123', '+442079460555'];
const LIST = 'Company,Tel\nMarlowe Joinery,0161 496 0777\nHartley & Finch,07700 900123';

test('a caller is saved and named everywhere; an offline twin is merged; lists come and go', async ({
  openApp,
}) => {
  const { company, employee } = await addOffice({ role: 'admin' });
  await leaveMessage(boxOf(employee), { fromE164: MOBILE, fromName: null });
  const page = await openApp(employee, '/messages');

  await button(page, /07700 900123/)
    .first()
    .click();
  await button(page, 'Save as customer').click();
  await button(page, 'New customer').click();
  await expect(field(page, 'Main number')).toHaveValue('07700 900123');
  await field(page, 'Name').fill('Eleanor Hartley');
  await button(page, 'Save').click();
  await expect(text(page, 'Eleanor Hartley')).toBeVisible();
  await expect(button(page, 'Save as customer')).toBeHidden();

  await button(page, 'Back').click();
  await tab(page, 'Calls').click();
  await field(page, 'Number to call').fill('42785');
  await expect(button(page, 'Call Eleanor Hartley, 07700 900123')).toBeVisible();

  await tab(page, 'Contacts').click();
  await tab(page, 'Customers').click();
  await setAirplaneMode(page.context(), true);
  await addCustomer(company, { name: 'D. Osei', numbers: [OFFICE], detail: 'Kitchen' });
  await button(page, 'New customer').click();
  await field(page, 'Name').fill('Daniel Osei');
  await field(page, 'Main number').fill('020 7946 0555');
  await button(page, 'Save').click();
  await expect(button(page, /^Daniel Osei.*Not saved yet/)).toBeVisible();

  await setAirplaneMode(page.context(), false);
  await button(page, 'Review').click();
  await inspect(page, 'customer-refused');
  await button(page, 'Try again').click();
  await button(page, 'Merge').click();
  await expect(button(page, 'Review')).toBeHidden();
  expect(await customersIn(company)).toMatchObject([
    { name: 'Daniel Osei', detail: 'Kitchen' },
    { name: 'Eleanor Hartley' },
  ]);

  await button(page, 'Import or export').click();
  await button(page, /^Import Add/).click();
  await chooseFiles(page, 'Choose a file', {
    name: 'Firms.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(LIST),
  });
  await expect(tab(page, 'Already here (1)')).toBeVisible();
  await button(page, 'Add 1 customer').click();
  await button(page, 'Done').click();

  await page.getByRole('searchbox').fill('496 07');
  await expect(button(page, /^Call [A-Z]/)).toHaveCount(1);
  await button(page, 'Import or export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export/).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"Marlowe Joinery","","=""+441614960777"""',
  );
});

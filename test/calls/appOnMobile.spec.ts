// ─── Call tests: Carrier mode and Switch to mobile, through the app's screens ───

import { button, field, inspect, text } from '../support/app';
import { setAirplaneMode } from '../support/airplaneMode';
import { expectToHear } from '../support/browserAudio';
import { linkDesk } from '../support/callHandling';
import { activeCallsOf, callLogOf } from '../support/callRecords';
import { addNumber, someMobile } from '../support/company';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  CUSTOMER_NUMBER,
  dial,
  openPhone,
  radio,
  shown,
} from '../support/phoneApp';
import { latestTextTo } from '../support/sms';
import { expect, test, TONES, type IncomingCall } from '../support/telephony/fixtures';

async function acceptCallBack(mobile: IncomingCall) {
  await mobile.answer(TONES.high).hearsSound();
  await mobile.press('1');
  return mobile;
}

test('acceptance 3: Carrier mode asks for a verified mobile, and then calls through it', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const mobileNumber = someMobile();
  const page = await openPhone(openApp, employee);

  await radio(page, 'Carrier').click();
  await expect(page.getByRole('alertdialog')).toContainText('Verify your mobile number first');
  await button(page, 'Verify my mobile').click();
  await field(page, 'Your mobile number').fill(shown(mobileNumber));
  await inspect(page, 'mobile-number');
  await button(page, 'Text me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await inspect(page, 'mobile-code');
  await field(page, 'Code').fill((await latestTextTo(mobileNumber)).match(/\d{6}/)![0]);
  await button(page, 'Verify').click();
  await expect(radio(page, 'Carrier')).toBeChecked();

  await dial(page, CUSTOMER_NUMBER);
  await expect(callScreen(page)).toContainText('then press 1');
  const mobile = await acceptCallBack(await trunk.nextCall(mobileNumber));
  const customer = await trunk.nextCall(CUSTOMER_NUMBER);
  await expect(callScreen(page)).not.toContainText('then press 1');
  expect([mobile.callerNumber, customer.callerNumber]).toEqual([direct, direct]);
  await customer.answer(TONES.low).hears(TONES.high);
  await expect(callScreen(page).getByRole('timer')).toBeVisible();
  await inspect(page, 'call-carrier');

  await setAirplaneMode(page.context(), true);
  await button(page, 'Hang up').click();
  await expect(callScreen(page)).toContainText('the call may still be on');
  await setAirplaneMode(page.context(), false);
  await Promise.all([mobile.ended(), customer.ended()]);
  await expect(callScreen(page)).toBeHidden();
  await expect.poll(() => callLogOf(employee)).toMatchObject([{ mode: 'carrier' }]);

  await dial(page, CUSTOMER_NUMBER);
  (await trunk.nextCall(mobileNumber)).reject(480);
  await expect(callScreen(page)).toContainText('Call-back not answered');
});

test('acceptance 4: a desk call switches to the app, and the desk leg ends', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { employee, direct } = await addOffice();
  const desk = await deskPhone(await linkDesk(employee));
  const page = await openPhone(openApp, employee);

  const customer = await trunk.call(direct, { name: 'Marguerite Okonkwo', tone: TONES.low });
  const deskLeg = (await desk.nextCall()).answer(TONES.high);
  await customer.hears(TONES.high);
  await expect(button(page, 'Switch to mobile')).toBeVisible({ timeout: 10_000 });
  await inspect(page, 'desk-call');
  await button(page, 'Switch to mobile').click();

  await deskLeg.ended();
  await customer.hears(APP_TONE);
  await expectToHear(page, TONES.low);
  await expect
    .poll(() => activeCallsOf(employee))
    .toMatchObject([{ device: 'app', state: 'active' }]);

  await button(page, 'Hang up').click();
  await customer.ended();
  await expect(button(page, 'Switch to mobile')).toBeHidden();
});

test('a VoIP call moves to the carrier, and keeps its screen across a restart', async ({
  openApp,
  trunk,
}) => {
  const mobileNumber = someMobile();
  const { employee } = await addOffice({ mobileNumber });
  const page = await openPhone(openApp, employee);
  const customer = await callCustomer(page, trunk, TONES.low);

  await button(page, 'More').click();
  await button(page, /^Move to carrier/).click();
  const mobile = await acceptCallBack(await trunk.nextCall(mobileNumber));
  await customer.hears(TONES.high);
  await expect(callScreen(page)).toContainText('Carrier call');

  await page.reload();
  await expect(callScreen(page)).toContainText('Carrier call');
  await mobile.hangUp();
  await expect(callScreen(page)).toBeHidden();
});

test('offline, the dialpad offers Carrier mode, which goes through the access number', async ({
  openApp,
  trunk,
}) => {
  const mobileNumber = someMobile();
  const { company, employee, direct } = await addOffice({ mobileNumber });
  const access = await addNumber({ companyId: company.id, route: 'carrierAccess' });
  const page = await openPhone(openApp, employee);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith(':carrierAccess')),
  );

  await setAirplaneMode(page.context(), true);
  await expect(text(page, 'VoIP needs data.')).toBeVisible();
  await inspect(page, 'dialpad-offline');
  await button(page, 'Use Carrier').click();
  await expect(radio(page, 'Carrier')).toBeChecked();

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const handedToDialler = new Promise<string>((resolve) =>
    browser.once('Page.frameRequestedNavigation', ({ url }) => resolve(decodeURIComponent(url))),
  );
  await dial(page, CUSTOMER_NUMBER);
  const [link, keys] = (await handedToDialler).split(/,+/);
  expect(link).toBe(`tel:${access.e164}`);

  const mobile = await trunk.call(access.e164, { from: mobileNumber, tone: TONES.high });
  await mobile.hearsSound();
  await mobile.press(keys);
  const customer = await trunk.nextCall(CUSTOMER_NUMBER);
  expect(customer.callerNumber).toBe(direct);
  await customer.answer().hears(TONES.high);
});

// ─── Call tests: the app says what really became of a call ───────────────────

import { button, inspect, row, tab, text } from '../support/app';
import { PREMIUM_RATE } from '../support/callControl';
import { addReceptionist } from '../support/callHandling';
import { callersReach, callRecordsOf } from '../support/callRecords';
import { takeLook } from '../support/inspection/looks';
import {
  addOffice,
  APP_TONE,
  callScreen,
  CUSTOMER_NUMBER,
  dial,
  incomingScreen,
  openPhone,
  shown,
} from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

const CALLER = 'Marguerite Okonkwo-Featherstonehaugh';

test('Recent shows each true outcome, and a missed call leads to its voicemail', async ({
  openApp,
  trunk,
}) => {
  const { company, employee } = await addOffice();
  const menu = [{ digit: '1', kind: 'extension', target: employee.extensionId } as const];
  const main = await addReceptionist(company, { menu });
  const page = await openPhone(openApp, employee);

  for (const number of [CUSTOMER_NUMBER, PREMIUM_RATE, '777']) {
    await dial(page, number);
    if (number === CUSTOMER_NUMBER) (await trunk.nextCall(number)).reject(486);
    await button(page, 'Close').click();
  }

  const caller = await trunk.call(main.e164, { name: CALLER, tone: TONES.high });
  await caller.hearsSound();
  await caller.press('1');
  await button(page, 'Decline').click();
  await callersReach(main.e164, 'hearingGreeting');
  await caller.hearsSound();
  await caller.press('1');
  await callersReach(main.e164, 'leavingMessage');
  // Each of these is most of a second of the caller talking after the tone.
  for (let stretch = 0; stretch < 3; stretch++) await caller.hearsSilence();
  await caller.hangUp();

  await tab(page, 'Recent').click();
  await expect(button(page, /\. (Missed|Outgoing), /)).toContainText([
    'Voicemail',
    'No such number',
    'Not allowed',
    'Busy',
  ]);
  expect((await callRecordsOf(company)).map(({ outcome }) => outcome)).toEqual([
    'voicemail',
    'unknownNumber',
    'barred',
    'busy',
  ]);
  await inspect(page, 'recent-outcomes');

  await button(page, `Details of the call with ${CALLER}`).click();
  await expect(row(page, 'Listen to the voicemail')).toBeVisible();
  await inspect(page, 'call-with-voicemail');
  await row(page, 'Listen to the voicemail').click();
  await expect(button(page, 'Play')).toBeVisible();
});

test('a second call warns of what it costs, and the held one stays in view until it ends', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee);

  await dial(page, CUSTOMER_NUMBER);
  const ringingOut = await trunk.nextCall(CUSTOMER_NUMBER);
  const first = await trunk.call(direct, { name: CALLER });
  await expect(incomingScreen(page)).toContainText(
    `Answering cancels your call to ${shown(CUSTOMER_NUMBER)}`,
  );
  await inspect(page, 'call-cancels');
  await button(page, 'Answer').click();
  await Promise.all([ringingOut.ended(), first.hears(APP_TONE)]);

  const second = await trunk.call(direct, { from: CUSTOMER_NUMBER, name: 'Marlowe Joinery' });
  await button(page, 'Answer').click();
  await second.hears(APP_TONE);
  await takeLook(page, 'large');
  await expect(button(page, /^Swap to/)).toBeInViewport({ ratio: 1 });
  await inspect(page, 'call-held');

  await first.hangUp();
  await expect(text(page, 'Hung up while on hold')).toBeVisible();
  await second.hangUp();
  await expect(callScreen(page)).toContainText('They left the call while it was on hold');
  await expect(button(page, 'Call back')).toBeVisible();
});

// ─── Call test: the menu and dial-by-name ────────────────────────────────────

import { millisecondsInHour } from 'date-fns/constants';

import { localTimeOf } from '#domain/localTime';
import { addQueue, addReceptionist, addToneGreeting, linkDesk } from '../support/callHandling';
import { callersReach, callLogOf } from '../support/callRecords';
import { addCompany, addEmployee } from '../support/company';
import { expect, test, TONES } from '../support/telephony/fixtures';

test('a caller hears the greeting, and a menu key leads to a queue', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  const desk = await deskPhone(await linkDesk(robin));
  const sales = await addQueue(company, {
    memberExtensionIds: [robin.extensionId],
    overflowBoxId: robin.extension.voicemailBoxId,
  });
  const { e164 } = await addReceptionist(company, {
    greetingId: await addToneGreeting(company, 'receptionist', TONES.highest, 10),
    menu: [{ digit: '2', kind: 'queue', target: sales.id }],
  });

  const caller = await trunk.call(e164);
  await caller.hears(TONES.highest);
  await caller.press('2');
  const taken = (await desk.nextCall()).answer(TONES.middle);
  await caller.hears(TONES.middle);

  await taken.hangUp();
  await caller.ended();
  await expect
    .poll(async () => (await callLogOf(robin))[0]?.path.join(' → '))
    .toMatch(/^Main number → menu 2 → Sales queue, waited \d+ s → answered by Robin Hale$/);
});

test('a closed receptionist speaks its standard greeting, and takes an extension', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany();
  const desk = await deskPhone(await linkDesk(await addEmployee(company, '101')));
  const holidays = [0, millisecondsInHour].map(
    (ms) => localTimeOf(Date.now() + ms, company.timeZone).date,
  );
  const { e164 } = await addReceptionist(company, { holidays });

  const caller = await trunk.call(e164);
  // More than the beep that stands in for a missing sound.
  for (let stretch = 0; stretch < 4; stretch++) await caller.hearsSound();
  await caller.press('101#');
  (await desk.nextCall()).answer(TONES.middle);
  await caller.hears(TONES.middle);
});

test('dial-by-name offers several matches in stock prompts', async ({ trunk, deskPhone }) => {
  const company = await addCompany();
  await addEmployee(company, '101', { displayName: 'Anna Zoeller' });
  const zoe = await addEmployee(company, '102', { displayName: 'Zoë Lindqvist' });
  const desk = await deskPhone(await linkDesk(zoe));
  const { e164 } = await addReceptionist(company, {});

  const caller = await trunk.call(e164);
  await caller.hearsSound();
  await caller.press('*');
  await callersReach(e164, 'spellingName');
  await caller.hearsSound();
  await caller.press('963#');
  await callersReach(e164, 'choosingName');
  await caller.hearsSound();
  await caller.press('2');

  (await desk.nextCall()).answer(TONES.middle);
  await caller.hears(TONES.middle);
});

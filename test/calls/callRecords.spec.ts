// ─── Call tests: callers who reach nobody still leave a record ───────────────

import { callBack, PREMIUM_RATE } from '../support/callControl';
import { addReceptionist, addRule } from '../support/callHandling';
import { callersReach, callLogOf, callRecordsOf } from '../support/callRecords';
import { someMobile } from '../support/company';
import { addOffice } from '../support/phoneApp';
import { expect, OUTSIDE_CALLER, test } from '../support/telephony/fixtures';

test('one gives up in a menu, and one says nothing after the tone', async ({ trunk }) => {
  const { company, employee, direct } = await addOffice();
  const main = await addReceptionist(company, {});
  await addRule(employee, { action: 'voicemail' });

  const impatient = await trunk.call(main.e164);
  await impatient.hearsSound();
  await impatient.hangUp();

  const silent = await trunk.call(direct, { tone: 0 });
  await silent.hearsSound();
  await silent.press('1');
  await callersReach(direct, 'leavingMessage');
  await silent.hearsSilence();
  await silent.hangUp();

  const caller = { kind: 'voice', direction: 'in', outsideE164: OUTSIDE_CALLER };
  await expect
    .poll(() => callRecordsOf(company))
    .toMatchObject([
      { ...caller, outcome: 'missed', voicemailId: null, businessE164: direct },
      { ...caller, outcome: 'gaveUpInMenu', lineId: main.id, businessE164: main.e164 },
    ]);
  expect(await callLogOf(employee)).toMatchObject([{ outcome: 'missed' }]);
});

test('a barred carrier call is logged once, though nothing rang', async () => {
  const { company, employee } = await addOffice({ mobileNumber: someMobile() });
  const attempt = () => callBack(employee, PREMIUM_RATE, 'same-dial');
  await expect(attempt()).rejects.toThrow('premium-rate');
  await expect(attempt()).rejects.toThrow('premium-rate');

  expect(await callLogOf(employee)).toMatchObject([{ mode: 'carrier', outcome: 'barred' }]);
  expect(await callRecordsOf(company)).toMatchObject([
    { direction: 'out', outcome: 'barred', outsideE164: PREMIUM_RATE },
  ]);
});

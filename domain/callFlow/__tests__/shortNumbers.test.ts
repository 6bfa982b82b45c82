// ─── Test: emergency calls, public services and the voicemail code ───────────

import { PHONE_NUMBERS } from '../../model/phoneNumber';
import { boxSettingsOf } from '../../model/voicemail';
import { COMPANY_ID, Office, type Worker } from './office';
import { dialOut } from './pretendCall';

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('201', 'Robin Hale');
});

const stepFor = async (number: string) => (await dialOut(office, robin.desk, number)).step;

test('an emergency call shows the registered number, whatever its user prefers', async () => {
  robin.user.preferences.callerId = office.addQueue([robin]).e164;
  const { e164 } = office.addReceptionist();
  office.company.emergency = { e164, address: '1 Mill Lane, Leeds LS1 1AA' };

  for (const number of ['999', '112', '18000']) {
    expect(await stepFor(number)).toMatchObject({ number, callerNumber: e164, emergency: true });
  }
});

test('with none registered it shows a direct line, the main number or the switch’s own', async () => {
  robin.user.preferences.callerId = office.addQueue([robin]).e164;
  expect(await stepFor('999')).toMatchObject({ callerNumber: robin.e164 });

  const direct = await office.find(PHONE_NUMBERS, robin.e164);
  office.put(PHONE_NUMBERS, { ...direct!, type: 'freephone' });
  expect(await stepFor('999')).toMatchObject({ callerNumber: '', emergency: true });

  const main = office.addReceptionist();
  expect(await stepFor('999')).toMatchObject({ callerNumber: main.e164 });
});

test.each([
  ['GB', '111', 'uk'],
  ['GB', '116123', 'uk'],
  ['DE', '116117', 'etsi'],
  ['US', '988', 'us'],
  ['US', '711', 'us'],
])('in %s, %s goes to the carrier, with %s ringback', async (country, number, tones) => {
  office.company.country = country;
  const step = await stepFor(number);
  expect(step).toMatchObject({ number, callerNumber: robin.e164, tones });
  expect(step).not.toHaveProperty('emergency');
});

test.each(['111', '18000'])('extension %s comes before the service', async (number) => {
  const sam = office.hire(number);
  expect(await stepFor(number)).toMatchObject({ accounts: [sam.app, sam.desk] });
});

test.each(['988', '118118', '123'])('%s is no service in the UK', async (number) => {
  expect(await stepFor(number)).toMatchObject({ do: 'hangUp' });
});

test('a call to a service counts towards the daily cap', async () => {
  office.company.destinationPolicy.maxDailyUses = 0;
  expect(await stepFor('111')).toMatchObject({ do: 'hangUp' });
});

test('*97 opens the user’s own box, after its PIN if it has one', async () => {
  const call = await dialOut(office, robin.desk, '*97');
  expect(call.step).toMatchObject({ sounds: expect.arrayContaining(['vm-youhave']) });
  expect(call.call.participants).toEqual([]);

  office.put(boxSettingsOf(COMPANY_ID), { id: robin.box.id, pinSetAt: 1 });
  expect(await stepFor('*97')).toMatchObject({ do: 'gather', sounds: ['vm-password'] });
});

// ─── Test: the menu, opening hours and dial-by-name ──────────────────────────

import { OFFICE_HOURS } from '#test/support/callHandlingRows';
import { MAX_REPLY_BYTES } from '../../switchContract/steps';
import { Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, MONDAY_8PM } from './pretendCall';

const SHARED_BOX = { kind: 'voicemailBox', target: SHARED_BOX_ID } as const;

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
});

const ringing = ({ app, desk }: Worker) => ({ do: 'ring', accounts: [app, desk] });

async function callAndPress(e164: string, ...keys: string[]) {
  const call = await callIn(office, e164);
  for (const digits of keys) await call.press(digits);
  return call;
}

test('a menu key and an extension that starts with it lead to different people', async () => {
  const sam = office.hire('102');
  const menu = [{ digit: '1', kind: 'extension' as const, target: sam.id }];
  const { e164 } = office.addReceptionist({ menu });
  expect((await callAndPress(e164, '1')).step).toMatchObject(ringing(sam));
  expect((await callAndPress(e164, '101')).step).toMatchObject(ringing(robin));
});

test.each(['', '7', '999', '90044', '*'])(
  'keying "%s" three times takes a message',
  async (keys) => {
    const { e164 } = office.addReceptionist({ whenNoChoice: SHARED_BOX, dialByName: false });
    const call = await callAndPress(e164, keys, keys);
    expect(call.step.do).toBe('gather');
    await call.press(keys);
    expect(call.path).toBe('Main number → no choice made → voicemail for Enquiries');
  },
);

test('with no setting for silence, the lowest key is taken; with no keys, it says goodbye', async () => {
  const menu = [
    { digit: '3', ...SHARED_BOX },
    { digit: '0', kind: 'extension' as const, target: robin.id },
  ];
  const served = await callAndPress(office.addReceptionist({ menu }).e164, '', '', '');
  expect(served.step).toMatchObject(ringing(robin));

  const unserved = await callAndPress(office.addReceptionist().e164, '', '', '');
  expect(unserved.step).toMatchObject({ sounds: expect.arrayContaining(['vm-goodbye']) });
  expect(await unserved.waitOut()).toMatchObject({ do: 'hangUp' });
});

test('outside opening hours and on holidays the call goes where the admin chose', async () => {
  const hours = { openingHours: [OFFICE_HOURS], whenClosed: SHARED_BOX };
  const { e164 } = office.addReceptionist(hours);
  const onHoliday = office.addReceptionist({ ...hours, holidays: ['2026-01-05'] });

  expect((await callIn(office, e164)).path).toBe('Main number');
  const evening = await callIn(office, e164, { at: MONDAY_8PM });
  await evening.waitOut();
  expect(evening.path).toBe('Main number → outside opening hours → voicemail for Enquiries');
  const holiday = await callIn(office, onHoliday.e164);
  await holiday.waitOut();
  expect(holiday.path).toBe('Main number → closed for a holiday → voicemail for Enquiries');
});

test('the standard greeting says that the company is closed, and takes an extension', async () => {
  const { e164 } = office.addReceptionist({ holidays: ['2026-01-05'], whenClosed: SHARED_BOX });
  const call = await callIn(office, e164);
  expect(call.step).toMatchObject({ do: 'gather', sounds: ['dialfinch/closed'] });
  expect(await call.press('101')).toMatchObject(ringing(robin));
});

test('a closed menu that leads back to itself does not go round for ever', async () => {
  const whenClosed = { kind: 'receptionist', target: 'circle' } as const;
  const { e164 } = office.addReceptionist({ id: 'circle', holidays: ['2026-01-05'], whenClosed });
  expect(await (await callAndPress(e164, '')).waitOut()).toMatchObject({ do: 'hangUp' });
});

test.each([
  ['first name', ['*', '585']],
  ['last name', ['*', '685']],
  ['name keyed straight after the star', ['*5852']],
])('dial-by-name finds Łukasz Müller by %s', async (_how, keys) => {
  const lukasz = office.hire('102', 'Łukasz Müller');
  const call = await callAndPress(office.addReceptionist().e164, ...keys);
  expect(call.step).toMatchObject(ringing(lukasz));
});

test('many matches are offered eight at a time', async () => {
  const smiths = [...'abcdefghij'].map((initial, index) =>
    office.hire(`2000${index}`, `${initial}ndrea Smithson`),
  );
  const call = await callAndPress(office.addReceptionist().e164, '*', '764');
  expect(JSON.stringify(call.step).length).toBeLessThan(MAX_REPLY_BYTES);
  await call.press('9');
  expect(await call.press('2')).toMatchObject(ringing(smiths[9]));
});

test('a name that matches nobody may be tried again, but not for ever', async () => {
  const { e164 } = office.addReceptionist({ whenNoChoice: SHARED_BOX });
  const call = await callAndPress(e164, '*', '999');
  expect(call.step).toMatchObject({ sounds: expect.arrayContaining(['dir-nomatch']) });
  await call.press('999');
  await call.waitOut();
  expect(call.boxId).toBe(SHARED_BOX_ID);
});

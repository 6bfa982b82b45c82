// ─── Functions test: a box's PIN ─────────────────────────────────────────────

import '../support/environment';

import { clearBox } from '#functions/src/voicemail/clearBox';
import { performAs } from '../support/api';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { checkPin } from '../support/pins';
import { database } from '../support/server';
import { boxOf, leaveMessage, messagesIn } from '../support/voicemail';

const PIN = '739204';

let robin: Employee;
let boxId: string;
beforeEach(async () => {
  robin = await addEmployee(await addCompany(), '101');
  boxId = boxOf(robin).id;
});

const setPin = (pin: string) => performAs(robin, 'setVoicemailPin', { boxId, pin });
const check = (pin: string) => checkPin(robin.companyId, boxId, pin);

async function miss(times: number) {
  for (let count = 0; count < times; count++) expect(await check('000000')).toBe('wrong');
}

test('a short, lettered or obvious PIN is refused', async () => {
  for (const pin of ['73920', '73920x', '111111', '123456', '987654', '73920473920']) {
    await expect(setPin(pin)).rejects.toMatchObject({ details: { field: 'pin' } });
  }
  expect(await check('')).toBe('unset');
});

test('only a salted hash is stored', async () => {
  const storeAndRead = async () => {
    await setPin(PIN);
    return (
      await database.doc(`companies/${robin.companyId}/voicemailPins/${boxId}`).get()
    ).data()!;
  };
  const [first, second] = [await storeAndRead(), await storeAndRead()];
  expect(Object.values(first)).not.toContain(PIN);
  expect(second.pinHash).not.toBe(first.pinHash);
});

test('five misses in a row lock the box until a new PIN is set', async () => {
  await setPin(PIN);
  await miss(4);
  expect(await check(PIN)).toBe('correct');
  await miss(5);
  expect(await check(PIN)).toBe('locked');

  await setPin('582016');
  expect(await check(PIN)).toBe('wrong');
  expect(await check('582016')).toBe('correct');
});

test('guesses that conflict are each counted once, and cannot outrun the lock-out', async () => {
  await setPin(PIN);
  const guesses = Array.from({ length: 8 }, () =>
    checkPin(robin.companyId, boxId, '000000', boxId),
  );
  const verdicts = await Promise.all(guesses);
  expect(verdicts.filter((verdict) => verdict === 'wrong')).toHaveLength(5);
});

test('clearing a box leaves neither its PIN nor its messages', async () => {
  await setPin(PIN);
  await leaveMessage(boxOf(robin));
  await clearBox(robin.companyId, boxId);
  expect(await check(PIN)).toBe('unset');
  expect(await messagesIn(boxOf(robin))).toEqual([]);
});

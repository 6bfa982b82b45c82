// ─── Call test: both queue strategies, and both overflows ────────────────────

import { performAs } from '../support/api';
import { addQueue, addToneGreeting, addToneMusic, linkDesk } from '../support/callHandling';
import { callersReach, callLogOf } from '../support/callRecords';
import { addCompany, addEmployee } from '../support/company';
import { expect, test, TONES } from '../support/telephony/fixtures';

const [FIRST, SECOND, THIRD, FOURTH] = [1, 2, 3, 4].map((last) => `+44770090000${last}`);
const ANSWERING_SERVICE = '+442079460556';
const MUSIC = TONES.highest;

async function addTeam() {
  const company = await addCompany();
  await addToneMusic(company, MUSIC);
  const robin = await addEmployee(company, '101');
  const sam = await addEmployee(company, '102');
  const staffing = {
    memberExtensionIds: [robin.extensionId, sam.extensionId],
    overflowBoxId: robin.extension.voicemailBoxId,
  };
  return { company, robin, sam, staffing };
}

test('a simultaneous queue rings everyone free, first come first served', async ({
  trunk,
  deskPhone,
}) => {
  const { company, robin, sam, staffing } = await addTeam();
  const robinsDesk = await deskPhone(await linkDesk(robin));
  const samsDesk = await deskPhone(await linkDesk(sam));
  const { e164 } = await addQueue(company, { ...staffing, maxWaitSec: 120 });

  const first = await trunk.call(e164, { from: FIRST });
  const [taken, lost] = await Promise.all([robinsDesk.nextCall(), samsDesk.nextCall()]);
  await first.hears(MUSIC);
  taken.answer(TONES.low);
  await Promise.all([first.hears(TONES.low), lost.ended()]);

  const second = await trunk.call(e164, { from: SECOND });
  (await samsDesk.nextCall()).answer(TONES.middle);
  await second.hears(TONES.middle);

  const third = await trunk.call(e164, { from: THIRD });
  await third.hears(MUSIC);
  const fourth = await trunk.call(e164, { from: FOURTH });
  await fourth.hears(MUSIC);

  await first.hangUp();
  const ringingFor = () =>
    robinsDesk.incoming.filter(({ state }) => state === 'ringing').map((rung) => rung.callerNumber);
  await expect.poll(ringingFor).toEqual([THIRD]);
  expect(await callLogOf(sam), 'a call answered elsewhere is not missed').toEqual([]);
});

test('a simultaneous queue overflows to voicemail', async ({ trunk, deskPhone }) => {
  const { company, sam, staffing } = await addTeam();
  const desk = await deskPhone(await linkDesk(sam));
  const greetingId = await addToneGreeting(company, 'queue', TONES.middle, 3);
  const { e164 } = await addQueue(company, { ...staffing, greetingId, maxWaitSec: 5 });

  const caller = await trunk.call(e164);
  await caller.hears(TONES.middle);
  await (await desk.nextCall()).ended();
  await callersReach(e164, 'hearingGreeting');
  await caller.hearsSound();
  await caller.hangUp();

  const waited = expect.stringMatching(/^Sales queue, waited \d+ s$/);
  const path = ['Sales line', waited, 'voicemail for Robin Hale'];
  await expect.poll(() => callLogOf(sam)).toMatchObject([{ direction: 'missed', path }]);
});

test('a rotating queue rings one member at a time, then forwards', async ({ trunk, deskPhone }) => {
  const { company, robin, sam, staffing } = await addTeam();
  const robinsDesk = await deskPhone(await linkDesk(robin));
  const samsDesk = await deskPhone(await linkDesk(sam));
  const withoutPhone = await addEmployee(company, '103');
  const { e164 } = await addQueue(company, {
    ...staffing,
    memberExtensionIds: [robin, withoutPhone, sam].map(({ extensionId }) => extensionId),
    strategy: 'rotating',
    maxWaitSec: 17,
    overflowAction: 'forward',
    overflowE164: ANSWERING_SERVICE,
  });

  const caller = await trunk.call(e164, { tone: TONES.low });
  const [firstTurn, secondTurn] = await Promise.all([robinsDesk.nextCall(), samsDesk.nextCall()]);
  expect(secondTurn.rangAt - firstTurn.rangAt).toBeGreaterThan(3000);

  const service = (await trunk.nextCall(ANSWERING_SERVICE)).answer(TONES.middle);
  expect(service.callerNumber).toBe(e164);
  await Promise.all([caller.hears(TONES.middle), service.hears(TONES.low)]);
});

test('several callers ring several agents at once', async ({ trunk, deskPhone }) => {
  const { company, robin, sam, staffing } = await addTeam();
  const desks = [await deskPhone(await linkDesk(robin)), await deskPhone(await linkDesk(sam))];
  const { e164 } = await addQueue(company, { ...staffing, strategy: 'rotating' });

  await Promise.all([FIRST, SECOND].map((from) => trunk.call(e164, { from })));
  const rung = await Promise.all(desks.map((desk) => desk.nextCall()));
  expect(rung.map(({ state }) => state)).toEqual(['ringing', 'ringing']);
  expect(rung.map(({ callerNumber }) => callerNumber).sort()).toEqual([FIRST, SECOND]);
});

test('a declined call moves on without waiting out its 15 s', async ({ trunk, deskPhone }) => {
  const { company, robin, sam, staffing } = await addTeam();
  const robinsDesk = await deskPhone(await linkDesk(robin));
  const samsDesk = await deskPhone(await linkDesk(sam));
  const { e164 } = await addQueue(company, { ...staffing, strategy: 'rotating', maxWaitSec: 30 });

  await trunk.call(e164, { from: FIRST });
  (await robinsDesk.nextCall()).reject(603);
  expect((await samsDesk.nextCall(undefined, 10_000)).callerNumber).toBe(FIRST);
});

test('agents who come free join a ring that is under way', async ({ trunk, deskPhone }) => {
  const { company, robin, sam, staffing } = await addTeam();
  const kim = await addEmployee(company, '103');
  const [robinsDesk, samsDesk, kimsDesk] = await Promise.all(
    [robin, sam, kim].map(async (agent) => deskPhone(await linkDesk(agent))),
  );
  const memberExtensionIds = [...staffing.memberExtensionIds, kim.extensionId];
  const { e164 } = await addQueue(company, { ...staffing, memberExtensionIds });
  await performAs(kim, 'setCallHandling', { doNotDisturb: true });

  const first = await trunk.call(e164, { from: FIRST });
  const [lost, taken] = await Promise.all([robinsDesk.nextCall(), samsDesk.nextCall()]);
  taken.answer();
  await lost.ended();
  const second = await trunk.call(e164, { from: SECOND, tone: TONES.low });
  const ignored = await robinsDesk.nextCall();

  await first.hangUp();
  const joined = await samsDesk.nextCall();
  await performAs(kim, 'setCallHandling', { doNotDisturb: false });
  const last = await kimsDesk.nextCall();
  expect([ignored.state, joined.state, last.callerNumber]).toEqual(['ringing', 'ringing', SECOND]);

  last.answer(TONES.middle);
  await Promise.all([second.hears(TONES.middle), last.hears(TONES.low)]);
  await Promise.all([ignored.ended(), joined.ended()]);
  await last.hangUp();
  await second.ended();
  await expect.poll(() => callLogOf(kim)).toMatchObject([{ direction: 'in', remoteE164: SECOND }]);
});

test('a caller hears their position, and overflows once nobody takes the queue', async ({
  trunk,
  deskPhone,
}) => {
  const { company, robin, staffing } = await addTeam();
  const desk = await deskPhone(await linkDesk(robin));
  const { e164 } = await addQueue(company, { ...staffing, maxWaitSec: 600 });
  await trunk.call(e164, { from: FIRST });
  (await desk.nextCall()).answer();

  const waiting = await trunk.call(e164, { from: SECOND });
  await waiting.hears(MUSIC);
  await waiting.doesNotHear(MUSIC);
  await waiting.hearsSound();
  await waiting.hears(MUSIC);

  await performAs(robin, 'setCallHandling', { takesQueueCalls: false });
  await callersReach(e164, 'hearingGreeting');
});

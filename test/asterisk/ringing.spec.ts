// ─── Asterisk test: ringing apps that sleep, and very many phones ────────────

import { randomUUID } from 'node:crypto';

import { MAX_QUEUE_MEMBERS } from '#domain/model/callHandling';
import { MAX_APP_DEVICES } from '#domain/model/sipAccount';
import { CALL_HEADER } from '#domain/switchContract/sipHeaders';
import { performAs } from '../support/api';
import { addQueue, linkDesk } from '../support/callHandling';
import { addCompany, addDirectNumber, addEmployee, type Employee } from '../support/company';
import { expect, test, TONES } from '../support/telephony/fixtures';
import { boxOf } from '../support/voicemail';

async function installApp(employee: Employee) {
  const { account, password } = await performAs(employee, 'openLine', { deviceId: randomUUID() });
  return { username: account, password };
}

test('an app is rung again only when it registers from a new socket', async ({
  trunk,
  deskPhone,
}) => {
  const robin = await addEmployee(await addCompany(), '101');
  const login = await installApp(robin);
  const suspended = await deskPhone(login);

  const caller = await trunk.call((await addDirectNumber(robin)).e164);
  const swallowed = await suspended.nextCall();
  await suspended.register();
  await caller.hearsSilence();
  expect(suspended.incoming).toHaveLength(1);

  const woken = await deskPhone(login);
  const offered = await woken.nextCall();
  expect(offered.invite.header(CALL_HEADER)).toBe(swallowed.invite.header(CALL_HEADER));
  await swallowed.ended();
});

test('the largest queue, with every app asleep, connects its one desk', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany();
  const members = [];
  for (let place = 0; place < MAX_QUEUE_MEMBERS; place++) {
    const member = await addEmployee(company, String(200 + place));
    for (let app = 0; app < MAX_APP_DEVICES; app++) await installApp(member);
    members.push({ ...member, desk: await linkDesk(member) });
  }
  const { e164 } = await addQueue(company, {
    memberExtensionIds: members.map(({ extensionId }) => extensionId),
    overflowBoxId: boxOf(members[0]).id,
  });
  const desk = await deskPhone(members.at(-1)!.desk);

  const caller = await trunk.call(e164, { tone: TONES.low });
  const answered = (await desk.nextCall()).answer(TONES.middle);

  await Promise.all([caller.hears(TONES.middle), answered.hears(TONES.low)]);
});

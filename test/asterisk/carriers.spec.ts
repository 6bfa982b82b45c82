// ─── Asterisk test: what carriers and desk phones really send ────────────────

import '../support/environment';

import { ami } from '../support/controlPort';
import { performAs } from '../support/api';
import { CARRIER_ADDRESS } from '../support/asterisk/configuration';
import { callRobin, seatRobin } from '../support/asterisk/deskCall';
import { bringBack, takeDown, undoFaults } from '../support/asterisk/faults';
import { addReceptionist, linkDesk } from '../support/callHandling';
import { addCompany, addDirectNumber, addEmployee, addNumber } from '../support/company';
import { latestMailTo, mailsTo } from '../support/mail';
import { toneWav } from '../support/media';
import { addPushDevice } from '../support/push';
import { runScheduled, settings } from '../support/server';
import { expect, test, TONES, type Phone } from '../support/telephony/fixtures';
import { openCarrierAt, type CallOptions } from '../support/telephony/phone';
import { boxOf, leaveMessage } from '../support/voicemail';

const SITE_EMERGENCY_CALLER_ID = '+442079460999';
const ADDRESS = '2nd floor, 1 Mill Lane, Leeds LS1 1AA';
const LONDON = '+442079460123';

test.afterEach(undoFaults);

/** Gives the call as the callee saw it. */
async function ringOnce(from: Phone, callee: Phone, to: string, options?: CallOptions) {
  const caller = await from.call(to, options);
  const offered = await callee.nextCall();
  await caller.hangUp();
  await offered.ended();
  return offered;
}

test('a number is reached however the INVITE names it, from any port', async ({ deskPhone }) => {
  const { direct, desk } = await seatRobin(deskPhone);
  const national = direct.replace('+44', '0');
  const forms = [
    [direct],
    [`${direct};npdi;rn=+441130000000`],
    [national],
    ['s', `<sip:${direct}@carrier.example;user=phone>`],
    ['s', `"Sales: 1, <2>" <tel:${national};phone-context=+44>`],
    ['login42', `sip:${direct.slice(1)}@carrier.example`],
  ];

  const carrier = await openCarrierAt(CARRIER_ADDRESS);
  try {
    for (const [to, toHeader] of forms) {
      await test.step(`${to} ${toHeader ?? ''}`, async () => {
        const offered = await ringOnce(carrier, desk, to, { toHeader, from: LONDON });
        expect(offered.callerNumber).toBe(LONDON);
      });
    }
  } finally {
    await carrier.close();
  }
});

test('OPTIONS and an empty INFO within a call are answered', async ({ trunk, deskPhone }) => {
  const { caller } = await callRobin(trunk, deskPhone);
  expect(await caller.probe('OPTIONS')).toBe(200);
  expect(await caller.probe('INFO')).toBe(200);
  await caller.hears(TONES.middle);
});

test('a caller is shown by From, unless it is withheld or no number', async ({
  trunk,
  deskPhone,
}) => {
  const robin = await addEmployee(await addCompany({ country: 'DE' }), '101');
  const { e164 } = await addNumber({
    companyId: robin.companyId,
    country: 'DE',
    route: 'extension',
    assignedTo: robin.extensionId,
  });
  const desk = await deskPhone(await linkDesk(robin));
  const shown = async (options: CallOptions) =>
    (await ringOnce(trunk, desk, e164, options)).callerNumber;
  const network = { 'P-Asserted-Identity': '<sip:+447700900777@carrier.example>' };
  const restricted = { 'Remote-Party-ID': `<sip:${LONDON}@carrier.example>;privacy=full` };

  expect(await shown({ from: LONDON.slice(1), headers: network })).toBe(LONDON);
  expect(await shown({ from: LONDON, headers: { Privacy: 'none' } })).toBe(LONDON);
  expect(await shown({ from: LONDON, headers: { ...network, Privacy: 'id' } })).toBe('anonymous');
  expect(await shown({ from: LONDON, headers: restricted })).toBe('anonymous');
  expect(await shown({ from: '0000000000', headers: network })).toBe('anonymous');
});

test('in-band keys work a menu, and ringback is the company’s', async ({ trunk, deskPhone }) => {
  const company = await addCompany({ country: 'US' });
  const robin = await addEmployee(company, '101');
  const desk = await deskPhone(await linkDesk(robin));
  const menu = [{ digit: '7', kind: 'extension', target: robin.extensionId } as const];

  const caller = await trunk.call((await addReceptionist(company, { menu })).e164, {
    inBandKeys: true,
  });
  await caller.hearsSound();
  await caller.press('7');
  const { rangAt } = await desk.nextCall();

  // North America's tone lasts two seconds; the UK's would give 40 frames in that time.
  const firstRing = () => caller.timesOf(460, rangAt).filter((at) => at < rangAt + 2800).length;
  await expect.poll(firstRing).toBeGreaterThan(55);
});

test('a company with no number still shows one to 999, and its admin is told', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany();
  const admin = await addEmployee(company, '100', { role: 'admin', displayName: 'Ada Quinn' });
  const device = await addPushDevice(admin);
  const desk = await deskPhone(await linkDesk(await addEmployee(company, '101')));

  await takeDown('mail');
  await desk.call('999');
  expect((await trunk.nextCall('999')).callerNumber).toBe(SITE_EMERGENCY_CALLER_ID);
  await expect.poll(() => device.alerts()).toMatchObject([{ title: 'Emergency call to 999' }]);

  await bringBack('mail');
  await expect
    .poll(() => runScheduled('retryJobs').then(() => mailsTo(admin.email)))
    .toHaveLength(1);
  expect((await latestMailTo(admin.email)).text).toContain('Robin Hale (Ext. 101)');
  expect(device.alerts()).toHaveLength(1);
});

test('a registered emergency number is shown with Functions up or down', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany({ country: 'DE' });
  const admin = await addEmployee(company, '100', { role: 'admin' });
  await addDirectNumber(admin);
  const { e164 } = await addReceptionist(company);
  const desk = await deskPhone(await linkDesk(admin));

  await performAs(admin, 'saveEmergencyRegistration', { e164, address: ADDRESS });
  const [request] = mailsTo(settings().OPERATOR_EMAIL).filter(({ text }) => text.includes(e164));
  expect(request.text).toContain(ADDRESS);
  const planOnSwitch = () => ami('DBGetTree', { Family: 'emergency', Key: `of-${company.id}` });
  await expect.poll(async () => (await planOnSwitch()).rows[0]?.Val).toContain(e164);

  expect((await ringOnce(desk, trunk, '110')).callerNumber).toBe(e164);
  await takeDown('functions');
  expect(await ringOnce(desk, trunk, '110')).toMatchObject({ to: '110', callerNumber: e164 });

  await bringBack('functions');
  await expect.poll(() => mailsTo(admin.email)).toHaveLength(2);
  expect(mailsTo(admin.email)[1].text).toContain(ADDRESS);
  expect((await ringOnce(desk, trunk, '116117')).to).toBe('116117');
});

test('a desk phone is kept reachable, and its lamp stays lit until *97 is heard', async ({
  deskPhone,
}) => {
  const robin = await addEmployee(await addCompany(), '101');
  const desk = await deskPhone(await linkDesk(robin));
  const received = (wanted: string) => desk.requests.filter(({ method }) => method === wanted);
  const lamp = () => received('NOTIFY').at(-1)?.body ?? '';

  await leaveMessage(boxOf(robin), { fromE164: '102', wav: toneWav(TONES.high) });
  await expect.poll(lamp).toContain('Voice-Message: 1/0');
  expect(lamp()).toContain('Message-Account: sip:*97@');

  await takeDown('switch');
  const beforeRestart = received('NOTIFY').length;
  await bringBack('switch');
  expect(await desk.register()).toBe(200);
  await expect.poll(() => received('NOTIFY').length).toBeGreaterThan(beforeRestart);
  await expect.poll(lamp).toContain('Messages-Waiting: yes');

  const call = await desk.call('*97');
  await call.hears(TONES.high);
  await call.doesNotHear(TONES.high);
  await call.hangUp();
  await expect.poll(lamp).toContain('Messages-Waiting: no');
  await expect.poll(() => received('OPTIONS')).not.toEqual([]);
});

// ─── Asterisk test: a company with a home switch and a standby ───────────────

import '../support/environment';

import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK, PORTS } from '#dev/addresses';
import { serve } from '#dev/stack/httpServer';
import { SWITCHES } from '#domain/model/switch';
import { linksCheck } from '#functions/operator/check/switchLinks';
import { addSwitch } from '#functions/operator/switches/adding';
import { drainSwitch, returnSwitch } from '#functions/operator/switches/draining';
import { moveCompany } from '#functions/operator/switches/moving';
import { findAccounts } from '#functions/src/calls/sipAccounts';
import { firstSwitch } from '#functions/src/switch/directory';
import { switchControl } from '#functions/src/switch/switchControl';
import { runOperator } from '../support/admin';
import { performAs } from '../support/api';
import { button, text } from '../support/app';
import {
  linksOnFirstSwitch,
  SECOND,
  startSecondSwitch,
  type SecondSwitch,
} from '../support/asterisk/secondSwitch';
import { nextMessageFile, untilWrittenTo } from '../support/asterisk/spool';
import { expectToHear } from '../support/browserAudio';
import {
  acceptCallBack,
  callBack,
  command,
  CUSTOMER,
  expectCallOf,
  holdWithMusic,
  MUSIC,
  OTHER,
  ROBIN,
  SUPPLIER,
  test as officeTest,
} from '../support/callControl';
import { addReceptionist, linkDesk } from '../support/callHandling';
import { activeCallsOf, callLogOf, callRecordsOf, presenceOf } from '../support/callRecords';
import { addDirectNumber, addEmployee } from '../support/company';
import { pdfOf } from '../support/fax/documents';
import { addFaxOffice, newestFax, sendFax, settledFax } from '../support/fax/faxes';
import { inspect } from '../support/inspection/inspect';
import { downloadAs, pitchOf } from '../support/media';
import { appearing, joinFromPage, pathOf } from '../support/meetingApp';
import { addMeeting, addMeetingCompany, attendees, dialInto } from '../support/meetings';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  CUSTOMER_NUMBER,
  openPhone,
} from '../support/phoneApp';
import { addPushDevice } from '../support/push';
import { tonesRecorded } from '../support/recordedTones';
import { recordCallsOf } from '../support/recordings';
import { waitingCallersOf } from '../support/ringBacks';
import { findRow, passMinute, refTo, settings } from '../support/server';
import { restoreAccountsOf } from '../support/switches';
import { expect, OUTSIDE_CALLER, type Phone } from '../support/telephony/fixtures';
import { openDeskPhone } from '../support/telephony/phone';
import { boxOf, messagesIn } from '../support/voicemail';

const { switchSip: STANDBY, secondSwitchSip: HOME } = PORTS;
const [RINGING_CALLER, MESSAGE_CALLER] = ['+447700900456', '+447700900789'];
const ON_HOME = expect.stringMatching(/^second-/);
const ON_STANDBY = expect.stringMatching(/^\d/);

const test = officeTest.extend<{ home: SecondSwitch }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async home({}, provide) {
    const home = await startSecondSwitch();
    await provide(home);
    await home.close();
  },
});

/** As a phone does that turns to its other server. */
async function registerAt(port: number, phone: Phone) {
  phone.turnTo(port);
  expect(await phone.register()).toBe(200);
}

async function moveHome(...desks: Phone[]) {
  for (const desk of desks) {
    await desk.register(0);
    await registerAt(HOME, desk);
  }
}

async function operator(...words: string[]) {
  const { failed, output } = await runOperator(...words);
  expect(failed, output).toBe(false);
  return output;
}

test('a carrier’s call to the standby reaches the home over TLS, with its caller and keys', async ({
  home,
  office,
  trunk,
}) => {
  const { company, robin, robinsDesk, direct } = office;
  const overTls = { ...SECOND, sipHost: `${LOOPBACK}:${HOME + 1}`, sipTransport: 'TLS' } as const;
  await addSwitch(overTls);
  await expect(linksCheck.run(firstSwitch(), [overTls])).rejects.toThrow('cannot reach second');
  home.trustCertificate();
  await home.takeOn(company);
  // It is now registered with both, and must ring once.
  await registerAt(HOME, robinsDesk);
  const menu = await addReceptionist(company, {});

  const name = 'Åsa (${SECRET}): "Sales" & more';
  const caller = await trunk.call(menu.e164, { name, tone: CUSTOMER });
  await caller.hearsSound();
  await caller.press('101');
  const rung = (await robinsDesk.nextCall()).answer(ROBIN);
  await Promise.all([caller.hears(ROBIN), rung.hears(CUSTOMER)]);
  expect(rung.callerNumber).toBe(OUTSIDE_CALLER);
  await expectCallOf(robin).toMatchObject({ providerCallId: ON_HOME, remoteName: name });
  await rung.hangUp();
  await caller.ended();

  const headers = { Privacy: 'id', 'X-Dialfinch-Parties': `to=${direct}&from=102` };
  const hidden = await trunk.call(direct, { headers });
  expect((await robinsDesk.nextCall()).callerNumber).toBe('anonymous');
  await hidden.hangUp();

  await expect
    .poll(() => callRecordsOf(company))
    .toMatchObject([
      { id: ON_HOME, outcome: 'missed', outsideE164: '' },
      { id: ON_HOME, outcome: 'answered', outsideE164: OUTSIDE_CALLER },
    ]);

  const stranger = await openDeskPhone({ username: 'link', password: 'a guess' });
  expect(await (await stranger.call(direct, { from: 'trunk-link' })).ended()).toBe(401);
  await stranger.close();
  expect(robinsDesk.incoming).toHaveLength(2);

  const patient = await trunk.call(direct, { tone: OTHER });
  await robinsDesk.nextCall();
  await home.kill();
  (await robinsDesk.nextCall()).answer(ROBIN);
  await patient.hears(ROBIN);
});

test('a fax that is sent to the standby arrives', async ({ home, trunk }) => {
  const { company, robin, sam, faxNumber } = await addFaxOffice();
  await home.takeOn(company);

  const faxId = await sendFax(robin, faxNumber, { letter: await pdfOf(1) });
  await trunk.loopBack(faxNumber);
  expect(await settledFax(robin, faxId)).toMatchObject({ status: 'delivered' });
  expect(await newestFax(sam)).toMatchObject({ id: ON_HOME, status: 'received', pages: 1 });
});

test('a desk phone that is on the standby rings, dials, holds and transfers', async ({
  home,
  office,
  trunk,
}) => {
  const { company, robin, robinsDesk, samsDesk, direct, talk } = office;
  await home.takeOn(company);
  await moveHome(samsDesk);
  trunk.turnTo(HOME);

  for (const direction of ['in', 'out'] as const) {
    const { customer, desk, number } = await talk(direction);
    await holdWithMusic(desk, customer);
    await expectCallOf(robin).toMatchObject({ providerCallId: ON_HOME, heldOnDesk: true });

    await desk.transfer('102');
    const sams = (await samsDesk.nextCall()).answer(OTHER);
    await Promise.all([customer.hears(OTHER), sams.hears(CUSTOMER)]);
    await Promise.all([customer.hangUp(), desk.hangUp(), sams.ended()]);
    await expectCallOf(robin).toMatchObject({ state: 'ended', direction, remoteE164: number });
  }
  expect(robinsDesk.incoming[0].callerNumber).toBe(CUSTOMER_NUMBER);

  await recordCallsOf(company.id, { kind: 'extension', id: robin.extensionId, mode: 'always' });
  const recorded = await talk('in');
  await expectCallOf(robin).toMatchObject({ recording: 'on' });
  await recorded.customer.hears(ROBIN);
  // Longer than the half second before a transfer that is left out with it.
  await delay(1000);
  await recorded.desk.hold();
  const enquiry = await robinsDesk.call('102');
  const newcomer = (await samsDesk.nextCall()).answer(OTHER);
  await enquiry.hears(OTHER);
  await expectCallOf(office.sam).toMatchObject({ state: 'active' });
  await recorded.desk.transfer(enquiry);
  await recorded.customer.hears(OTHER);
  const isRecording = async () => (await activeCallsOf(robin)).some(({ recording }) => recording);
  await expect.poll(isRecording).toBe(false);
  await Promise.all([recorded.customer.hears(OTHER), newcomer.hears(CUSTOMER)]);
  await Promise.all([recorded.customer.hangUp(), newcomer.ended()]);
  expect(await tonesRecorded(robin, [ROBIN, OTHER])).toEqual([ROBIN]);
  await recordCallsOf(company.id);

  const declined = await trunk.call(direct);
  (await robinsDesk.nextCall()).reject(603);
  await declined.answered(5000);
  await declined.hangUp();

  await callBack(robin, SUPPLIER);
  await acceptCallBack(await trunk.nextCall(office.mobileNumber), OTHER);
  const supplier = (await trunk.nextCall(SUPPLIER)).answer();
  await expectCallOf(robin).toMatchObject({ device: 'mobile', state: 'active' });
  await command(robin, { kind: 'moveToDesk' });
  (await robinsDesk.nextCall()).answer(ROBIN);
  await supplier.hears(ROBIN);
  expect(await home.control.liveLegIds()).not.toEqual([]);
  await supplier.hangUp();

  await robinsDesk.call('999');
  await trunk.nextCall('999');
  await expectCallOf(robin).toMatchObject({ providerCallId: ON_STANDBY, remoteE164: '999' });
});

test('a home that loses only its control port keeps its calls and its desk phones', async ({
  home,
  office,
  trunk,
}) => {
  const { company, robin, sam, robinsDesk, samsDesk, talk } = office;
  const samsNumber = await addDirectNumber(sam);
  await home.takeOn(company);
  await moveHome(robinsDesk, samsDesk);
  const { customer, desk } = await talk('in');

  const proxy = createServer((_request, response) => response.writeHead(502).end());
  const stopProxy = await serve(proxy, 0);
  const controlUrl = `http://${LOOPBACK}:${(proxy.address() as AddressInfo).port}`;
  await refTo(SWITCHES, SECOND.id).update({ controlUrl });
  await passMinute();
  expect(await findRow(SWITCHES, SECOND.id)).toMatchObject({ downSince: expect.any(Number) });

  await trunk.call(samsNumber.e164);
  await samsDesk.nextCall();
  await expectCallOf(sam).toMatchObject({ providerCallId: ON_STANDBY });
  await expectCallOf(robin).toMatchObject({ providerCallId: ON_HOME, state: 'active' });
  desk.say(OTHER);
  await customer.hears(OTHER);

  // One that restarts before it is found dead has lost its calls all the same.
  await home.kill();
  await home.restart();
  await refTo(SWITCHES, SECOND.id).update({ controlUrl: SECOND.controlUrl });
  await stopProxy();
  await passMinute();
  await expectCallOf(robin).toMatchObject({ state: 'ended', notice: 'Call cut off' });
});

test('a dead home’s calls are logged without it, and its message arrives when it returns', async ({
  home,
  office,
  trunk,
  deskPhone,
}) => {
  const { company, robin, sam, robinsDesk, samsDesk, direct, talk } = office;
  const toni = await addEmployee(company, '103');
  const [tonisNumber, samsNumber] = await Promise.all(
    [toni, sam].map((each) => addDirectNumber(each)),
  );
  await home.takeOn(company);
  await moveHome(robinsDesk, samsDesk);

  // This company's call only passes through the switch that dies.
  const neighbour = await addOffice();
  const neighboursDesk = await deskPhone(await linkDesk(neighbour.employee));
  const devices = await Promise.all([robin, neighbour.employee].map((each) => addPushDevice(each)));
  trunk.turnTo(HOME);
  await trunk.call(neighbour.direct, { tone: CUSTOMER });
  const passing = (await neighboursDesk.nextCall()).answer();
  await passing.hears(CUSTOMER);

  await talk('in');
  const speaker = await trunk.call(tonisNumber.e164, { from: MESSAGE_CALLER, tone: OTHER });
  await speaker.hearsSound();
  const [file] = await Promise.all([nextMessageFile(home.recordingFolder), speaker.press('1')]);
  await untilWrittenTo(file);
  trunk.turnTo(STANDBY);
  const ringing = await trunk.call(samsNumber.e164, { from: RINGING_CALLER });
  await samsDesk.nextCall();

  await home.kill();
  for (const desk of [robinsDesk, samsDesk]) await registerAt(STANDBY, desk);
  const next = await trunk.call(direct, { tone: OTHER });
  await (await robinsDesk.nextCall()).answer(ROBIN).hears(OTHER);
  await next.hangUp();
  expect((await samsDesk.nextCall()).callerNumber).toBe(RINGING_CALLER);
  await ringing.hangUp();

  await passing.ended();
  const cutOff = { direction: 'in', path: expect.arrayContaining(['cut off by a fault']) };
  await expect.poll(() => callLogOf(robin)).toMatchObject([{ id: ON_STANDBY }, cutOff]);
  expect(await presenceOf(robin)).toEqual([]);
  for (const device of devices) {
    await expect
      .poll(device.alerts)
      .toMatchObject([{ title: 'Call cut off', target: { opens: 'call' } }]);
  }
  const owed = async () => (await waitingCallersOf(company)).map(({ id }) => id).sort();
  await expect.poll(owed).toEqual([RINGING_CALLER, MESSAGE_CALLER]);

  const tonisDesk = await deskPhone(await linkDesk(toni));
  await performAs(sam, 'unlinkDeskPhone', {});
  await home.restart();
  await passMinute();
  await passMinute();
  const messages = await messagesIn(boxOf(toni));
  expect(messages).toMatchObject([{ fromE164: MESSAGE_CALLER }]);
  expect(pitchOf(await downloadAs(toni, messages[0].mediaKey))).toBe(OTHER);
  expect(await home.control.undeliveredEvents()).toEqual([]);

  await restoreAccountsOf(SECOND.id);
  samsDesk.turnTo(HOME);
  expect(await samsDesk.register()).toBe(401);
  await moveHome(tonisDesk);
  await trunk.call(tonisNumber.e164);
  await tonisDesk.nextCall();
  await expectCallOf(toni).toMatchObject({ providerCallId: ON_HOME, state: 'ringing' });
});

test('draining drops no call, and the command waits until the switch is empty', async ({
  home,
  office,
  trunk,
}) => {
  const { company, robin, robinsDesk, samsDesk, talk } = office;
  const meetings = await addMeetingCompany();
  const meeting = await addMeeting(meetings.host);
  await home.takeOn(meetings.company);
  await operator('move-company', company.id, '--home=second', '--standby=first');
  await moveHome(robinsDesk);

  const { customer, desk } = await talk('in');
  const early = await dialInto(meeting, trunk, meetings.dialIn, { tone: CUSTOMER });
  await expect.poll(() => attendees(meeting)).toHaveLength(1);

  expect(await operator('drain-switch', 'second')).toContain('Still on it: 3 call legs');
  let report = '';
  const emptied = operator('drain-switch', 'second', '--wait').then((output) => (report = output));

  const late = await dialInto(meeting, trunk, meetings.dialIn, {
    from: RINGING_CALLER,
    tone: OTHER,
  });
  await Promise.all([late.hears(CUSTOMER), early.hears(OTHER)]);

  await desk.hold();
  const enquiry = await robinsDesk.call('102');
  const sams = (await samsDesk.nextCall()).answer(OTHER);
  await enquiry.hears(OTHER);
  await desk.transfer(enquiry);
  await Promise.all([customer.hears(OTHER), sams.hears(CUSTOMER)]);
  await expectCallOf(office.sam).toMatchObject({ remoteE164: CUSTOMER_NUMBER, state: 'active' });

  await command(office.sam, { kind: 'park' });
  await Promise.all([customer.hears(MUSIC), sams.ended()]);
  const fetched = await samsDesk.call('*71', { tone: OTHER });
  await Promise.all([customer.hears(OTHER), fetched.hears(CUSTOMER)]);

  await registerAt(STANDBY, robinsDesk);
  const fresh = await robinsDesk.call(SUPPLIER, { tone: ROBIN });
  const supplier = (await trunk.nextCall(SUPPLIER)).answer();
  await expectCallOf(robin).toMatchObject({ providerCallId: ON_STANDBY, state: 'active' });

  expect(report).toBe('');
  await Promise.all([customer, early, late].map((call) => call.hangUp()));
  expect(await emptied).toContain('second is empty');
  expect(await callRecordsOf(meetings.company)).toMatchObject([{ id: ON_HOME }, { id: ON_HOME }]);

  await home.kill();
  fresh.say(OTHER);
  await supplier.hears(OTHER);
  await home.restart();
  expect(await operator('return-switch', 'second')).toBe('second is in service.');
  await trunk.call(office.direct);
  await expectCallOf(robin).toMatchObject({ providerCallId: ON_HOME, direction: 'in' });
});

test('the operator adds, checks, lists and removes a switch', async ({ home, office }) => {
  const { company, robinsDesk, samsDesk } = office;
  const { controlUrl, socketUrl, sipHost } = SECOND;
  const addresses = [
    `--control-url=${controlUrl}`,
    `--socket-url=${socketUrl}`,
    `--sip-host=${sipHost}`,
  ];
  await operator('remove-switch', 'second');
  expect(await runOperator('add-switch', 'third', ...addresses)).toEqual({
    failed: true,
    output: expect.stringContaining('Set systemname = third'),
  });
  await operator('add-switch', 'second', ...addresses);

  const { output: checks } = await runOperator('check');
  expect(checks.match(/^ok .*\(second\)/gm), checks).toHaveLength(9);
  expect(checks).not.toMatch(/^FAIL .*\(first\)/m);

  const homeAlone = () => moveCompany(company.id, { home: 'second' });
  await expect(homeAlone()).rejects.toThrow('desk phones on first must be given their new server');
  await home.takeOn(company);
  await moveHome(robinsDesk, samsDesk);
  await homeAlone();
  expect(await operator('switches')).toMatch(/^second +in service +\S+ +1 +0 +1 +0 +0$/m);

  robinsDesk.turnTo(STANDBY);
  expect(await robinsDesk.register()).toBe(401);
});

test('the app rings and dials through a switch that does not serve it', async ({
  home,
  openApp,
  trunk,
}) => {
  const { company, employee, direct } = await addOffice();
  await home.takeOn(company);
  const page = await openPhone(openApp, employee);
  // Unlike the command, this does not tell the app to move.
  await refTo(SWITCHES, SECOND.id).update({ isDraining: true });

  const caller = await trunk.call(direct, { tone: CUSTOMER });
  await button(page, 'Answer').click();
  await Promise.all([caller.hears(APP_TONE), expectToHear(page, CUSTOMER)]);
  expect(await linksOnFirstSwitch()).toHaveLength(1);
  await caller.hangUp();
  await expect(callScreen(page)).toBeHidden();

  const customer = await callCustomer(page, trunk, OTHER);
  await expectCallOf(employee).toMatchObject({
    providerCallId: ON_STANDBY,
    dialId: expect.any(String),
  });
  expect(await linksOnFirstSwitch()).toHaveLength(1);
  await customer.hangUp();
});

test('the app stays for its call, moves when idle, and offers Call back after a death', async ({
  home,
  openApp,
  trunk,
}) => {
  const { company, employee } = await addOffice();
  await home.takeOn(company);
  const page = await openPhone(openApp, employee);
  const [{ id: account }] = await findAccounts(employee.id);

  const first = await callCustomer(page, trunk, CUSTOMER);
  await Promise.all([page.waitForResponse(/performInCall/), drainSwitch(SECOND.id, {})]);
  first.say(OTHER);
  await expectToHear(page, OTHER);
  expect(await switchControl.isRegistered(account)).toBe(false);
  await first.hangUp();
  await expect.poll(() => switchControl.isRegistered(account)).toBe(true);
  await expect.poll(() => home.control.isRegistered(account)).toBe(false);

  await returnSwitch(SECOND.id);
  await expect.poll(() => home.control.isRegistered(account)).toBe(true);
  await callCustomer(page, trunk, CUSTOMER);
  await home.kill();
  await expect(callScreen(page)).toContainText('Call cut off', { timeout: 35_000 });
  await inspect(page, 'call-cut-off');
  await callScreen(page).getByRole('button', { name: 'Call back' }).click();
  await (await trunk.nextCall(CUSTOMER_NUMBER)).answer().hears(APP_TONE);
});

test('the app goes to a meeting on a draining switch, and shows a desk phone’s servers', async ({
  home,
  openApp,
  trunk,
}) => {
  const { company, host, dialIn } = await addMeetingCompany();
  const [meeting] = await Promise.all([addMeeting(host), linkDesk(host)]);
  await home.takeOn(company);
  trunk.turnTo(HOME);
  const caller = await dialInto(meeting, trunk, dialIn);
  await expect.poll(() => attendees(meeting)).toHaveLength(1);
  await drainSwitch(SECOND.id, {});

  const page = await openApp(host, pathOf(meeting), appearing('red', OTHER));
  await joinFromPage(page);
  await caller.hears(OTHER);
  expect(await linksOnFirstSwitch()).toEqual([]);

  await page.goto('/my-phone/desk');
  await expect(text(page, 'Backup server')).toBeVisible();
  await expect(page.getByTestId('Server')).toHaveText(SECOND.sipHost);
  await expect(page.getByTestId('Backup server')).toHaveText(settings().SWITCH_SIP_HOST);
  await inspect(page, 'desk-phone-servers');
});

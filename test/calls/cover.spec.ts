// ─── Call test: somebody answers when the firm is closed or a person away ────

import { millisecondsInMinute } from 'date-fns/constants';

import { daysAfter, localTimeOf } from '#domain/localTime';
import { rotasOf } from '#domain/model/rota';
import { DEFAULT_PREFERENCES } from '#domain/model/user';
import { addOffice } from '../support/admin';
import { back, choose, opener, pickIn, rowTitled, save, sheet, tickAll } from '../support/adminApp';
import { performAs } from '../support/api';
import { button, field, inspect, row, tab, text } from '../support/app';
import { expectToHear } from '../support/browserAudio';
import {
  addQueue,
  addReceptionist,
  addToneGreeting,
  changeExtension,
  linkDesk,
} from '../support/callHandling';
import { rotaWith } from '../support/callHandlingRows';
import { callersReach, callRecordsOf, stepsOf } from '../support/callRecords';
import { addDirectNumber, addEmployee, someMobile } from '../support/company';
import { APP_TONE, incomingScreen, openPhone, shown } from '../support/phoneApp';
import { addPushDevice } from '../support/push';
import { findRow } from '../support/server';
import { expect, OUTSIDE_CALLER, test, TONES } from '../support/telephony/fixtures';
import { messagesIn } from '../support/voicemail';

const MESSAGE = TONES.highest;
const ANSWERING_SERVICE = '+442079460556';

/** The company is on holiday. Sam is on call, with only a mobile, and Tom is the backup. */
async function addClosedOffice(ringSeconds: number) {
  const office = await addOffice();
  const { company, tom, act } = office;
  const mobileNumber = someMobile();
  const sam = await addEmployee(company, '103', {
    displayName: 'Sam Okafor',
    mobileNumber,
    preferences: { ...DEFAULT_PREFERENCES, mutedNotifications: ['missedCall', 'voicemail'] },
  });
  const rota = rotaWith({
    turnExtensionIds: [sam.extensionId],
    backupExtensionIds: [tom.extensionId],
    ringSeconds,
  });
  const { date } = localTimeOf(Date.now(), company.timeZone);
  await act('saveRota', rota);
  await act('saveOpeningHours', {
    openingHours: [],
    holidays: [`${daysAfter(date, -1)}/${daysAfter(date, 1)}`],
  });
  const { e164 } = await addReceptionist(company, {
    followsCompanyHours: true,
    closedGreetingId: await addToneGreeting(company, 'receptionist', MESSAGE, 1),
    whenClosed: { kind: 'rota', target: rota.id },
  });
  return { ...office, sam, mobileNumber, rota, e164 };
}

test.describe('on call', () => {
  test('a mobile’s own voicemail does not take the call, and pressing 1 does', async ({
    trunk,
    deskPhone,
  }) => {
    const { company, tom, mobileNumber, e164 } = await addClosedOffice(20);
    const backupsDesk = await deskPhone(await linkDesk(tom));

    const first = await trunk.call(e164, { tone: TONES.low });
    const machine = (await trunk.nextCall(mobileNumber)).answer(TONES.high);
    expect(machine.callerNumber).toBe(e164);
    await machine.hearsSound();
    await machine.hangUp();
    const backup = (await backupsDesk.nextCall()).answer(TONES.middle);
    await Promise.all([first.hears(TONES.middle), backup.hears(TONES.low)]);
    expect(first.framesOf(TONES.high, machine.rangAt), 'the machine was not heard').toBe(0);
    await first.hangUp();

    const second = await trunk.call(e164, { tone: TONES.low });
    const mobile = (await trunk.nextCall(mobileNumber)).answer(TONES.high);
    await mobile.hearsSound();
    await mobile.press('1');
    await Promise.all([second.hears(TONES.high), mobile.hears(TONES.low)]);
    await second.hangUp();

    const start = [
      'Main number',
      'closed for a holiday',
      'Engineers rota',
      'rang Sam Okafor’s mobile (on call)',
    ];
    await expect
      .poll(async () => (await callRecordsOf(company)).map(stepsOf))
      .toEqual([
        [...start, 'answered by Sam Okafor'],
        [...start, 'busy or declined', 'rang Tom Ferreira (backup)', 'answered by Tom Ferreira'],
      ]);
    expect(JSON.stringify(await callRecordsOf(company))).not.toContain(mobileNumber);
  });

  test('if nobody accepts, it takes a message and alerts them all, muted or not', async ({
    trunk,
    deskPhone,
  }) => {
    const { company, sam, tom, mobileNumber, rota, e164 } = await addClosedOffice(5);
    const backupsDesk = await deskPhone(await linkDesk(tom));
    const devices = await Promise.all([sam, tom].map((person) => addPushDevice(person)));

    const caller = await trunk.call(e164, { tone: TONES.low });
    await (await trunk.nextCall(mobileNumber)).ended();
    (await backupsDesk.nextCall()).reject(603);
    await callersReach(e164, 'hearingGreeting');
    await caller.hearsSound();
    await caller.press('1');
    await callersReach(e164, 'leavingMessage');
    // Each of these is most of a second of the caller talking after the tone.
    for (let stretch = 0; stretch < 4; stretch++) await caller.hearsSilence();
    await caller.hangUp();

    const { boxId: id, companyId } = (await findRow(rotasOf(company.id), rota.id))!;
    await expect
      .poll(() => messagesIn({ id, companyId }))
      .toMatchObject([{ fromE164: OUTSIDE_CALLER }]);
    for (const { alerts } of devices) {
      await expect
        .poll(() =>
          alerts()
            .map(({ title }) => title)
            .sort(),
        )
        .toEqual(['Nobody answered for Engineers', `Voicemail from ${shown(OUTSIDE_CALLER)}`]);
    }
  });

  test('an admin gives a rota a number of its own, which rings during a holiday', async ({
    openApp,
    trunk,
  }) => {
    const { admin, mobileNumber, e164 } = await addClosedOffice(20);
    const page = await openApp(admin, '/admin/numbers');
    await row(page, shown(e164)).click();
    await opener(page, 'Calls go to').click();
    await pickIn(page, 'Calls go to', 'Whoever is on call');
    await opener(page, 'Which rota').click();
    await pickIn(page, 'Which rota', 'Engineers');
    await inspect(page, 'number-on-call');
    await save(page);
    await expect(text(page, /rings whoever is on call for Engineers/i)).toBeVisible();

    await trunk.call(e164);
    expect((await trunk.nextCall(mobileNumber)).callerNumber).toBe(e164);
  });

  test('a menu key reaches an outside number', async ({ trunk }) => {
    const { company } = await addOffice();
    const { e164 } = await addReceptionist(company, {
      menu: [{ digit: '1', kind: 'number', target: ANSWERING_SERVICE }],
    });

    const caller = await trunk.call(e164, { tone: TONES.low });
    await caller.hearsSound();
    await caller.press('1#');
    const service = (await trunk.nextCall(ANSWERING_SERVICE)).answer(TONES.middle);
    await Promise.all([caller.hears(TONES.middle), service.hears(TONES.low)]);
  });
});

test.describe('in the app', () => {
  test('an admin makes a rota, sends a holiday’s calls to it, and tries them for a later week', async ({
    openApp,
  }) => {
    const { company, admin, tom } = await addOffice();
    const { e164 } = await addQueue(company, {
      memberExtensionIds: [tom.extensionId],
      overflowBoxId: tom.extension.voicemailBoxId,
    });
    const { date: today } = localTimeOf(Date.now(), company.timeZone);
    const page = await openApp(admin, '/admin');

    await rowTitled(page, 'Opening hours').click();
    await button(page, 'Add a holiday').click();
    await field(page, 'First day').fill(daysAfter(today, 6));
    await field(page, 'Last day (optional)').fill(today);
    await button(page, 'Add').click();
    await expect(text(page, 'The last day is before the first.')).toBeVisible();
    await field(page, 'Last day (optional)').fill(daysAfter(today, 9));
    await save(page, 'Add');
    await save(page);

    await rowTitled(page, 'Queues').click();
    await rowTitled(page, 'Sales').click();
    await opener(page, 'Calls while closed').click();
    await tab(page, 'On-call rota').click();
    await button(page, 'Add a rota').click();
    await field(page, 'The first turn starts on').fill(daysAfter(today, -1));
    await field(page, 'Name').fill('Engineers');
    await button(page, 'Add people').first().click();
    await tickAll(page, 'Who takes turns', ['Amara Whitlock', 'Tom Ferreira']);
    await button(page, 'Save').click();
    await pickIn(page, 'Calls while closed', 'Engineers');
    await save(page);
    await back(page);

    await rowTitled(page, 'Try a call').click();
    await choose(page, 'Someone calls', shown(e164));
    await field(page, 'On').fill(daysAfter(today, 8));
    await button(page, 'Show where it goes').click();
    await expect(sheet(page, 'Where that call goes')).toContainText(
      /Closed for a holiday.*Engineers rota.*Tom Ferreira could not be rung.*Voicemail for Engineers/,
    );
    await inspect(page, 'try-a-rota');
  });

  test('Close now takes two taps, tells the staff, rings whoever is on call, and ends', async ({
    openApp,
    trunk,
  }) => {
    const { company, admin, tom, act } = await addOffice();
    const rota = rotaWith({ turnExtensionIds: [tom.extensionId] });
    await act('saveRota', rota);
    await addToneGreeting(company, 'receptionist', MESSAGE, 2);
    const { e164 } = await addQueue(company, {
      overflowBoxId: tom.extension.voicemailBoxId,
      whenClosed: { kind: 'rota', target: rota.id },
    });
    const [adminsApp, tomsApp] = await Promise.all([
      openApp(admin, '/admin', (context) => context.clock.install()),
      openPhone(openApp, tom),
    ]);
    const banner = text(tomsApp, /^We’re closed until/);

    await rowTitled(adminsApp, 'Close now until…').click();
    await rowTitled(adminsApp, 'For an hour').click();
    await expect(banner).toBeVisible();
    await expect(text(tomsApp, 'You’re on call for Engineers')).toBeVisible();
    await inspect(tomsApp, 'closed-and-on-call');

    await button(adminsApp, /Change the time or the message/).click();
    await choose(adminsApp, 'Message for callers', 'Tone');
    await save(adminsApp, 'Close until then');
    await inspect(adminsApp, 'admin-closed');

    await changeExtension(tom, { doNotDisturb: true });
    const caller = await trunk.call(e164, { tone: TONES.low });
    await caller.hears(MESSAGE);
    await expect(incomingScreen(tomsApp)).toContainText('Engineers');
    await button(tomsApp, 'Answer').click();
    await Promise.all([caller.hears(APP_TONE), expectToHear(tomsApp, TONES.low)]);
    await caller.hangUp();

    await expect(banner).toBeVisible();
    await button(adminsApp, 'Reopen now').click();
    await expect(banner).toBeHidden();

    await act('closeNow', { until: Date.now() + 10 * millisecondsInMinute, greetingId: null });
    await expect(button(adminsApp, 'Reopen now')).toBeVisible();
    await adminsApp.clock.fastForward('11:00');
    await expect(rowTitled(adminsApp, 'Close now until…')).toBeVisible();
  });
});

test.describe('away', () => {
  test('the cover takes direct calls, queues skip the person, and it ends by itself', async ({
    trunk,
    deskPhone,
  }) => {
    const { company, admin, tom } = await addOffice();
    const tomsDesk = await deskPhone(await linkDesk(tom));
    const coversDesk = await deskPhone(await linkDesk(admin));
    const direct = await addDirectNumber(tom);
    const queue = await addQueue(company, {
      memberExtensionIds: [tom.extensionId],
      overflowBoxId: admin.extension.voicemailBoxId,
    });
    const awayUntil = (until: number) =>
      performAs(tom, 'setCallHandling', {
        away: { until, coverId: admin.extensionId, greetingId: null },
      });

    await awayUntil(Date.now() + 10 * millisecondsInMinute);
    const covered = await trunk.call(direct.e164, { from: someMobile() });
    (await coversDesk.nextCall()).answer(TONES.low);
    await covered.hears(TONES.low);
    await covered.hangUp();

    const queued = await trunk.call(queue.e164, { from: someMobile() });
    await callersReach(queue.e164, 'hearingGreeting');
    await queued.hangUp();

    const end = Date.now() + 500;
    await awayUntil(end);
    await expect.poll(Date.now).toBeGreaterThan(end);
    const from = someMobile();
    const later = await trunk.call(queue.e164, { from });
    expect((await tomsDesk.nextCall()).callerNumber).toBe(from);
    await later.hangUp();
  });
});

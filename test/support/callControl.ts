// ─── Test support: an office whose calls are controlled through the server ───

import { randomUUID } from 'node:crypto';

import type { CallCommand } from '#domain/api/callControl';
import type { ActiveCall } from '#domain/model/call';
import { INTENT_HEADER, SERVICE_CODES } from '#domain/switchContract/sipHeaders';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from './api';
import { addToneMusic, linkDesk } from './callHandling';
import { activeCallsOf, presenceOf } from './callRecords';
import { addDirectNumber, addEmployee, someMobile, type Employee } from './company';
import { eventually } from './eventually';
import { addOffice } from './phoneApp';
import { expect, test as phoneTest, TONES } from './telephony/fixtures';
import type { IncomingCall, Phone, PhoneCall } from './telephony/fixtures';

export const { low: CUSTOMER, middle: ROBIN, high: OTHER, highest: MUSIC } = TONES;
export const SUPPLIER = '+442079460555';
export const PREMIUM_RATE = '+449098790000';

async function addControlledOffice(trunk: Phone, openDesk: (of: Employee) => Promise<Phone>) {
  const mobileNumber = someMobile();
  const { company, employee: robin, direct } = await addOffice({ mobileNumber });
  const sam = await addEmployee(company, '102', { displayName: 'Sam Okafor' });
  await Promise.all([addDirectNumber(sam), addToneMusic(company, MUSIC)]);
  const [robinsDesk, samsDesk] = await Promise.all([openDesk(robin), openDesk(sam)]);

  /** Robin's desk phone and a customer, who already hear each other. */
  async function talk(direction: ActiveCall['direction']) {
    const number = '+441614960321';
    const [customer, desk] =
      direction === 'in'
        ? [
            await trunk.call(direct, { from: number, tone: CUSTOMER }),
            (await robinsDesk.nextCall()).answer(ROBIN),
          ]
        : [
            await robinsDesk.call(number, { tone: ROBIN }),
            (await trunk.nextCall(number)).answer(CUSTOMER),
          ].reverse();
    await Promise.all([customer.hears(ROBIN), desk.hears(CUSTOMER)]);
    return { customer, desk, number };
  }
  return { company, robin, sam, direct, mobileNumber, robinsDesk, samsDesk, talk };
}

export const test = phoneTest.extend<{ office: Awaited<ReturnType<typeof addControlledOffice>> }>({
  async office({ trunk, deskPhone }, provide) {
    await provide(await addControlledOffice(trunk, async (of) => deskPhone(await linkDesk(of))));
  },
});

export const latestCallOf = (employee: Employee) =>
  eventually(async () => (await activeCallsOf(employee))[0]);

export async function command(employee: Employee, given: CallCommand) {
  const { providerCallId: callId } = await latestCallOf(employee);
  await performAs(employee, 'controlCall', { callId, command: given });
}

export const expectCallOf = (employee: Employee) => expect.poll(() => latestCallOf(employee));

/** These tones, and none of the others. */
export const hearsOnly = (call: PhoneCall, ...tones: number[]) =>
  Promise.all(
    Object.values(TONES).map((hz) => (tones.includes(hz) ? call.hears(hz) : call.doesNotHear(hz))),
  );

export async function expectOffTheCall(...employees: Employee[]) {
  for (const employee of employees) {
    await expectCallOf(employee).toMatchObject({ state: 'ended', others: [] });
    expect(await presenceOf(employee)).toEqual([]);
  }
}

export const callBack = (employee: Employee, to: string, dialId: string = randomUUID()) =>
  performAs(employee, 'startCarrierCall', { dialId, to, callerId: null });

export async function acceptCallBack(mobile: IncomingCall, tone: number) {
  await mobile.answer(tone).hearsSound();
  await mobile.press('1');
  return mobile;
}

/** The scripted phone has no WebRTC, so the switch is told to take plain audio from it. */
export async function appLogin(employee: Employee) {
  const { account, password } = await performAs(employee, 'openLine', { deviceId: 'phone' });
  await switchControl.removeAccount(account);
  await switchControl.putAccount({ id: account, kind: 'desk', companyId: '', password });
  return { username: account, password };
}

export const pull = (app: Phone, callId: string, tone: number | null) =>
  app.call(SERVICE_CODES.pullCall, { tone, headers: { [INTENT_HEADER]: `pullCallId=${callId}` } });

/** The music downloads as the call rings, so a hold in its first moments can get the stock one. */
export const holdWithMusic = (holder: PhoneCall, held: PhoneCall) =>
  expect(async () => {
    await holder.resume();
    await holder.hold();
    await held.hears(MUSIC, 2000);
  }).toPass();

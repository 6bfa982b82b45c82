// ─── Test support: making and taking calls in the app ────────────────────────

import type { Page } from '@playwright/test';

import type { User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { button, expect, field, text, type Prepare } from './app';
import { expectToHear, speaking } from './browserAudio';
import { addCompany, addDirectNumber, addEmployee, type Person } from './company';
import type { Phone } from './telephony/phone';
import { TONES } from './telephony/tones';

export const APP_TONE = TONES.middle;
export const CUSTOMER_NUMBER = '+441614960321';

type OpenApp = (person: Person, path?: string, prepare?: Prepare) => Promise<Page>;

export const shown = (e164: string) => displayNumber(e164, 'GB');
export const callScreen = (page: Page) => page.getByRole('dialog', { name: 'Call', exact: true });
export const incomingScreen = (page: Page) => page.getByRole('dialog', { name: 'Incoming call' });
export const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name });

/** A new company with one employee on extension 101, who has a direct number. */
export async function addOffice(details: Partial<User> = {}) {
  const company = await addCompany();
  const employee = await addEmployee(company, '101', details);
  const { e164: direct } = await addDirectNumber(employee);
  return { company, employee, direct };
}

/** What the pill on Calls says once the line is connected. */
export const LINE_READY = /Ready for calls|Calls go to /;

export const expectReady = (page: Page) => expect(text(page, LINE_READY)).toBeVisible();

/** Signed in and registered, with APP_TONE as its microphone. */
export async function openPhone(openApp: OpenApp, person: Person, prepare?: Prepare) {
  const page = await openApp(person, '/', async (context) => {
    await speaking(APP_TONE)(context);
    await prepare?.(context);
  });
  await expectReady(page);
  return page;
}

export async function dial(page: Page, number: string) {
  await field(page, 'Number to call').fill(number);
  await button(page, 'Dial').click();
}

/** Gives the customer's end of a call in which each side already hears the other. */
export async function callCustomer(page: Page, trunk: Phone, tone: number) {
  await dial(page, CUSTOMER_NUMBER);
  const customer = (await trunk.nextCall(CUSTOMER_NUMBER)).answer(tone);
  await customer.hears(APP_TONE);
  await expectToHear(page, tone);
  return customer;
}

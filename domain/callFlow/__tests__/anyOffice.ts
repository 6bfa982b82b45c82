// ─── Test support: any set-up, loops and dangling references included ────────

import fc from 'fast-check';

import { ALWAYS, OFFICE_HOURS } from '#test/support/callHandlingRows';
import { DIRECTORY, type Destination, type Place } from '../../model/callHandling';
import { ruleActionSchema } from '../../schemas/answeringRule';
import { Office, SHARED_BOX_ID } from './office';
import { CUSTOMER, MONDAY_10AM, MONDAY_8PM } from './pretendCall';

export const EXTENSION_NUMBERS = ['101', '102', '103'];

const EXTENSION_IDS = EXTENSION_NUMBERS.map((number) => `ext-${number}`);
const QUEUE_IDS = ['queue-0', 'queue-1'];
const MENU_IDS = ['menu-0', 'menu-1'];
const ROTA_ID = 'rota';

const seldom = fc.constantFrom(false, false, false, false, true);
const exactly = (count: number) => ({ minLength: count, maxLength: count });
const places = (kind: Place['kind'], ids: string[]) =>
  [...ids, 'gone'].map((target) => ({ kind, target }));

/** An ordinary number, a barred one, and the company's first direct line. */
const OUTSIDE_NUMBERS = ['+442079460556', '+449098790000', '+441134960000'];
const outsideNumber = fc.constantFrom(null, ...OUTSIDE_NUMBERS);

const destination = fc.constantFrom<Destination>(
  ...places('extension', EXTENSION_IDS),
  ...places('queue', QUEUE_IDS),
  ...places('receptionist', MENU_IDS),
  ...places('voicemailBox', [SHARED_BOX_ID]),
  ...places('rota', [ROTA_ID]),
  ...OUTSIDE_NUMBERS.map((target) => ({ kind: 'number' as const, target })),
  DIRECTORY,
);

const rule = fc.record({
  action: fc.constantFrom(...ruleActionSchema.options),
  schedule: fc.constantFrom(ALWAYS, OFFICE_HOURS),
  targetE164: outsideNumber,
  targetId: fc.constantFrom(null, 'gone', 'not/an/id', ...EXTENSION_IDS, ...QUEUE_IDS),
  priority: fc.nat(3),
  switchedOff: seldom,
});

const statusEnd = fc.constantFrom(MONDAY_10AM, MONDAY_8PM);

const away = fc.record({
  until: statusEnd,
  coverId: fc.constantFrom(null, 'gone', ...EXTENSION_IDS),
  greetingId: fc.constantFrom(null, 'gone'),
});

const person = fc.record({
  settings: fc.record({
    screeningOn: seldom,
    doNotDisturb: seldom,
    doNotDisturbUntil: fc.option(statusEnd),
    away: fc.option(away, { freq: 2 }),
  }),
  blocksCustomer: seldom,
  mobileNumber: fc.constantFrom(null, '+447700900777'),
  rules: fc.array(rule, { maxLength: 2 }),
});

const queue = fc.record({
  memberExtensionIds: fc.subarray([...EXTENSION_IDS, 'gone']),
  strategy: fc.constantFrom('simultaneous', 'rotating'),
  maxWaitSec: fc.integer({ min: 5, max: 45 }),
  overflowTo: fc.option(destination),
  whenClosed: fc.option(destination),
});

const receptionist = fc.record({
  menu: fc
    .array(destination, { maxLength: 3 })
    .map((options) => options.map((option, digit) => ({ ...option, digit: String(digit) }))),
  followsCompanyHours: fc.boolean(),
  openingHours: fc.constantFrom([], [OFFICE_HOURS]),
  whenClosed: fc.option(destination),
  whenNoChoice: fc.option(destination),
});

export const anyPlan = fc.record({
  people: fc.array(person, exactly(EXTENSION_IDS.length)),
  queues: fc.array(queue, exactly(QUEUE_IDS.length)),
  menus: fc.array(receptionist, exactly(MENU_IDS.length)),
  rota: fc.record({
    turnExtensionIds: fc.subarray([...EXTENSION_IDS, 'gone'], { minLength: 1 }),
    backupExtensionIds: fc.subarray([...EXTENSION_IDS, 'gone']),
  }),
  hasHours: seldom,
  isClosedNow: seldom,
});

type Plan = typeof anyPlan extends fc.Arbitrary<infer Value> ? Value : never;

export function buildOffice({ people, queues, menus, rota, hasHours, isClosedNow }: Plan) {
  const office = new Office();
  office.addRota({ ...rota, id: ROTA_ID });
  if (hasHours) office.company.calendar = { openingHours: [OFFICE_HOURS], holidays: [] };
  if (isClosedNow) office.company.closure = { from: 0, until: Infinity, greetingId: null };
  const workers = people.map(({ settings, blocksCustomer, mobileNumber, rules }, index) => {
    const worker = office.hire(EXTENSION_NUMBERS[index]);
    Object.assign(worker.extension, settings);
    worker.user.mobileNumber = mobileNumber;
    if (blocksCustomer) worker.user.preferences.blockedNumbers = [CUSTOMER];
    for (const details of rules) office.addRule(worker, details);
    return worker;
  });
  const shared = [
    ...queues.map((details, index) => office.addQueue([], { ...details, id: QUEUE_IDS[index] })),
    ...menus.map((details, index) => office.addReceptionist({ ...details, id: MENU_IDS[index] })),
  ];
  return { office, workers, numbers: [...workers, ...shared].map(({ e164 }) => e164) };
}

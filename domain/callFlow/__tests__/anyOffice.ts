// ─── Test support: any set-up, loops and dangling references included ────────

import fc from 'fast-check';

import { ALWAYS, OFFICE_HOURS } from '#test/support/callHandlingRows';
import type { Destination } from '../../model/callHandling';
import { ruleActionSchema } from '../../schemas/answeringRule';
import { Office, SHARED_BOX_ID } from './office';
import { CUSTOMER } from './pretendCall';

export const EXTENSION_NUMBERS = ['101', '102', '103'];

const EXTENSION_IDS = EXTENSION_NUMBERS.map((number) => `ext-${number}`);
const QUEUE_IDS = ['queue-0', 'queue-1'];
const MENU_IDS = ['menu-0', 'menu-1'];

const seldom = fc.constantFrom(false, false, false, false, true);
const exactly = (count: number) => ({ minLength: count, maxLength: count });
const places = (kind: Destination['kind'], ids: string[]) =>
  [...ids, 'gone'].map((target) => ({ kind, target }));

/** An ordinary number, a barred one, and the company's first direct line. */
const outsideNumber = fc.constantFrom(null, '+442079460556', '+449098790000', '+441134960000');

const destination = fc.constantFrom(
  ...places('extension', EXTENSION_IDS),
  ...places('queue', QUEUE_IDS),
  ...places('receptionist', MENU_IDS),
  ...places('voicemailBox', [SHARED_BOX_ID]),
);

const rule = fc.record({
  action: fc.constantFrom(...ruleActionSchema.options),
  schedule: fc.constantFrom(ALWAYS, OFFICE_HOURS),
  targetE164: outsideNumber,
  targetId: fc.constantFrom(null, 'gone', 'not/an/id', ...EXTENSION_IDS, ...QUEUE_IDS),
  priority: fc.nat(3),
});

const person = fc.record({
  settings: fc.record({ screeningOn: seldom, doNotDisturb: seldom }),
  blocksCustomer: seldom,
  rules: fc.array(rule, { maxLength: 2 }),
});

const queue = fc.record({
  memberExtensionIds: fc.subarray([...EXTENSION_IDS, 'gone']),
  strategy: fc.constantFrom('simultaneous', 'rotating'),
  maxWaitSec: fc.integer({ min: 5, max: 45 }),
  overflowAction: fc.constantFrom('voicemail', 'forward'),
  overflowE164: outsideNumber,
});

const receptionist = fc.record({
  menu: fc
    .array(destination, { maxLength: 3 })
    .map((options) => options.map((option, digit) => ({ ...option, digit: String(digit) }))),
  openingHours: fc.constantFrom([], [OFFICE_HOURS]),
  whenClosed: fc.option(destination),
  whenNoChoice: fc.option(destination),
});

export const anyPlan = fc.record({
  people: fc.array(person, exactly(EXTENSION_IDS.length)),
  queues: fc.array(queue, exactly(QUEUE_IDS.length)),
  menus: fc.array(receptionist, exactly(MENU_IDS.length)),
});

type Plan = typeof anyPlan extends fc.Arbitrary<infer Value> ? Value : never;

export function buildOffice({ people, queues, menus }: Plan) {
  const office = new Office();
  const workers = people.map(({ settings, blocksCustomer, rules }, index) => {
    const worker = office.hire(EXTENSION_NUMBERS[index]);
    Object.assign(worker.extension, settings);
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

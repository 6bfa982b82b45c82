// ─── Test support: what each kind of call waits for before it rings ──────────

import './environment';

import assert from 'node:assert';

import type { Company } from '#domain/model/company';
import { switchEventSchema } from '#domain/switchContract/events';
import { takeEvent } from '#functions/src/calls/takeEvent';
import { customerNameOf } from '#functions/src/customers/names';
import { addQueue, addRule, addToneMusic, changeExtension } from './callHandling';
import { addCompany, addDirectNumber, addEmployee } from './company';
import { firestoreTraffic } from './firestoreTraffic';
import { appAccountOf, newLegIds, switchClock } from './switchEvents';

const CUSTOMER = '+447700900123';

async function roundTripsBefore(firstStep: string, start: object) {
  const ids = { ...newLegIds(), at: switchClock() };
  const take = (fields: object) => takeEvent(switchEventSchema.parse({ ...ids, ...fields }));
  const cost = await firestoreTraffic(() => take({ type: 'start', seq: 1, ...start }));
  await take({ type: 'ended' });
  assert.equal(cost.result.do, firstStep);
  return cost.roundTrips;
}

/** Firestore round trips in a row, with the commit, in a new company that has its own hold music. */
export async function setupRoundTrips(withCustomers?: Company) {
  const company = withCustomers ?? (await addCompany());
  const isKnown = await customerNameOf(company.id, CUSTOMER);
  const [robin, sam, covered, away, screening] = await Promise.all(
    ['101', '102', '103', '104', '105'].map(async (number) => {
      const employee = await addEmployee(company, number);
      const [{ e164 }, account] = await Promise.all([
        addDirectNumber(employee),
        appAccountOf(employee),
      ]);
      return { ...employee, e164, account };
    }),
  );
  const [queue] = await Promise.all([
    addQueue(company, { memberExtensionIds: [robin.extensionId, sam.extensionId] }),
    addToneMusic(company, 440),
    addRule(covered, { action: 'forward', targetId: sam.extensionId }),
    addRule(away, { action: 'forward', targetE164: '+447700900456' }),
    changeExtension(screening, { screeningOn: true }),
  ]);

  const callIn = (to: string, firstStep = 'ring') =>
    roundTripsBefore(firstStep, { account: 'trunk', from: CUSTOMER, to });
  const dial = (to: string, intent = {}) =>
    roundTripsBefore('ring', {
      account: robin.account,
      to,
      intent: String(new URLSearchParams(intent)),
    });

  return {
    single: {
      direct: await callIn(robin.e164),
      nationalForm: await callIn(robin.e164.replace('+44', '0')),
      forwardedToColleague: await callIn(covered.e164),
      forwardedOutside: await callIn(away.e164),
      screened: await callIn(screening.e164, isKnown ? 'ring' : 'record'),
      outgoing: await dial('07700900123'),
      outgoingWithCallerId: await dial(CUSTOMER, { callerId: queue.e164 }),
      extension: await dial('102'),
      colleaguesNumber: await dial(sam.e164),
      queue: await callIn(queue.e164),
    },
    /** The colleague's rule can be read only once their extension number has been looked up. */
    chained: { extensionToColleague: await dial('103'), extensionToOutside: await dial('104') },
  };
}

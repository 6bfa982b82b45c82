// ─── Telephony: scripted phones as Playwright fixtures ───────────────────────

import { test as appTest, expect } from '../app';
import type { SipLogin } from './digest';
import { openDeskPhone, openTrunk, type Phone } from './phone';

export { expect };
export type { IncomingCall } from './incomingCall';
export type { OutgoingCall } from './outgoingCall';
export { OUTSIDE_CALLER, type Phone } from './phone';
export type { PhoneCall } from './phoneCall';
export { TONES } from './tones';

interface Fixtures {
  /** The carrier: every outside caller and callee. */
  trunk: Phone;
  /** A phone that has registered with this SIP account. */
  deskPhone: (account: SipLogin) => Promise<Phone>;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */
export const test = appTest.extend<Fixtures>({
  async trunk({}, provide) {
    const trunk = await openTrunk();
    await provide(trunk);
    await trunk.close();
  },

  async deskPhone({}, provide) {
    const phones: Phone[] = [];
    await provide(async (account) => {
      const phone = await openDeskPhone(account);
      phones.push(phone);
      expect(await phone.register(), 'the desk phone registers').toBe(200);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

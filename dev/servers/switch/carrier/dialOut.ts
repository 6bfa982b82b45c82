// ─── Pretend carrier: where a call to an outside number goes ─────────────────

import { URI } from 'sip.js';

import { TRUNK } from '#domain/switchContract/events';
import { localUrl, LOOPBACK, PORTS } from '../../../addresses';
import { COMPANY_NUMBERS } from '../../../testNumbers';
import type { Exchange } from '../exchange';
import type { Leg } from '../legs/leg';
import { OutgoingLeg, type Presentation } from '../legs/outgoingLeg';
import type { Contact } from '../sip/registrar';
import { RobotLeg } from './robotLeg';
import { scriptFor } from './testNumbers';

/** To a test number, an outside-phone page, the sample company itself, or else the SIP trunk. */
export function dialOut(exchange: Exchange, number: string, presentation: Presentation): Leg {
  const script = scriptFor(exchange, { from: presentation.callerNumber, to: number });
  if (script) return new RobotLeg(script);

  const atPort = (port: number): Contact => ({
    ...exchange.udpLink(port),
    uri: new URI('sip', number, LOOPBACK, port),
  });
  const wayBack = atPort(PORTS.switchSip);
  const isOurs = Object.values(COMPANY_NUMBERS).some(({ e164 }) => e164 === number);
  const known = isOurs ? wayBack : exchange.outsidePhones.find(number);
  if (known) return new OutgoingLeg(TRUNK, known, presentation);

  exchange.context.report(
    `To answer calls to ${number}, connect as it at ${localUrl('outsidePhone')}`,
  );
  return new OutgoingLeg(TRUNK, atPort(PORTS.trunkSip), presentation, wayBack);
}

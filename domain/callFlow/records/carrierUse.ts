// ─── Call records: the time that a call spent on the carrier’s lines ─────────

import { parsePhoneNumberFromString, type NumberType } from 'libphonenumber-js/max';

import { countryOf } from '../../destinationPolicy';
import { eventsOfType } from '../../model/callEvent';
import type { Sums } from '../../model/report';
import { sumOf } from '../../reports/sums';
import type { Call, Leg } from '../state/call';
import { isOutsideNumber } from '../state/selectors';
import { talkSeconds } from './talkTime';

const TARIFFS: Partial<Record<NonNullable<NumberType>, string>> = {
  FIXED_LINE: 'landline',
  MOBILE: 'mobile',
  FIXED_LINE_OR_MOBILE: 'landline or mobile',
  TOLL_FREE: 'freephone',
  PREMIUM_RATE: 'premium rate',
};

const FIXED_DESTINATIONS: Record<string, string> = {
  incoming: 'Incoming',
  ownMobile: 'To employees’ mobiles and forwards',
  other: 'To short and other numbers',
};

/** A colleague who rings their voicemail has no device either, but an extension's number. */
function isOnTrunk({ device, role, party }: Leg): boolean {
  return device ? device === 'mobile' : role === 'callee' || isOutsideNumber(party);
}

/** A country and a tariff, as "GB/mobile". The number itself may be somebody's private forward. */
function destinationOf({ device, party: { number } }: Leg): string {
  if (device === 'mobile') return 'ownMobile';
  const country = countryOf(number);
  const type = parsePhoneNumberFromString(number)?.getType();
  return country ? `${country}/${(type && TARIFFS[type]) ?? 'other'}` : 'other';
}

export function destinationText(destination: string): string {
  const [country = '', tariff] = destination.split('/');
  return (
    FIXED_DESTINATIONS[destination] ??
    `To ${new Intl.DisplayNames('en-GB', { type: 'region' }).of(country)}, ${tariff}`
  );
}

/** An incoming leg counts from its arrival, and an outgoing one from when it was connected. */
export function carrierSecondsOf({ legs, events }: Call): Sums {
  const isCallBack = eventsOfType(events, 'dialled')[0]?.via === 'callBack';
  const cameIn = (leg: Leg): boolean => leg === legs[0] && leg.role === 'caller' && !isCallBack;
  return sumOf(
    legs
      .filter(isOnTrunk)
      .map((leg): Sums =>
        cameIn(leg)
          ? { incoming: talkSeconds([{ ...leg, connectedAt: leg.startedAt }]) }
          : { [destinationOf(leg)]: talkSeconds([leg]) },
      ),
  );
}

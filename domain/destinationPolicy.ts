// ─── Domain: the one guard on everything that costs money ────────────────────

// Number types need the full metadata, which is large: only the server imports this file.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Collection } from './collection';
import { localTimeOf } from './localTime';
import type { Company } from './model/company';
import { Refusal } from './refusal';

/** What one payer (a user, or a queue that overflows) has used. */
export interface Usage {
  /** The company's calendar day that `uses` counts. */
  date: string;
  uses: number;
  openCallIds: string[];
}

/** Server only, keyed by the payer's id. */
export const USAGE: Collection<Usage> = { path: 'destinationUsage' };

function barred(what: string, setting: string): Refusal {
  const message = `Your company does not allow ${what}. An admin can change “${setting}”.`;
  return new Refusal('permission-denied', message);
}

function capped(what: string, setting: string): Refusal {
  const message = `You have reached the limit of ${what}. An admin can raise “${setting}”.`;
  return new Refusal('resource-exhausted', message);
}

/** A range that the metadata does not list belongs to its calling code's main country. */
export function countryOf(e164: string): string | undefined {
  const number = parsePhoneNumberFromString(e164);
  return number?.country ?? number?.getPossibleCountries()[0];
}

/** Undefined when the company may reach the number. */
export function destinationRefusal(
  { destinationPolicy: policy }: Company,
  e164: string,
): Refusal | undefined {
  const number = parsePhoneNumberFromString(e164);
  if (!number?.isPossible()) return new Refusal('invalid-argument', 'Enter a full phone number.');

  const country = countryOf(e164);
  if (!country || !policy.allowedCountries.includes(country)) {
    const place = country && new Intl.DisplayNames('en-GB', { type: 'region' }).of(country);
    const what = place ? `numbers in this country (${place})` : 'satellite or global numbers';
    return barred(what, 'Allowed countries');
  }

  const type = number.getType();
  if (type === 'PREMIUM_RATE' && !policy.allowPremiumRate) {
    return barred('premium-rate numbers', 'Premium-rate numbers');
  }
  if ((type === 'PERSONAL_NUMBER' || type === 'PAGER') && !policy.allowPersonalNumbers) {
    return barred('personal or pager numbers', 'Personal numbers');
  }
  return undefined;
}

/** The usage after one more fax, text message or, with `callId`, outside leg of a call. */
export function spend(
  { destinationPolicy: policy, timeZone }: Company,
  usage: Usage | undefined,
  at: number,
  callId?: string,
): Usage | Refusal {
  const { date } = localTimeOf(at, timeZone);
  const uses = (usage?.date === date ? usage.uses : 0) + 1;
  if (uses > policy.maxDailyUses) {
    return capped(`outside calls, faxes and texts in a day (${policy.maxDailyUses})`, 'Daily use');
  }

  const openCallIds = usage?.openCallIds ?? [];
  if (!callId || openCallIds.includes(callId)) return { date, uses, openCallIds };
  if (openCallIds.length >= policy.maxSimultaneousCalls) {
    return capped(`outside calls at once (${policy.maxSimultaneousCalls})`, 'Simultaneous calls');
  }
  return { date, uses, openCallIds: [...openCallIds, callId] };
}

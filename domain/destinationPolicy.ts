// ─── Domain: the one guard on everything that costs money ────────────────────

// Number types need the full metadata, which is large: keep this file out of the app's first load.
import { parsePhoneNumberFromString, type NumberType } from 'libphonenumber-js/max';

import { ceilingOf, overCeiling } from './ceilings';
import type { Collection } from './collection';
import { localTimeOf } from './localTime';
import type { Company } from './model/company';
import { Refusal } from './refusal';
import { publicServiceAt } from './serviceNumbers';

/** What one payer (a user, or a queue that overflows) has used. */
export interface Usage {
  /** The company's calendar day that `uses` counts. */
  date: string;
  uses: number;
  openCallIds: string[];
}

/** Server only, keyed by the payer's id. A company's own id holds its premium-rate calls. */
export const USAGE: Collection<Usage> = { path: 'destinationUsage' };

const COSTLY_TYPES: NumberType[] = ['PREMIUM_RATE', 'PERSONAL_NUMBER', 'PAGER'];

function barred(what: string, setting: string): Refusal {
  const message = `Your company does not allow ${what}. An admin can change “${setting}”.`;
  return new Refusal('permission-denied', message);
}

export const POLICY_CAPS = ['maxSimultaneousCalls', 'maxDailyUses'] as const;
type PolicyCap = (typeof POLICY_CAPS)[number];

/** What the admin chose, unless the operator's ceiling is lower. */
export function capInForce(company: Company, cap: PolicyCap): number {
  return Math.min(company.destinationPolicy[cap], ceilingOf(company, cap));
}

function capped(company: Company, cap: PolicyCap, what: string, setting: string): Refusal {
  const most = company.destinationPolicy[cap];
  if (most >= ceilingOf(company, cap)) return overCeiling(company, cap);
  const message = `You have reached the limit of ${what} (${most}). An admin can raise “${setting}”.`;
  return new Refusal('resource-exhausted', message);
}

/** A range that the metadata does not list belongs to its calling code's main country. */
export function countryOf(e164: string): string | undefined {
  const number = parsePhoneNumberFromString(e164);
  return number?.country ?? number?.getPossibleCountries()[0];
}

type BarringSetting = 'Allowed countries' | 'Premium-rate numbers' | 'Personal numbers';

/** The setting that bars a number, as Admin names it. Undefined when none does. */
export function settingThatBars(
  { destinationPolicy: policy }: Company,
  e164: string,
): BarringSetting | undefined {
  const country = countryOf(e164);
  if (!country || !policy.allowedCountries.includes(country)) return 'Allowed countries';

  const type = parsePhoneNumberFromString(e164)?.getType();
  if (type === 'PREMIUM_RATE' && !policy.allowPremiumRate) return 'Premium-rate numbers';
  const isPersonal = type === 'PERSONAL_NUMBER' || type === 'PAGER';
  return isPersonal && !policy.allowPersonalNumbers ? 'Personal numbers' : undefined;
}

function describeBarred(setting: BarringSetting, e164: string): string {
  if (setting === 'Premium-rate numbers') return 'premium-rate numbers';
  if (setting === 'Personal numbers') return 'personal or pager numbers';
  const country = countryOf(e164);
  const place = country && new Intl.DisplayNames('en-GB', { type: 'region' }).of(country);
  return place ? `numbers in this country (${place})` : 'satellite or global numbers';
}

/** Undefined when the company may reach the number, as it always may a public service's. */
export function destinationRefusal(company: Company, e164: string): Refusal | undefined {
  if (publicServiceAt(e164, company.country)) return undefined;

  const number = parsePhoneNumberFromString(e164);
  if (!number?.isPossible()) return new Refusal('invalid-argument', 'Enter a full phone number.');

  const setting = settingThatBars(company, e164);
  return setting && barred(describeBarred(setting, e164), setting);
}

function oneMoreUse({ timeZone }: Company, usage: Usage | undefined, at: number): Usage {
  const { date } = localTimeOf(at, timeZone);
  const uses = (usage?.date === date ? usage.uses : 0) + 1;
  return { date, uses, openCallIds: usage?.openCallIds ?? [] };
}

/** The usage after one more fax, text message or, with `callId`, outside leg of a call. */
export function spend(
  company: Company,
  before: Usage | undefined,
  at: number,
  callId?: string,
): Usage | Refusal {
  const usage = oneMoreUse(company, before, at);
  if (usage.uses > capInForce(company, 'maxDailyUses')) {
    return capped(company, 'maxDailyUses', 'outside calls, faxes and texts in a day', 'Daily use');
  }

  const { openCallIds } = usage;
  if (!callId || openCallIds.includes(callId)) return usage;
  if (openCallIds.length >= capInForce(company, 'maxSimultaneousCalls')) {
    return capped(company, 'maxSimultaneousCalls', 'outside calls at once', 'Simultaneous calls');
  }
  return { ...usage, openCallIds: [...openCallIds, callId] };
}

interface OutsideUse {
  payerId: string;
  e164: string;
  at: number;
  callId?: string;
}

/** The USAGE documents to store for one more use, by id. Throws the policy's refusal. */
export async function usageAfter(
  company: Company,
  { payerId, e164, at, callId }: OutsideUse,
  usageOf: (id: string) => Promise<Usage | undefined>,
): Promise<Map<string, Usage>> {
  const ofPayer =
    destinationRefusal(company, e164) ?? spend(company, await usageOf(payerId), at, callId);
  if (ofPayer instanceof Refusal) throw ofPayer;

  const changed = new Map([[payerId, ofPayer]]);
  if (!COSTLY_TYPES.includes(parsePhoneNumberFromString(e164)?.getType())) return changed;

  // Counted for the whole company, since an admin could add any number of people.
  const ofCompany = oneMoreUse(company, await usageOf(company.id), at);
  if (ofCompany.uses > ceilingOf(company, 'premiumRateCalls')) {
    throw overCeiling(company, 'premiumRateCalls');
  }
  return changed.set(company.id, ofCompany);
}

// ─── Domain: the ceilings on what one company can cost ───────────────────────

import type { Company } from './model/company';
import { Refusal, type RefusalDetails } from './refusal';

interface Ceiling {
  /** Holds until the operator sets another for the company. */
  standard: number;
  /** Completes "The limit is 20 …". */
  unit: string;
}

export const CEILINGS = {
  numbers: { standard: 50, unit: 'phone numbers for a company' },
  customers: { standard: 50_000, unit: 'customers for a company' },
  numberRequests: { standard: 10, unit: 'requests for numbers a day' },
  emergencyAddresses: { standard: 20, unit: 'changes a day to the emergency address' },
  invitations: { standard: 10_000, unit: 'invitations a day' },
  invitationsToOneAddress: { standard: 10, unit: 'invitations a day to one address' },
  uploadMegabytes: { standard: 5000, unit: 'MB of uploads a day for each person' },
  companyUploadMegabytes: { standard: 30_000, unit: 'MB of uploads a day for a company' },
  audioConversions: {
    standard: 100,
    unit: 'new greetings and pieces of music a day for each person',
  },
  voiceNotes: { standard: 500, unit: 'voice notes a day for each person' },
  transcriptMinutes: { standard: 2000, unit: 'minutes of transcribed voicemail a day' },
  faxPreviews: { standard: 200, unit: 'fax previews a day for each person' },
  meetingEdits: { standard: 15, unit: 'changes a day to one meeting' },
  meetingInvitations: { standard: 2000, unit: 'meeting invitations a day from each person' },
  guestInvitations: { standard: 200, unit: 'e-mails a day to meeting guests from each person' },
  companyGuestInvitations: {
    standard: 2000,
    unit: 'e-mails a day to meeting guests from a company',
  },
  guestInvitationsToOneAddress: { standard: 20, unit: 'e-mails a day to one meeting guest' },
  supportRequests: { standard: 20, unit: 'support requests a day from each person' },
  testCalls: { standard: 30, unit: 'test calls a day for each person' },
  premiumRateCalls: { standard: 50, unit: 'calls a day to premium-rate and personal numbers' },
  // An admin chooses these two in the destination policy, up to the ceiling.
  maxDailyUses: { standard: 2000, unit: 'outside calls, faxes and texts a day for each person' },
  maxSimultaneousCalls: { standard: 30, unit: 'outside calls at once for each person' },
} satisfies Record<string, Ceiling>;

export type CeilingName = keyof typeof CEILINGS;

export function ceilingOf(company: Company, name: CeilingName): number {
  return company.ceilings?.[name] ?? CEILINGS[name].standard;
}

export function ceilingText(company: Company, name: CeilingName): string {
  return `${ceilingOf(company, name).toLocaleString('en-GB')} ${CEILINGS[name].unit}`;
}

export function overCeiling(
  company: Company,
  name: CeilingName,
  details?: RefusalDetails,
): Refusal {
  const message = `The limit is ${ceilingText(company, name)}. Your phone service can raise it.`;
  return new Refusal('resource-exhausted', message, details);
}

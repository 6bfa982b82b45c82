// ─── Model: Company ──────────────────────────────────────────────────────────

import type { z } from 'zod';

import type { CeilingName } from '../ceilings';
import type { Collection } from '../collection';
import type { destinationPolicySchema } from '../schemas/company';
import { CURRENT_FORMAT, type Versioned } from '../storedFormat';
import type { Calendar, Closure } from './calendar';
import type { RecordingPolicy } from './callRecording';

export type DestinationPolicy = z.infer<typeof destinationPolicySchema>;

export interface EmergencyRegistration {
  e164: string;
  address: string;
}

export interface Company extends Versioned {
  id: string;
  name: string;
  country: string;
  timeZone: string;
  defaultMusicOnHoldId: string | null;
  /** The paid plan's flags. Only the operator's command writes them, and absent means off. */
  conferencing: boolean;
  texting?: boolean;
  recording?: boolean;
  transcripts?: boolean;
  /** Those that the operator's command has set. The rest are at their standard values. */
  ceilings?: Partial<Record<CeilingName, number>>;
  destinationPolicy: DestinationPolicy;
  /** Calls for help go to a full `phone` number or to an extension, never both. */
  supportDesk: { phone: string | null; extensionId?: string | null; email: string | null };
  /** The caller ID of its emergency calls, and the address that the carrier holds for it. */
  emergency?: EmergencyRegistration;
  /** Absent until an admin first sets up call recording. */
  recordingPolicy?: RecordingPolicy;
  /** Its home switch, then any standby. Only the operator's command writes it; see `switchIdsOf`. */
  switchIds?: string[];
  /** When those, or their states, last changed. Apps then ask which switch serves them. */
  switchesChangedAt?: number;
  /** Absent, the company is always open. */
  calendar?: Calendar;
  /** The latest one. */
  closure?: Closure;
}

export const COMPANIES: Collection<Company> = { path: 'companies' };

export function newCompany(
  details: Pick<Company, 'id' | 'name' | 'country' | 'timeZone'>,
): Company {
  return {
    ...details,
    formatVersion: CURRENT_FORMAT,
    defaultMusicOnHoldId: null,
    conferencing: false,
    destinationPolicy: {
      allowedCountries: [details.country],
      allowPremiumRate: false,
      allowPersonalNumbers: false,
      maxSimultaneousCalls: 6,
      maxDailyUses: 500,
    },
    supportDesk: { phone: null, email: null },
  };
}

/** A company's SSO provider in Firebase Authentication. The rules build the same id. */
export function ssoProviderId(companyId: string): string {
  return `oidc.company-${companyId}`;
}

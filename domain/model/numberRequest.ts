// ─── Model: a company's request for a number that is not in stock ────────────

import type { Collection } from '../collection';
import type { NumberType } from './phoneNumber';

/** Server only. It is closed when the company takes a number of that type. */
export interface NumberRequest {
  id: string;
  companyId: string;
  companyName: string;
  country: string;
  type: NumberType;
  note: string;
  requesterEmail: string;
  requestedAt: number;
}

export const NUMBER_REQUESTS: Collection<NumberRequest> = { path: 'numberRequests' };

/** Asking again replaces the earlier request. */
export function numberRequestId(companyId: string, type: NumberType): string {
  return `${companyId}.${type}`;
}

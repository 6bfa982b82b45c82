// ─── Model: a company's request for a number that is not in stock ────────────

import type { Collection } from '../collection';
import type { NumberType } from './phoneNumber';

/** Server only. Each number that the company takes closes its oldest request for that type. */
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

// ─── Model: Fax ──────────────────────────────────────────────────────────────

import { companyCollection } from '../collection';
import { partyKeysFor, type Searchable } from '../history/partySearch';

export interface Fax extends Searchable {
  id: string;
  companyId: string;
  extensionId: string;
  direction: 'in' | 'out';
  /** Empty when withheld. */
  remoteE164: string;
  pages: number;
  /** The PDF; null when there are no pages to show. */
  mediaKey: string | null;
  status: 'queued' | 'sending' | 'delivered' | 'failed' | 'received';
  /** Why it failed, or why a received one may lack pages. */
  error: string | null;
  /** The latest try at sending it, which alone may fail it. */
  attemptId: string | null;
  /** The try that the user cancelled, which then counts as failed. */
  cancelledAttemptId?: string | null;
  forwardedBy: string | null;
  createdAt: number;
  read: boolean;
  deleted: boolean;
  deletedAt: number | null;
}

export const faxesOf = companyCollection<Fax>('faxes');

export type FaxMarks = Partial<Pick<Fax, 'read' | 'deleted'>>;

export type FaxIdentity = Pick<Fax, 'id' | 'companyId' | 'extensionId'>;

type Essential = 'direction' | 'remoteE164' | 'status' | 'createdAt';

export function newFax(details: FaxIdentity & Pick<Fax, Essential> & Partial<Fax>): Fax {
  return {
    pages: 0,
    mediaKey: null,
    error: null,
    attemptId: null,
    forwardedBy: null,
    read: details.direction === 'out',
    deleted: false,
    deletedAt: null,
    ...details,
    searchKeys: partyKeysFor(details.remoteE164),
  };
}

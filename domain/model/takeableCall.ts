// ─── Model: calls that a colleague can take, parked or ringing ───────────────

import { companyCollection } from '../collection';

/** How long a parked call waits before it rings back whoever parked it. */
export const PARK_SECONDS = 120;

/** An app takes it by dialling `code`, with `callId` as its intent's `pullCallId`. */
export interface TakeableCall {
  id: string;
  callId: string;
  code: string;
  remoteE164: string;
  remoteName: string | null;
  /** When it was parked, or began to ring. */
  since: number;
}

/** Its id is its slot, so no two calls can share one. Everybody in the company sees it. */
export interface ParkedCall extends TakeableCall {
  parkedByExtensionId: string;
  parkedByName: string;
}

export const parkedCallsOf = companyCollection<ParkedCall>('parkedCalls');

/** A call that is ringing one extension. */
export interface RingingCall extends TakeableCall {
  extensionName: string;
  /** Who may see it and pick it up: those who share a queue or a shared box with the extension. */
  teammateIds: string[];
}

export const ringingCallsOf = companyCollection<RingingCall>('ringingCalls');

// ─── Model: the phone switches, which only the server reads ──────────────────

import type { Collection } from '../collection';

/** The switch in the server's settings. It has a row only once its state has changed. */
export const FIRST_SWITCH = 'first';

/** Any other switch's id is its Asterisk `systemname`. */
export const SWITCH_ID = /^[a-z][a-z\d]{0,19}$/;

export const MAX_SWITCHES = 100;

export type SipTransport = 'TLS' | 'TCP' | 'UDP';

export interface SwitchAddresses {
  controlUrl: string;
  socketUrl: string;
  /** Where desk phones and the other switches reach it, as "host" or "host:port". */
  sipHost: string;
  sipTransport: SipTransport;
}

export interface SwitchState {
  id: string;
  /** Its companies' new calls go to their other switch. */
  isDraining?: boolean;
  /** Its control port stopped answering, so it is given no new calls. */
  downSince?: number | null;
  /** When it was last found to be running although it was down. */
  lastHeardAt?: number | null;
}

export type Switch = SwitchState & SwitchAddresses;

export const SWITCHES: Collection<SwitchState & Partial<SwitchAddresses>> = { path: 'switches' };

/** The SIP accounts whose latest change a switch has missed. */
export function staleAccountsOf(switchId: string): Collection<{ id: string; at: number }> {
  return { path: `${SWITCHES.path}/${switchId}/staleAccounts` };
}

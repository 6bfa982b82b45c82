// ─── Switch: the list of switches, and their addresses ───────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { COMPANIES } from '#domain/model/company';
import {
  FIRST_SWITCH,
  MAX_SWITCHES,
  SWITCHES,
  type SipTransport,
  type Switch,
  type SwitchAddresses,
  type SwitchState,
} from '#domain/model/switch';
import { switchesInOrder, switchIdOfRoom, type ServingFirst } from '#domain/switches';
import { findRow, findRows, requireRow } from '../core/database';
import { settings } from '../core/settings';

export const SIP_TLS_PORT = 5061;
const READER = { find: findRow, list: findRows };

export function usualTransport(sipHost: string): SipTransport {
  return sipHost.endsWith(`:${SIP_TLS_PORT}`) ? 'TLS' : 'UDP';
}

/** The addresses of the switch in the settings. Only `listSwitches` adds its state. */
export function firstSwitch(): Switch {
  const { SWITCH_CONTROL_URL, SWITCH_SOCKET_URL, SWITCH_SIP_HOST, SWITCH_SIP_TRANSPORT } =
    settings();
  return {
    id: FIRST_SWITCH,
    controlUrl: SWITCH_CONTROL_URL,
    socketUrl: SWITCH_SOCKET_URL,
    sipHost: SWITCH_SIP_HOST,
    sipTransport: SWITCH_SIP_TRANSPORT ?? usualTransport(SWITCH_SIP_HOST),
  };
}

export async function addressesOf(switchId: string): Promise<SwitchAddresses> {
  if (switchId === FIRST_SWITCH) return firstSwitch();
  return (await requireRow('switch', SWITCHES, switchId)) as Switch;
}

export async function listSwitches(transaction?: Transaction): Promise<Switch[]> {
  const rows = await findRows({ from: SWITCHES }, MAX_SWITCHES, transaction);
  const first = rows.find(({ id }) => id === FIRST_SWITCH);
  const others = rows.filter((row) => row !== first) as Switch[];
  return [{ ...first, ...firstSwitch() }, ...others];
}

export async function switchesOf(companyId: string): Promise<ServingFirst<SwitchState>> {
  return switchesInOrder(READER, await findRow(COMPANIES, companyId));
}

export async function findRoomSwitchId(companyId: string, meetingId: string): Promise<string> {
  return switchIdOfRoom(READER, await requireRow('company', COMPANIES, companyId), meetingId);
}

// ─── Asterisk for tests: services that a test can stop or slow ───────────────

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { STACK_FOLDER } from '../folders';
import type { LinkState } from './link';

/** These are reached through a link. Only the switch reaches Functions through theirs. */
const LINKED_SERVICES = ['functions', 'media', 'push'] as const;
export type LinkedService = (typeof LINKED_SERVICES)[number];

/** When taken down, the mail server stops listening and the switch is killed. */
export const SERVICES = [...LINKED_SERVICES, 'mail', 'switch'] as const;
export type Service = (typeof SERVICES)[number];

/** They belong to the stack's process, which takes requests at the address in this file. */
export const FAULTS_ADDRESS_FILE = join(STACK_FOLDER, 'asterisk-faults.url');

const FOR_EVER_MS = 3_600_000;

/** Resolves once it has taken effect. Repeating one changes nothing. */
async function ask(state: LinkState, services: Service[]) {
  const address = readFileSync(FAULTS_ADDRESS_FILE, 'utf8');
  for (const service of services) {
    const response = await fetch(`${address}/${service}/${state}`, { method: 'PUT' });
    if (!response.ok) throw new Error(`Changing ${service} failed: ${await response.text()}`);
  }
}

export const takeDown = (...services: Service[]) => ask('cut', services);
export const slowDown = (service: LinkedService, lateByMs: number) => ask(lateByMs, [service]);
/** The service accepts connections and never replies. */
export const hang = (...services: LinkedService[]) => ask(FOR_EVER_MS, services);
export const bringBack = (...services: Service[]) => ask(0, services);
export const undoFaults = () => bringBack(...SERVICES);

// ─── Asterisk for tests: services that a test can take down ──────────────────

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { STACK_FOLDER } from '../folders';

/** The switch is killed, Functions are cut off from it, and the other servers stop listening. */
export const SERVICES = ['functions', 'media', 'push', 'mail', 'switch'] as const;
export type Service = (typeof SERVICES)[number];

/** They belong to the stack's process, which takes requests at the address in this file. */
export const FAULTS_ADDRESS_FILE = join(STACK_FOLDER, 'asterisk-faults.url');

/** Resolves once it has taken effect. Repeating one changes nothing. */
async function ask(method: 'PUT' | 'DELETE', services: Service[]) {
  const address = readFileSync(FAULTS_ADDRESS_FILE, 'utf8');
  for (const service of services) {
    const response = await fetch(`${address}/${service}`, { method });
    if (!response.ok) throw new Error(`${method} ${service} failed: ${await response.text()}`);
  }
}

export const takeDown = (...services: Service[]) => ask('DELETE', services);
export const bringBack = (...services: Service[]) => ask('PUT', services);
export const undoFaults = () => bringBack(...SERVICES);

// ─── Asterisk for tests: faults that a test can cause ────────────────────────

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { STACK_FOLDER } from '../folders';

export type Fault = 'killSwitch' | 'reviveSwitch' | 'cutOffFunctions' | 'reconnectFunctions';

/** Asterisk belongs to the stack's process, which takes requests at the address in this file. */
export const FAULTS_ADDRESS_FILE = join(STACK_FOLDER, 'asterisk-faults.url');

/** Resolves once it has taken effect. Repeating one changes nothing. */
export async function cause(fault: Fault) {
  const address = readFileSync(FAULTS_ADDRESS_FILE, 'utf8');
  const response = await fetch(`${address}/${fault}`, { method: 'POST' });
  if (!response.ok) throw new Error(`${fault} failed: ${await response.text()}`);
}

export async function undoFaults() {
  await cause('reconnectFunctions');
  await cause('reviveSwitch');
}

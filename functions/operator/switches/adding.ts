// ─── Operator: adding and removing a switch ──────────────────────────────────

import { FIRST_SWITCH, MAX_SWITCHES, SWITCHES, type Switch } from '#domain/model/switch';
import { isLoopback } from '#domain/secureAddresses';
import { database, refTo } from '../../src/core/database';
import { listSwitches } from '../../src/switch/directory';
import { putLinks } from '../../src/switch/link';
import { Fault, reasonOf } from '../check/probe';
import { nameCheck } from '../check/switchLinks';
import { companiesOn, loadOf, namesOf, switchNamed } from './survey';

function requireEncryptedLinks(switches: Switch[]): void {
  const exposed = switches.find(
    ({ sipTransport, sipHost }) => sipTransport !== 'TLS' && !isLoopback(`sip://${sipHost}`),
  );
  if (!exposed) return;
  const setting = exposed.id === FIRST_SWITCH ? 'SWITCH_SIP_HOST' : `${exposed.id}'s --sip-host`;
  throw new Error(`calls' keys travel between switches, so ${setting} must be a TLS port.`);
}

/** Adding a switch again changes its addresses. */
export async function addSwitch(added: Switch): Promise<void> {
  const others = (await listSwitches()).filter(({ id }) => id !== added.id);
  if (others.length >= MAX_SWITCHES)
    throw new Error(`there can be ${MAX_SWITCHES} switches at most.`);
  const twin = others.find(
    ({ sipHost, socketUrl }) => sipHost === added.sipHost || socketUrl === added.socketUrl,
  );
  if (twin) throw new Error(`${twin.id} has that --sip-host or --socket-url already.`);
  requireEncryptedLinks([...others, added]);

  await nameCheck.run(added, others).catch((error: unknown) => {
    if (error instanceof Fault) throw error;
    throw new Error(
      `check --control-url, and the secret in its local/server.conf. (${reasonOf(error)})`,
    );
  });

  const switches = [...others, added];
  await putLinks(added.controlUrl, switches);
  await refTo(SWITCHES, added.id).set(added, { merge: true });
  // One that is down is given its links before it serves again.
  await Promise.allSettled(others.map(({ controlUrl }) => putLinks(controlUrl, switches)));
  console.log(
    `Added ${added.id}. Try it with 'check', then give it companies with 'move-company'.`,
  );
}

export async function removeSwitch(name: string, { force }: { force?: boolean }): Promise<void> {
  const target = switchNamed(name, await listSwitches());
  const { id } = target;
  if (id === FIRST_SWITCH)
    throw new Error(`${id} is the switch in the settings, and stays listed.`);

  const companies = await companiesOn(id);
  if (companies.length > 0)
    throw new Error(`first move these companies off it: ${namesOf(companies)}.`);

  if (!force) {
    const load = await loadOf(target).catch(() => undefined);
    if (!load)
      throw new Error(`${id} does not answer, and may hold messages. --force gives them up.`);
    if (load.legs + load.stored > 0) throw new Error(`${id} is not empty yet. See 'switches'.`);
  }
  await database.recursiveDelete(refTo(SWITCHES, id));
  console.log(`Removed ${id}. Take its address out of the carrier’s list, and stop it.`);
}

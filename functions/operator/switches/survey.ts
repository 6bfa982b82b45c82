// ─── Operator: what is on each switch ────────────────────────────────────────

import { COMPANIES, type Company } from '#domain/model/company';
import type { Switch } from '#domain/model/switch';
import { inServingOrder, switchIdsOf } from '#domain/switches';
import { findAllRows } from '../../src/core/pages';
import { listSwitches } from '../../src/switch/directory';
import { liveLegs } from '../../src/switch/legs';
import { countRecordings } from '../../src/switch/recordings';
import { controlOf } from '../../src/switch/switchControl';
import { printTable } from '../table';

export interface Load {
  /** With those that only pass through it. */
  legs: number;
  /** Messages, faxes, recordings and events that the server does not have yet. */
  stored: number;
}

const NAMES_SHOWN = 5;

export function switchNamed(name: string, switches: Switch[]): Switch {
  const found = switches.find(({ id }) => id === name.toLowerCase());
  if (!found) throw new Error(`no switch is called '${name}'. See them all with 'switches'.`);
  return found;
}

export async function companiesOn(switchId: string): Promise<Company[]> {
  return (await findAllRows({ from: COMPANIES })).filter((company) =>
    switchIdsOf(company).includes(switchId),
  );
}

export function namesOf(companies: Company[]): string {
  const names = companies.slice(0, NAMES_SHOWN).map(({ id, name }) => `${name} (${id})`);
  const more = companies.length - names.length;
  return names.join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export async function loadOf({ id, controlUrl }: Switch): Promise<Load> {
  // Legs come first, since one that ends meanwhile leaves something stored.
  const channels = await liveLegs(controlUrl);
  // A leg that hangs up just as it is moved into a bridge can leave an empty channel listed.
  const legs = channels.filter(({ name }) => !name.startsWith('Surrogate/'));
  const events = await controlOf(id).undeliveredEvents();
  return { legs: legs.length, stored: events.length + (await countRecordings(controlUrl)) };
}

function stateOf({ isDraining, downSince }: Switch): string {
  const states = [
    isDraining && 'draining',
    downSince && `down since ${new Date(downSince).toISOString()}`,
  ];
  return states.filter(Boolean).join(', ') || 'in service';
}

export async function printSwitches(): Promise<void> {
  const [switches, companies] = await Promise.all([
    listSwitches(),
    findAllRows({ from: COMPANIES }),
  ]);

  async function rowFor(target: Switch): Promise<string[]> {
    const count = (idOf: (company: Company) => string | undefined): string =>
      String(companies.filter((company) => idOf(company) === target.id).length);
    const load = target.downSince ? undefined : await loadOf(target).catch(() => undefined);
    return [
      target.id,
      stateOf(target),
      target.sipHost,
      count((company) => switchIdsOf(company)[0]),
      count((company) => switchIdsOf(company)[1]),
      count((company) => inServingOrder(company, switches)[0].id),
      String(load?.legs ?? 'unknown'),
      String(load?.stored ?? 'unknown'),
    ];
  }

  const headings = [
    'NAME',
    'STATE',
    'SIP HOST',
    'HOME TO',
    'STANDBY FOR',
    'SERVES',
    'LEGS',
    'STORED',
  ];
  printTable(headings, await Promise.all(switches.map(rowFor)), '');
}

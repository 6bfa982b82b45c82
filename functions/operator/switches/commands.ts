// ─── Operator: the commands for several switches ─────────────────────────────

import type { Command } from 'commander';
import { z } from 'zod';

import { FAX_CALL_PREFIX } from '#domain/fax/transmission';
import {
  FIRST_SWITCH,
  SWITCH_ID,
  type SipTransport,
  type SwitchAddresses,
} from '#domain/model/switch';
import { secureAddress } from '#domain/settings';
import { isTestCall } from '#domain/testCall';
import { sipHostSetting, sipTransportSetting } from '../../src/core/settings';
import { usualTransport } from '../../src/switch/directory';
import { checkedBy } from '../input';
import { addSwitch, removeSwitch } from './adding';
import { drainSwitch, returnSwitch } from './draining';
import { moveCompany } from './moving';
import { printSwitches } from './survey';

type AddressOptions = Omit<SwitchAddresses, 'sipTransport'> & { sipTransport?: SipTransport };

/** A switch's name starts the id of each of its calls, and some starts have a meaning already. */
function isFreeName(name: string): boolean {
  return name !== FIRST_SWITCH && `${name}-` !== FAX_CALL_PREFIX && !isTestCall(`${name}-`);
}

const newName = z
  .string()
  .regex(SWITCH_ID, 'Use up to 20 lower-case letters and digits, and start with a letter.')
  .refine(isFreeName, 'That name is reserved. Choose another.');

function addNamedSwitch(id: string, options: AddressOptions): Promise<void> {
  return addSwitch({ id, sipTransport: usualTransport(options.sipHost), ...options });
}

export function addSwitchCommands(program: Command): void {
  program
    .command('switches')
    .description('list the switches, and what is on each')
    .action(printSwitches);

  program
    .command('add-switch')
    .description('add a running switch, or change its addresses')
    .argument('<name>', 'the systemname in its local/name.conf', checkedBy(newName))
    .requiredOption(
      '--control-url <url>',
      'like SWITCH_CONTROL_URL',
      checkedBy(secureAddress('http')),
    )
    .requiredOption('--socket-url <url>', 'like SWITCH_SOCKET_URL', checkedBy(secureAddress('ws')))
    .requiredOption('--sip-host <host>', 'like SWITCH_SIP_HOST', checkedBy(sipHostSetting))
    .option('--sip-transport <name>', 'like SWITCH_SIP_TRANSPORT', checkedBy(sipTransportSetting))
    .action(addNamedSwitch);

  program
    .command('move-company')
    .description('choose the switches that serve a company')
    .argument('<company-id>')
    .requiredOption('--home <switch>', 'the one that serves it')
    .option('--standby <switch>', 'the one that serves it while its home is down or draining')
    .option('--force', 'leave a switch that still has its calls or desk phones')
    .action(moveCompany);

  program
    .command('drain-switch')
    .description('send new calls to other switches, and let those in progress end')
    .argument('<name>')
    .option('--wait', 'wait until it is empty')
    .action(drainSwitch);

  program
    .command('return-switch')
    .description('put a drained switch back in service')
    .argument('<name>')
    .action(returnSwitch);

  program
    .command('remove-switch')
    .description('forget a switch that has no companies')
    .argument('<name>')
    .option('--force', 'give up whatever it still holds')
    .action(removeSwitch);
}

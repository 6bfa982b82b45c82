// ─── Operator: the phone service's own command line ──────────────────────────

import { Command } from 'commander';
import { ZodError } from 'zod';

import { addCeilingCommands } from './ceilings';
import { checkCommand } from './check/command';
import { addCompanyCommands } from './companies';
import { addNumberCommands } from './numbers';
import { ssoCommand } from './sso';
import { addSwitchCommands } from './switches/commands';
import { addUsageCommand } from './usage';

function inOneLine(error: Error): string {
  if (!(error instanceof ZodError)) return error.message.replace(/\s*\n\s*/g, ' ');
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
}

const program = new Command('npm run operator --')
  .description('Runs the phone service. Credentials and settings come from the environment.')
  .showSuggestionAfterError(false);

addCompanyCommands(program);
addCeilingCommands(program);
addNumberCommands(program);
addSwitchCommands(program);
addUsageCommand(program);
program.addCommand(ssoCommand.copyInheritedSettings(program));
program.addCommand(checkCommand.copyInheritedSettings(program));

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${inOneLine(error)}`);
  // Exiting at once would cut off a transaction's rollback, and leave its locks held for a minute.
  process.exitCode = 1;
});

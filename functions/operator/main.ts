// ─── Operator: the phone service's own command line ──────────────────────────

import { Command } from 'commander';

import { addCompanyCommands } from './companies';
import { addNumberCommands } from './numbers';

const program = new Command('npm run operator --').description(
  'Runs the Dialfinch phone service. Credentials and settings come from the environment.',
);
program.showSuggestionAfterError(false);

addCompanyCommands(program);
addNumberCommands(program);

program.parseAsync().catch((error: Error) => {
  const [firstLine] = error.message.split('\n');
  program.error(`error: ${firstLine}`);
});

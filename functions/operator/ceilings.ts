// ─── Operator: the ceilings on what a company can cost ───────────────────────

import { Argument, type Command } from 'commander';
import { z } from 'zod';

import { CEILINGS, ceilingText, type CeilingName } from '#domain/ceilings';
import { changeCompany } from '../src/admin/company';
import { checkedBy, companyWithId, operatorAt } from './input';
import { printTable } from './table';

const NAMES = Object.keys(CEILINGS) as CeilingName[];

const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'Give a whole number, in digits only.')
  .transform(Number);

async function listCeilings(companyId: string): Promise<void> {
  const company = await companyWithId(companyId);
  const rows = NAMES.map((name) => [
    name,
    `${CEILINGS[name].standard}`,
    ceilingText(company, name),
  ]);
  printTable(['NAME', 'STANDARD', 'THIS COMPANY'], rows, '');
}

async function setCeiling(companyId: string, name: CeilingName, most: number): Promise<void> {
  const company = await companyWithId(companyId);
  const ceilings = { ...company.ceilings, [name]: most };
  const limit = ceilingText({ ...company, ceilings }, name);
  await changeCompany(operatorAt(companyId), { ceilings }, (before) =>
    before.ceilings?.[name] === most ? null : `Set a limit of ${limit}`,
  );
  console.log(`${company.name} now has a limit of ${limit}.`);
}

export function addCeilingCommands(program: Command): void {
  program
    .command('ceilings')
    .description('list the limits on what a company may use')
    .argument('<company-id>')
    .action(listCeilings);

  program
    .command('set-ceiling')
    .description('raise or lower one of a company’s limits')
    .argument('<company-id>')
    .addArgument(new Argument('<name>').choices(NAMES))
    .argument('<most>', '0 forbids it altogether', checkedBy(wholeNumber))
    .action(setCeiling);
}

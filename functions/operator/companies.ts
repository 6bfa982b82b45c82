// ─── Operator: companies, their first admins and their plans ─────────────────

import { randomUUID } from 'node:crypto';

import { Argument, type Command } from 'commander';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

import { timeZoneField } from '#domain/admin/timeZone';
import type { InvitationInput } from '#domain/api/admin/people';
import { COMPANIES, newCompany, type Company } from '#domain/model/company';
import type { User } from '#domain/model/user';
import { PLAN_FEATURE_NAMES, PLAN_FEATURES, type PlanFeature } from '#domain/plan';
import { usersWithEmail } from '#domain/queries/account';
import { companiesByName } from '#domain/queries/admin';
import { emailField, nameField } from '#domain/schemas/fields';
import { byName } from '#domain/search';
import { logChange, makeChange } from '../src/admin/changeLog';
import { changeCompany } from '../src/admin/company';
import { sendInvitation } from '../src/admin/invitationMail';
import { addInvitedPerson } from '../src/admin/invitations';
import { findRows, refTo } from '../src/core/database';
import { findAllRows } from '../src/core/pages';
import { settings } from '../src/core/settings';
import { listSwitches } from '../src/switch/directory';
import { checkedBy, companyWithId, operatorAt } from './input';
import { printTable } from './table';

interface AdminOptions {
  adminName: string;
  adminEmail: string;
}

type CompanyOptions = AdminOptions & Pick<Company, 'name' | 'country' | 'timeZone'>;

const PLAN_STATES = ['on', 'off'] as const;
type PlanState = (typeof PLAN_STATES)[number];

const countryOption = z
  .string()
  .toUpperCase()
  .refine((code): boolean => isSupportedCountry(code), 'Use a two-letter country code, like GB.');

function adminInvitation({ adminName, adminEmail }: AdminOptions): InvitationInput {
  return {
    displayName: adminName,
    email: adminEmail,
    role: 'admin',
    extensionNumber: null,
    takeOverSpare: false,
  };
}

async function mailAdmin(user: User, company: Company): Promise<void> {
  await sendInvitation({ user, company, inviter: operatorAt(company.id) }).catch((error: Error) => {
    throw new Error(`${user.email} is an admin, but needs 'invite-admin' again. ${error.message}`);
  });
  console.log(`Sent an invitation to ${user.email}.`);
}

async function createCompany(options: CompanyOptions): Promise<void> {
  const { name, country, timeZone } = options;
  const company = newCompany({ id: randomUUID(), name, country, timeZone });

  const { user } = await makeChange(operatorAt(company.id), 'company', async (scope) => {
    const invited = await addInvitedPerson(scope, adminInvitation(options));
    scope.transaction.create(refTo(COMPANIES, company.id), company);
    return { ...invited, summary: `Created ${name}, with ${options.adminName} as its admin` };
  });
  console.log(`Created ${name} with the id ${company.id}`);
  if ((await listSwitches()).length > 1) console.log("Choose its switches with 'move-company'.");
  await mailAdmin(user, company);
}

async function inviteAdmin(companyId: string, options: AdminOptions): Promise<void> {
  const company = await companyWithId(companyId);
  const [existing] = await findRows(usersWithEmail(options.adminEmail), 1);
  if (existing?.companyId === companyId && existing.role === 'admin') {
    await mailAdmin(existing, company);
    const summary = `Sent ${existing.displayName} a new invitation`;
    return logChange(operatorAt(companyId), 'person', summary);
  }

  const { user } = await makeChange(operatorAt(companyId), 'person', (scope) =>
    addInvitedPerson(scope, adminInvitation(options)),
  );
  return mailAdmin(user, company);
}

async function setPlan(companyId: string, feature: PlanFeature, state: PlanState): Promise<void> {
  const { name } = await companyWithId(companyId);
  const isOn = state === 'on';
  const summary = `Turned ${PLAN_FEATURE_NAMES[feature].toLowerCase()} ${state}`;
  await changeCompany(operatorAt(companyId), { [feature]: isOn }, (before) =>
    Boolean(before[feature]) === isOn ? null : summary,
  );
  console.log(`${summary} for ${name}.`);
}

async function listCompanies(): Promise<void> {
  const companies = await findAllRows(companiesByName());
  const rows = companies.sort(byName).map((company) => {
    const plan = PLAN_FEATURES.map((feature) => (company[feature] ? 'on' : 'off'));
    return [company.id, company.name, company.country, company.timeZone, ...plan];
  });
  const features = PLAN_FEATURES.map((feature) => feature.toUpperCase());
  const headings = ['ID', 'NAME', 'COUNTRY', 'TIME ZONE', ...features];
  printTable(headings, rows, "No companies yet. Add one with 'create-company'.");
}

/** Checks the mail settings first, so that nobody is added who cannot be told. */
function invitingAnAdmin(command: Command): Command {
  return command
    .requiredOption('--admin-name <name>', 'the admin’s full name', checkedBy(nameField))
    .requiredOption('--admin-email <address>', 'where the invitation goes', checkedBy(emailField))
    .hook('preAction', () => void settings());
}

export function addCompanyCommands(program: Command): void {
  invitingAnAdmin(program.command('create-company'))
    .description('create a company and invite its first admin by e-mail')
    .requiredOption('--name <name>', 'the company’s name', checkedBy(nameField))
    .requiredOption('--country <code>', 'its country, like GB', checkedBy(countryOption))
    .requiredOption('--time-zone <zone>', 'like Europe/London', checkedBy(timeZoneField))
    .action(createCompany);

  invitingAnAdmin(program.command('invite-admin'))
    .description('invite another admin to a company, or send an admin’s invitation again')
    .argument('<company-id>')
    .action(inviteAdmin);

  program
    .command('set-plan')
    .description('turn one of a company’s paid features on or off')
    .argument('<company-id>')
    .addArgument(new Argument('<feature>').choices(PLAN_FEATURES))
    .addArgument(new Argument('<state>').choices(PLAN_STATES))
    .action(setPlan);

  program
    .command('set-conferencing')
    .description('short for set-plan with the feature conferencing')
    .argument('<company-id>')
    .addArgument(new Argument('<state>').choices(PLAN_STATES))
    .action((companyId: string, state: PlanState) => setPlan(companyId, 'conferencing', state));

  program.command('companies').description('list the companies').action(listCompanies);
}

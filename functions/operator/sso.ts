// ─── Operator: connecting a company's OpenID provider ────────────────────────

import { Command } from 'commander';

import { ssoProviderId } from '#domain/model/company';
import { SSO_CONNECTIONS } from '#domain/model/ssoConnection';
import { Refusal } from '#domain/refusal';
import { ssoConnectionSchema } from '#domain/schemas/ssoConnection';
import { findRow, refTo } from '../src/core/database';
import { companyWithId } from './input';

interface SsoOptions {
  domain: string;
  issuer: string;
  clientId: string;
}

async function connect(companyId: string, { domain, ...provider }: SsoOptions): Promise<void> {
  const connection = ssoConnectionSchema.parse({ id: domain, companyId, ...provider });
  const company = await companyWithId(companyId);

  const existing = await findRow(SSO_CONNECTIONS, connection.id);
  if (existing && existing.companyId !== companyId) {
    throw new Refusal('already-exists', `${connection.id} belongs to another company.`);
  }
  await refTo(SSO_CONNECTIONS, connection.id).set(connection);

  console.log(`${connection.id} now leads to the provider of ${company.name}.`);
  console.log(
    `In Firebase Authentication, add it as the OpenID Connect provider ${ssoProviderId(companyId)}.`,
  );
}

export const ssoCommand: Command = new Command('sso')
  .description('connect an e-mail domain to a company’s OpenID provider')
  .argument('<company-id>')
  .requiredOption('--domain <domain>', 'the part after @ in its people’s addresses')
  .requiredOption('--issuer <url>', 'the provider’s issuer address')
  .requiredOption('--client-id <id>', 'the public client registered there for Dialfinch')
  .action(connect);

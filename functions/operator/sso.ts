// ─── Operator: connecting a company's OpenID provider ────────────────────────

import { Command, Option } from 'commander';

import {
  SSO_CONNECTIONS,
  SSO_KINDS,
  SSO_PLATFORMS,
  ssoKindOf,
  ssoProviderOn,
  type SsoConnection,
} from '#domain/model/ssoConnection';
import { Refusal } from '#domain/refusal';
import { ssoConnectionSchema } from '#domain/schemas/ssoConnection';
import { makeChange } from '../src/admin/changeLog';
import { findRow, refTo } from '../src/core/database';
import { companyWithId, operatorAt } from './input';
import { printTable } from './table';

type SsoOptions = Omit<SsoConnection, 'id' | 'companyId'> & { domain: string };

const SHARED_ENTRA_ISSUER = /\/(common|organizations|consumers)\b/;

function requireUsable(connection: SsoConnection): void {
  const kind = ssoKindOf(connection);
  if (kind === 'google' && !(connection.iosClientId && connection.androidClientId)) {
    throw new Error('Google also needs --ios-client-id and --android-client-id.');
  }
  if (kind === 'entra' && SHARED_ENTRA_ISSUER.test(connection.issuer)) {
    throw new Error('give the tenant’s own issuer: https://login.microsoftonline.com/<id>/v2.0');
  }
}

function printFirebaseProviders(connection: SsoConnection): void {
  const providers = SSO_PLATFORMS.map((platform) => ssoProviderOn(platform, connection));
  const clientOf = new Map(providers.map(({ providerId, clientId }) => [providerId, clientId]));
  console.log('In Firebase Authentication, add each of these as an OpenID Connect provider:');
  printTable(['PROVIDER ID', 'CLIENT ID'], [...clientOf], '');
}

async function connect(companyId: string, { domain, ...provider }: SsoOptions): Promise<void> {
  const connection = ssoConnectionSchema.parse({ id: domain, companyId, ...provider });
  requireUsable(connection);
  const company = await companyWithId(companyId);

  await makeChange(operatorAt(companyId), 'company', async ({ transaction }) => {
    const existing = await findRow(SSO_CONNECTIONS, connection.id, transaction);
    if (existing && existing.companyId !== companyId) {
      throw new Refusal('already-exists', `${connection.id} belongs to another company.`);
    }
    transaction.set(refTo(SSO_CONNECTIONS, connection.id), connection);
    return { summary: `Connected company sign-in for ${connection.id} to ${connection.issuer}` };
  });

  console.log(`${connection.id} now leads to the provider of ${company.name}.`);
  printFirebaseProviders(connection);
}

export const ssoCommand: Command = new Command('sso')
  .description('connect an e-mail domain to a company’s OpenID provider')
  .argument('<company-id>')
  .requiredOption('--domain <domain>', 'the part after @ in its people’s addresses')
  .requiredOption('--issuer <url>', 'the provider’s issuer address')
  .requiredOption('--client-id <id>', 'the client registered there; for Google, the web one')
  .option('--ios-client-id <id>', 'if the provider wants a client for each platform')
  .option('--android-client-id <id>', 'likewise')
  .addOption(new Option('--kind <kind>', 'if the issuer does not show it').choices(SSO_KINDS))
  .action(connect);

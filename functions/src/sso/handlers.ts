// ─── Handlers: company single sign-on ────────────────────────────────────────

import type { ssoOperations } from '#domain/api/sso';
import { SSO_CONNECTIONS, ssoProviderOn, type SsoConnection } from '#domain/model/ssoConnection';
import { Refusal } from '#domain/refusal';
import { findRow } from '../core/database';
import type { Handlers } from '../core/handlers';
import { verifyIdToken } from './idTokens';
import { linkAccount } from './linking';

async function connectionFor(email: string): Promise<SsoConnection> {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  const connection = await findRow(SSO_CONNECTIONS, domain);
  if (connection) return connection;

  const message = `Company sign-in isn’t set up for ${domain}. Use your password instead.`;
  throw new Refusal('not-found', message, { field: 'email' });
}

export const ssoHandlers: Handlers<typeof ssoOperations> = {
  findSsoProvider: async ({ email, platform }) =>
    ssoProviderOn(platform, await connectionFor(email)),

  async linkSsoAccount({ email, platform, idToken }) {
    const connection = await connectionFor(email);
    const provider = ssoProviderOn(platform, connection);
    await linkAccount(connection.companyId, provider, await verifyIdToken(idToken, provider));
  },
};

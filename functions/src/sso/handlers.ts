// ─── Handlers: company single sign-on ────────────────────────────────────────

import type { ssoOperations } from '#domain/api/sso';
import { ssoProviderId } from '#domain/model/company';
import { SSO_CONNECTIONS } from '#domain/model/ssoConnection';
import { Refusal } from '#domain/refusal';
import { findRow } from '../core/database';
import type { Handlers } from '../core/handlers';

export const ssoHandlers: Handlers<typeof ssoOperations> = {
  async findSsoProvider({ email }) {
    const domain = email.slice(email.lastIndexOf('@') + 1);
    const connection = await findRow(SSO_CONNECTIONS, domain);
    if (!connection) {
      const message = `Company sign-in isn’t set up for ${domain}. Use your password instead.`;
      throw new Refusal('not-found', message, { field: 'email' });
    }
    const { companyId, issuer, clientId } = connection;
    return { providerId: ssoProviderId(companyId), issuer, clientId };
  },
};

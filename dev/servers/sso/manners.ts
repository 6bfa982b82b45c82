// ─── Stand-in: how each kind of provider differs ─────────────────────────────

import type { ClientMetadata } from 'oidc-provider';

import type { SsoConnection, SsoKind } from '#domain/model/ssoConnection';
import { localUrl } from '../../addresses';
import { SAMPLE_DOMAIN, SSO_CLIENT_ID } from '../../seed/cast';

export interface Manner {
  /** What the operator would give to connect it. */
  connection: Omit<SsoConnection, 'id' | 'companyId'>;
  clients: ClientMetadata[];
  /** The one value of `prompt` that brings up its login page. */
  prompt: 'login' | 'select_account';
  claimsOf(email: string): object;
}

const WEB_REDIRECT = `${localUrl('app')}/sso`;
const GOOGLE_PHONE_CLIENTS = { iosClientId: 'dialfinch-ios', androidClientId: 'dialfinch-android' };

function publicClient(id: string, ...redirects: string[]): ClientMetadata {
  return {
    client_id: id,
    // The library allows a loopback redirect only to a native client.
    application_type: 'native',
    token_endpoint_auth_method: 'none',
    redirect_uris: redirects,
  };
}

const ONE_CLIENT = [publicClient(SSO_CLIENT_ID, WEB_REDIRECT, 'com.dialfinch.app://sso')];

export const MANNERS: Record<SsoKind, Manner> = {
  entra: {
    connection: { kind: 'entra', issuer: `${localUrl('sso')}/entra/v2.0`, clientId: SSO_CLIENT_ID },
    clients: ONE_CLIENT,
    prompt: 'login',
    claimsOf: (email) => ({ email, preferred_username: email }),
  },
  google: {
    connection: {
      kind: 'google',
      issuer: `${localUrl('sso')}/google`,
      clientId: SSO_CLIENT_ID,
      ...GOOGLE_PHONE_CLIENTS,
    },
    clients: [
      // Google exchanges a web client's code only for one who has its secret.
      {
        ...publicClient(SSO_CLIENT_ID, WEB_REDIRECT),
        response_types: ['id_token'],
        grant_types: ['implicit'],
      },
      ...Object.values(GOOGLE_PHONE_CLIENTS).map((id) =>
        publicClient(id, 'com.dialfinch.app:/sso'),
      ),
    ],
    prompt: 'select_account',
    claimsOf: (email) => ({ email, email_verified: true, hd: SAMPLE_DOMAIN }),
  },
  // Last, since its address is the start of the others'.
  openid: {
    connection: { issuer: localUrl('sso'), clientId: SSO_CLIENT_ID },
    clients: ONE_CLIENT,
    prompt: 'login',
    claimsOf: (email) => ({ email, email_verified: true }),
  },
};

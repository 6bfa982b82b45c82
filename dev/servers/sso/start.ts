// ─── Stand-in: a company's OpenID provider, which knows only the test logins ───

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';

import Provider, { type Configuration } from 'oidc-provider';

import { localUrl, PORTS } from '../../addresses';
import { SSO_CLIENT_ID } from '../../seed/cast';
import type { StartPart } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { answerLoginPage } from './loginPage';
import { memoryStore } from './memoryStore';

const TEN_MINUTES = 600;

function configuration(): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: memoryStore,
    clients: [
      {
        client_id: SSO_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [`${localUrl('app')}/sso`, 'com.dialfinch.app://sso'],
      },
    ],
    clientBasedCORS: (_request, origin) => origin === localUrl('app'),
    claims: { email: ['email', 'email_verified'] },
    // Firebase reads the address from the ID token itself.
    conformIdTokenClaims: false,
    findAccount: (_request, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    features: { devInteractions: { enabled: false } },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [
        kind,
        TEN_MINUTES,
      ]),
    ),
  };
}

export const start: StartPart = () => {
  const provider = new Provider(localUrl('sso'), configuration());
  const answerProtocol = provider.callback();

  const server = createServer((request, response) => {
    if (!request.url?.startsWith('/interaction/')) return answerProtocol(request, response);
    return answerLoginPage(provider, request, response).catch(() =>
      response.writeHead(400).end('This sign-in has expired. Start again from the app.'),
    );
  });
  return serve(server, PORTS.sso);
};

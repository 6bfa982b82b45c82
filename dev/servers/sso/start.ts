// ─── Stand-in: a company's OpenID provider, which knows only the test logins ───

import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { createServer, type RequestListener } from 'node:http';

import Provider, { interactionPolicy, type Configuration } from 'oidc-provider';

import { localUrl, PORTS } from '../../addresses';
import type { StartPart } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { answerLoginPage } from './loginPage';
import { MANNERS, type Manner } from './manners';
import { memoryStore } from './memoryStore';

const TEN_MINUTES = 600;

/** The library refuses a request whose `prompt` is not marked as requestable. */
function policyOf({ prompt }: Manner): interactionPolicy.Prompt[] {
  const policy = interactionPolicy.base();
  if (!policy.get(prompt)) {
    policy.add(new interactionPolicy.Prompt({ name: prompt, requestable: true }), 0);
  }
  for (const step of policy) step.requestable = step.name === prompt;
  return policy;
}

function configuration(manner: Manner, path: string, key: KeyObject): Configuration {
  return {
    adapter: memoryStore,
    clients: manner.clients,
    clientBasedCORS: (_request, origin) => origin === localUrl('app'),
    claims: { email: ['email', 'email_verified', 'hd'], profile: ['preferred_username'] },
    // Firebase reads the address from the ID token itself.
    conformIdTokenClaims: false,
    findAccount: (_request, email) => ({
      accountId: email,
      claims: () => ({ sub: email, ...manner.claimsOf(email) }),
    }),
    features: { devInteractions: { enabled: false } },
    interactions: {
      policy: policyOf(manner),
      url: (_request, { uid }) => `${path}/interaction/${uid}`,
    },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [key.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [
        kind,
        TEN_MINUTES,
      ]),
    ),
  };
}

function mount(manner: Manner, key: KeyObject): { path: string; answer: RequestListener } {
  const { issuer } = manner.connection;
  const path = issuer.replace(localUrl('sso'), '');
  const provider = new Provider(issuer, configuration(manner, path, key));
  const answerProtocol = provider.callback();

  const answer: RequestListener = (request, response) => {
    // The library works out where it is mounted from the difference between these two.
    Object.assign(request, { originalUrl: request.url, url: request.url?.slice(path.length) });
    if (!request.url?.startsWith('/interaction/')) return answerProtocol(request, response);
    return answerLoginPage(provider, request, response).catch(() =>
      response.writeHead(400).end('This sign-in has expired. Start again from the app.'),
    );
  };
  return { path, answer };
}

export const start: StartPart = () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const providers = Object.values(MANNERS).map((manner) => mount(manner, privateKey));
  const server = createServer((request, response) =>
    providers.find(({ path }) => request.url?.startsWith(path))?.answer(request, response),
  );
  return serve(server, PORTS.sso);
};

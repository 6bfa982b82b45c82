// ─── Service: signing in through the company's own provider ──────────────────

import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
  type DiscoveryDocument,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, signInWithCredential } from 'firebase/auth';

import { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { withDeadline } from '../../utils/deadline';
import { perform } from '../server';
import { authRequest, SIGN_IN_DEADLINE_MS } from './credentials';

function askProvider<Reply>(request: Promise<Reply>): Promise<Reply> {
  const down = new Refusal('unavailable', 'Your company’s sign-in service isn’t answering.');
  return withDeadline(
    request.catch(() => Promise.reject(down)),
    SIGN_IN_DEADLINE_MS,
    down,
  );
}

function refuse(message: string): never {
  throw new Refusal('unauthenticated', message);
}

async function discover(issuer: string): Promise<DiscoveryDocument> {
  const { reach } = appServices();
  const found = await askProvider(fetchDiscoveryAsync(reach(issuer).replace(/\/$/, '')));
  return {
    authorizationEndpoint: found.authorizationEndpoint && reach(found.authorizationEndpoint),
    tokenEndpoint: found.tokenEndpoint && reach(found.tokenEndpoint),
  };
}

export async function signInThroughCompany(email: string): Promise<void> {
  const { providerId, issuer, clientId } = await perform('findSsoProvider', { email });
  const discovery = await discover(issuer);

  const rawNonce = randomUUID();
  const redirectUri = makeRedirectUri({ native: 'com.dialfinch.app://sso', path: 'sso' });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    // Otherwise the provider's cookie would sign the device's last user in again.
    prompt: Prompt.Login,
    extraParams: {
      login_hint: email,
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    },
  });

  const reply = await request
    .promptAsync(discovery)
    .catch(() => refuse('The sign-in page couldn’t open. Allow pop-ups and try again.'));
  if (reply.type !== 'success') refuse('Company sign-in was cancelled.');

  const { idToken } = await askProvider(
    exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: reply.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      discovery,
    ),
  );
  const credential = new OAuthProvider(providerId).credential({ idToken, rawNonce });
  await authRequest(signInWithCredential(appServices().backend.auth, credential));
}

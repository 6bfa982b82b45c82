// ─── Service: signing in through the company's own provider ──────────────────

import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
  ResponseType,
  type AuthRequestConfig,
  type DiscoveryDocument,
} from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, signInWithCredential } from 'firebase/auth';
import { Platform } from 'react-native';

import type { SsoKind, SsoPlatform, SsoProvider } from '#domain/model/ssoConnection';
import { PROVIDER_IS_DOWN, Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { withDeadline } from '../../utils/deadline';
import { perform } from '../server';
import { authRequest, SIGN_IN_DEADLINE_MS } from './credentials';

const platform = Platform.select<SsoPlatform>({ ios: 'ios', android: 'android', default: 'web' });

function askProvider<Reply>(request: Promise<Reply>): Promise<Reply> {
  const down = new Refusal('unavailable', PROVIDER_IS_DOWN);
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

/** Each sets a `prompt`, or the provider's cookie would sign the device's last user in again. */
function requestSettings(kind: SsoKind): Omit<AuthRequestConfig, 'clientId'> {
  const redirectUri = makeRedirectUri({ native: 'com.dialfinch.app://sso', path: 'sso' });
  // Entra gives the sign-in name only with the profile.
  const scopes = kind === 'entra' ? ['openid', 'email', 'profile'] : ['openid', 'email'];
  if (kind !== 'google') return { scopes, redirectUri, prompt: Prompt.Login };

  const prompt = Prompt.SelectAccount;
  if (platform === 'web') {
    // Google wants a secret with a web client's code, and a page cannot keep one.
    return { scopes, redirectUri, prompt, responseType: ResponseType.IdToken, usePKCE: false };
  }
  // Google redirects a phone's client only to the app's own id, followed by a single slash.
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = platform === 'ios' ? ios?.bundleIdentifier : android?.package;
  return { scopes, redirectUri: `${appId}:/sso`, prompt };
}

async function fetchIdToken(
  { kind, issuer, clientId }: SsoProvider,
  extraParams: { login_hint: string; nonce: string },
): Promise<string> {
  const discovery = await discover(issuer);
  const request = new AuthRequest({ clientId, extraParams, ...requestSettings(kind) });
  const reply = await request
    .promptAsync(discovery)
    .catch(() => refuse('The sign-in page couldn’t open. Allow pop-ups and try again.'));
  if (reply.type !== 'success') refuse('Company sign-in was cancelled.');
  if (reply.params.id_token) return reply.params.id_token;

  const exchange = {
    clientId,
    redirectUri: request.redirectUri,
    code: reply.params.code ?? '',
    extraParams: { code_verifier: request.codeVerifier ?? '' },
  };
  const { idToken = '' } = await askProvider(exchangeCodeAsync(exchange, discovery));
  return idToken;
}

export async function signInThroughCompany(email: string): Promise<void> {
  const inTime = { timeout: SIGN_IN_DEADLINE_MS };
  const provider = await perform('findSsoProvider', { email, platform }, inTime);

  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const idToken = await fetchIdToken(provider, { login_hint: email, nonce });
  await perform('linkSsoAccount', { email, platform, idToken }, inTime);

  const credential = new OAuthProvider(provider.providerId).credential({ idToken, rawNonce });
  await authRequest(signInWithCredential(appServices().backend.auth, credential));
}

// ─── Single sign-on: verifying a provider's ID token ─────────────────────────

import type { JSONWebKeySet } from 'jose';

import type { SsoProvider } from '#domain/model/ssoConnection';
import { PROVIDER_IS_DOWN, Refusal } from '#domain/refusal';
import { ServiceFailure, statusError } from '../core/failures';
import { logFailure, serviceUnavailable } from '../core/log';
import { pathAt } from '../core/pathAt';
import type { Claims } from './claims';

const TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SEC = 60;

async function fetchJson<Reply>(url: string): Promise<Reply> {
  try {
    const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!reply.ok) throw statusError(reply.status);
    return (await reply.json()) as Reply;
  } catch (error) {
    throw serviceUnavailable('sso', error, PROVIDER_IS_DOWN);
  }
}

async function signingKeysOf(issuer: string): Promise<JSONWebKeySet> {
  const discovery = pathAt(issuer, '/.well-known/openid-configuration');
  const { jwks_uri } = await fetchJson<{ jwks_uri: string }>(discovery);
  return fetchJson(jwks_uri);
}

export async function verifyIdToken(idToken: string, provider: SsoProvider): Promise<Claims> {
  const { createLocalJWKSet, jwtVerify } = await import('jose');
  const { issuer, clientId, providerId } = provider;
  const keys = await signingKeysOf(issuer);
  try {
    const { payload } = await jwtVerify(idToken, createLocalJWKSet(keys), {
      issuer,
      audience: clientId,
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    });
    return payload;
  } catch (error) {
    logFailure('An ID token was refused', new ServiceFailure('sso', error), { providerId });
    const message =
      'Your company’s sign-in couldn’t be confirmed. Try again, or use your password.';
    throw new Refusal('unauthenticated', message);
  }
}

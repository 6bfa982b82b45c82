// ─── Test support: calling the server as the app does ────────────────────────

import { functionUrl, localUrl } from '#dev/addresses';
import { callableData, callableFor } from '#domain/api/callables';
import type { InputOf, OperationName, ResultOf } from '#domain/api/catalogue';
import { Refusal } from '#domain/refusal';

/** A user's, or a meeting guest's custom token. */
export type Login = { email: string; password: string } | { token: string };

const tokens = new WeakMap<Login, { idToken: string; refreshToken: string }>();

export async function idTokenOf(login: Login) {
  if (!tokens.has(login)) {
    const [method, body] =
      'token' in login
        ? ['CustomToken', { token: login.token }]
        : ['Password', { email: login.email, password: login.password }];
    const path = `identitytoolkit.googleapis.com/v1/accounts:signInWith${method}?key=test`;
    const reply = await post(`${localUrl('auth')}/${path}`, body);
    if (reply.error) throw new Error(reply.error.message);
    tokens.set(login, reply);
  }
  return tokens.get(login)!.idToken;
}

/** As the app does every hour. */
export async function refreshIdToken(login: Login) {
  const held = tokens.get(login)!;
  const reply = await post(`${localUrl('auth')}/securetoken.googleapis.com/v1/token?key=test`, {
    grant_type: 'refresh_token',
    refresh_token: held.refreshToken,
  });
  if (reply.error) throw new Error(reply.error.message);
  held.idToken = reply.id_token;
}

export async function signInIdOf(login: Login) {
  const [, claims] = (await idTokenOf(login)).split('.');
  return String(JSON.parse(Buffer.from(claims, 'base64url').toString()).signedInAt);
}

async function post(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Rejects with the server's Refusal. A null login is a signed-out client. */
export async function performAs<Name extends OperationName>(
  login: Login | null,
  name: Name,
  input: InputOf<Name>,
): Promise<ResultOf<Name>> {
  const { result, error } = await post(
    functionUrl(callableFor(name)),
    { data: callableData(name, input) },
    login ? { authorization: `Bearer ${await idTokenOf(login)}` } : {},
  );
  if (!error) return result;
  throw new Refusal(error.status.toLowerCase().replaceAll('_', '-'), error.message, error.details);
}

// ─── Test support: calling the server as the app does ────────────────────────

import { functionUrl, localUrl } from '#dev/addresses';
import { callableData, callableFor } from '#domain/api/callables';
import type { InputOf, OperationName, ResultOf } from '#domain/api/catalogue';
import { Refusal } from '#domain/refusal';

type Login = { email: string; password: string };

const tokens = new WeakMap<Login, string>();

export async function idTokenOf(login: Login) {
  if (!tokens.has(login)) {
    const path = 'identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test';
    const { email, password } = login;
    const reply = await post(`${localUrl('auth')}/${path}`, { email, password });
    if (reply.error) throw new Error(reply.error.message);
    tokens.set(login, reply.idToken);
  }
  return tokens.get(login)!;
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

// ─── Functions test: whom a company's provider may sign in ───────────────────

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SignJWT } from 'jose';

import { localUrl, LOOPBACK } from '#dev/addresses';
import { SSO_CONNECTIONS, type SsoKind, type SsoPlatform } from '#domain/model/ssoConnection';
import { ADDRESS_NOT_VERIFIED, NOT_INVITED } from '#domain/refusal';
import { runOperator } from '../support/admin';
import { performAs } from '../support/api';
import { addCompany, addPerson } from '../support/company';
import { auth, refTo } from '../support/server';

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const keys = newKeys();

/** Publishes only keys, so that a test can sign any claims that a real provider might. */
const publisher = createServer((_request, response) =>
  response.end(
    JSON.stringify({ jwks_uri: issuer, keys: [keys.publicKey.export({ format: 'jwk' })] }),
  ),
);
let issuer: string;

beforeAll(async () => {
  await once(publisher.listen(0, LOOPBACK), 'listening');
  issuer = `http://${LOOPBACK}:${(publisher.address() as AddressInfo).port}`;
});
afterAll(() => void publisher.close().closeAllConnections());

const tokenOf = (claims: object, key = keys.privateKey) =>
  new SignJWT({ iss: issuer, aud: 'web', sub: randomUUID(), ...claims })
    .setProtectedHeader({ alg: 'ES256' })
    .setExpirationTime('5m')
    .sign(key);

/** Gives the id of the account that Firebase signs in. */
async function presentToFirebase(providerId: string, idToken: string) {
  const path = 'identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=test';
  const postBody = `providerId=${providerId}&id_token=${idToken}`;
  const response = await fetch(`${localUrl('auth')}/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'close' },
    body: JSON.stringify({ requestUri: localUrl('app'), postBody, returnSecureToken: true }),
  });
  const reply = await response.json();
  if (!reply.idToken) throw new Error(reply.error?.message ?? 'Not signed in');
  return reply.localId;
}

async function addCompanyOn(kind: SsoKind) {
  const company = await addCompany();
  const id = `${company.id}.example`;
  const phoneClients = kind === 'google' && { iosClientId: 'ios', androidClientId: 'android' };
  const connection = { id, companyId: company.id, kind, issuer, clientId: 'web', ...phoneClients };
  await refTo(SSO_CONNECTIONS, id).set(connection);
  const { id: userId, email } = await addPerson(company, { email: `robin@${id}` });

  async function signIn(token: Promise<string>, platform: SsoPlatform = 'web') {
    const idToken = await token;
    const { providerId } = await performAs(null, 'findSsoProvider', { email, platform });
    await performAs(null, 'linkSsoAccount', { email, platform, idToken });
    return presentToFirebase(providerId, idToken);
  }
  return { company, userId, email, signIn };
}

test('Entra signs a member in with no email_verified, again, and on a remade account', async () => {
  const { userId, email, signIn } = await addCompanyOn('entra');
  const token = tokenOf({ email, preferred_username: email.toUpperCase() });
  expect(await signIn(token)).toBe(userId);
  expect(await signIn(token, 'ios')).toBe(userId);

  const remade = tokenOf({ email, xms_edov: true, preferred_username: 'rh@tenant.example' });
  expect(await signIn(remade)).toBe(userId);
});

test('Entra’s free-text address, and a guest’s name, open nobody’s account', async () => {
  const { email, signIn } = await addCompanyOn('entra');
  for (const claims of [
    { email, email_verified: false },
    { email, xms_edov: true, preferred_username: email, idp: 'https://other-tenant.example' },
  ]) {
    await expect(signIn(tokenOf(claims))).rejects.toThrow(ADDRESS_NOT_VERIFIED);
  }
  const colleague = tokenOf({ email, preferred_username: 'mallory@tenant.example' });
  await expect(signIn(colleague)).rejects.toThrow(NOT_INVITED);
});

test('Google signs one person in on each platform, by that platform’s client', async () => {
  const { userId, email, signIn } = await addCompanyOn('google');
  const claims = { sub: randomUUID(), email, email_verified: true, hd: email.split('@')[1] };
  for (const platform of ['web', 'ios', 'android'] as const) {
    expect(await signIn(tokenOf({ ...claims, aud: platform }), platform)).toBe(userId);
  }
});

test('a personal Google account on a work address is refused, even if it skips the app', async () => {
  const { email, signIn } = await addCompanyOn('google');
  const token = tokenOf({ email, email_verified: true });
  await expect(signIn(token)).rejects.toThrow(ADDRESS_NOT_VERIFIED);

  const { providerId } = await performAs(null, 'findSsoProvider', { email });
  await expect(presentToFirebase(providerId, await token)).rejects.toThrow(NOT_INVITED);
});

test.each(['openid', 'entra', 'google'] as const)(
  'one company’s %s provider cannot take another’s account',
  async (kind) => {
    const [own, other] = await Promise.all([addCompanyOn(kind), addCompanyOn(kind)]);
    const { email } = other;
    const token = tokenOf({
      email,
      preferred_username: email,
      email_verified: true,
      hd: 'a.example',
    });
    await expect(own.signIn(token)).rejects.toThrow(NOT_INVITED);

    const onIos = { email: own.email, platform: 'ios' } as const;
    const { providerId } = await performAs(null, 'findSsoProvider', onIos);
    await expect(presentToFirebase(providerId, await token)).rejects.toThrow(NOT_INVITED);
    const { providerData } = await auth.getUser(other.userId);
    expect(providerData.map((linked) => linked.providerId)).toEqual(['password']);
  },
);

test('a token with another signature, issuer or client links nothing', async () => {
  const { email, signIn } = await addCompanyOn('entra');
  const claims = { preferred_username: email };
  for (const token of [
    tokenOf(claims, newKeys().privateKey),
    tokenOf({ ...claims, iss: `${issuer}/other-tenant` }),
    tokenOf({ ...claims, aud: 'another-app' }),
  ]) {
    await expect(signIn(token)).rejects.toThrow('couldn’t be confirmed');
  }
});

test('the operator is asked for Google’s three clients, and told their providers', async () => {
  const { id } = await addCompany();
  const words = ['sso', id, `--domain=${id}.example`, `--issuer=${issuer}`, '--kind=google'];
  expect((await runOperator(...words, '--client-id=w')).output).toContain('--ios-client-id');

  const clients = ['--client-id=w', '--ios-client-id=i', '--android-client-id=a'];
  const { output } = await runOperator(...words, ...clients);
  expect(output.match(/^oidc\.\w+/gm)).toEqual(['oidc.company', 'oidc.ios', 'oidc.android']);
});

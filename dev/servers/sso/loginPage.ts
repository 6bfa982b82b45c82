// ─── Stand-in: the provider's login form ─────────────────────────────────────

import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type Provider from 'oidc-provider';

import { fromRoot } from '#scripts/paths';
import { CAST, emailOf, TEST_PASSWORD } from '../../seed/cast';

/** The visitor works at the company, but was never invited to Dialfinch. */
const KNOWN_ADDRESSES = [...Object.keys(CAST), 'noor', 'visitor'].map(emailOf);

export async function answerLoginPage(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('email')?.trim().toLowerCase() ?? '';

  if (form.has('cancel')) {
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  }
  if (KNOWN_ADDRESSES.includes(accountId) && form.get('password') === TEST_PASSWORD) {
    const { params } = await provider.interactionDetails(request, response);
    const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
    grant.addOIDCScope(String(params.scope));
    const consent = { grantId: await grant.save() };
    const result = { select_account: {}, login: { accountId }, consent };
    return provider.interactionFinished(request, response, result);
  }

  const page = await readFile(fromRoot('dev/servers/sso/login.html'), 'utf8');
  const problem = request.method === 'POST' ? 'That isn’t one of the test logins.' : '';
  response
    .writeHead(200, { 'content-type': 'text/html' })
    .end(page.replace('{{problem}}', problem));
}

// ─── Texts: the function that takes incoming texts and delivery reports ──────

import { onRequest } from 'firebase-functions/https';

import { logFailure } from '../core/log';
import { answerGateway } from './gatewayRequests';

export const smsEvents = onRequest(async (request, response) => {
  const status = await answerGateway(request).catch((error: unknown) => {
    logFailure('An SMS event failed', error);
    return 500;
  });
  // Kannel can be set to text a reply's body to the sender, so there is none.
  response.status(status).type('text').end();
});

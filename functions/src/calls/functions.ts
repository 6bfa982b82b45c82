// ─── Functions: the switch's events, and the reconciler ──────────────────────

import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { sendEmergencyPlan } from './emergencyPlan';
import { reconcile } from './reconcile';
import { restoreAccounts } from './restoreAccounts';
import { answerSwitch } from './switchRequests';

export const switchEvents = onRequest({ minInstances: 1 }, async (request, response) => {
  const { status, body } = await answerSwitch(request);
  response
    .status(status)
    .type(typeof body === 'string' ? 'text' : 'json')
    .send(body);
});

export const reconcileCalls = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300, maxInstances: 1 },
  reconcile,
);

export const restoreSipAccounts = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 120, maxInstances: 1 },
  restoreAccounts,
);

export const updateEmergencyPlan = onDocumentUpdated(
  { document: 'companies/{companyId}', retry: true },
  async ({ data, params }) => {
    const isChanged = data?.before.get('emergency.e164') !== data?.after.get('emergency.e164');
    if (isChanged) await sendEmergencyPlan(params.companyId);
  },
);

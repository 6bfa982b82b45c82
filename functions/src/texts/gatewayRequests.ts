// ─── Texts: the HTTP requests that Kannel makes ──────────────────────────────

import { millisecondsInSecond } from 'date-fns/constants';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';

import { asParagraphs } from '#domain/pasted';
import { idField } from '#domain/schemas/fields';
import { isSameSecret } from '../core/secretCodes';
import { settings } from '../core/settings';
import { receiveText } from './receiving';
import { gatewayAuthorization, REPORTED_OUTCOMES } from './reports';
import { noteOutcome } from './textWrites';

const UCS2_CODING = '2';

const wholeNumber = z.coerce.number().int();
const reportQuery = z.object({
  companyId: idField,
  textId: idField,
  attempt: wholeNumber,
  report: wholeNumber,
});
/** The numbers and the words come in headers and the body, since addresses are logged. */
const arrivalQuery = z.object({ id: idField, time: wholeNumber, coding: z.string() });

function isFromGateway(request: Request): boolean {
  const secret = settings().SMS_EVENTS_SECRET;
  const offered = request.get('authorization') ?? '';
  return secret !== undefined && isSameSecret(gatewayAuthorization(secret), offered);
}

/** Gives the HTTP status. */
export async function answerGateway(request: Request): Promise<number> {
  if (!isFromGateway(request)) return 403;

  const reported = reportQuery.safeParse(request.query).data;
  if (reported) {
    const outcome = REPORTED_OUTCOMES.get(reported.report);
    if (outcome) await noteOutcome(reported, outcome);
    return 200;
  }

  const arrival = arrivalQuery.safeParse(request.query).data;
  const to = request.get('x-kannel-to');
  if (!arrival || !to) return 400;

  const decoder = new TextDecoder(arrival.coding === UCS2_CODING ? 'utf-16be' : 'utf-8');
  await receiveText({
    id: arrival.id,
    from: request.get('x-kannel-from') ?? '',
    to,
    body: asParagraphs(decoder.decode(request.rawBody)),
    sentAt: arrival.time * millisecondsInSecond,
  });
  return 200;
}

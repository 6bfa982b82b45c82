// ─── API: checks a request and hands it to its handler ───────────────────────

import { HttpsError, type CallableRequest } from 'firebase-functions/https';

import { operations } from '#domain/api/catalogue';
import type { Operations } from '#domain/api/operation';
import type { Guest } from '#domain/model/guest';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { identifyCaller } from '../core/caller';
import { identifyGuest } from '../core/guestCaller';
import { logFailure } from '../core/log';
import { reviewQueuesOf, STAFFING_OPERATIONS } from '../queues/review';
import { handlers } from './handlers';
import { metered } from './metering';

type AnyHandler = (input: unknown, caller: User | Guest | undefined) => Promise<unknown>;

const declared = new Map(Object.entries(operations as Operations));
const handlerOf = new Map(Object.entries(handlers) as [string, AnyHandler][]);

export function unknownOperation(): Refusal {
  return new Refusal('not-found', 'Update Dialfinch to do that.');
}

/** The client SDK appends a status to `message`, so the exact words travel in the details. */
export function toHttpsError({ code, message, details }: Refusal): HttpsError {
  return new HttpsError(code, message, { ...details, message });
}

async function run(name: string, input: unknown, request: CallableRequest): Promise<unknown> {
  const operation = declared.get(name);
  const handler = handlerOf.get(name);
  if (!operation || !handler) throw unknownOperation();

  const { access } = operation;
  const guest = access === 'memberOrGuest' ? await identifyGuest(request.auth) : undefined;
  const caller =
    access === 'public' || guest ? undefined : await identifyCaller(request.auth, access);

  const parsed = operation.input.safeParse(input);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new Refusal('invalid-argument', issue?.message ?? 'Check what you entered.', {
      field: issue?.path.join('.'),
    });
  }
  const result = await metered(name, parsed.data, caller, () =>
    handler(parsed.data, guest ?? caller),
  );
  if (caller && STAFFING_OPERATIONS.has(name)) await reviewQueuesOf(caller.companyId);
  return result;
}

export async function dispatch(
  name: string,
  input: unknown,
  request: CallableRequest,
): Promise<unknown> {
  try {
    return await run(name, input, request);
  } catch (error) {
    if (error instanceof Refusal) throw toHttpsError(error);
    // Left to Firebase, the error would be logged with its message, which can quote a user.
    logFailure('An operation failed', error, { operation: name });
    throw new HttpsError('internal', 'INTERNAL');
  }
}

// ─── Service: asking the server to perform an operation ──────────────────────

import { httpsCallable, type FunctionsError, type HttpsCallableOptions } from 'firebase/functions';

import { callableData, callableFor } from '#domain/api/callables';
import type { InputOf, OperationName, ResultOf } from '#domain/api/catalogue';
import { Refusal, type RefusalCode, type RefusalDetails } from '#domain/refusal';
import { appServices } from '../config/appServices';
import { unreachable } from '../utils/failure';

function toRefusal({ code, details }: FunctionsError): Refusal {
  const { message, ...rest } = (details ?? {}) as RefusalDetails;
  if (typeof message !== 'string') return unreachable();
  return new Refusal(code.replace('functions/', '') as RefusalCode, message, rest);
}

/** Rejects only with a Refusal, whose message is fit to show. */
export async function perform<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  options?: HttpsCallableOptions,
): Promise<ResultOf<Name>> {
  const call = httpsCallable(appServices().backend.functions, callableFor(name), options);
  try {
    const { data } = await call(callableData(name, input));
    return data as ResultOf<Name>;
  } catch (error) {
    throw toRefusal(error as FunctionsError);
  }
}

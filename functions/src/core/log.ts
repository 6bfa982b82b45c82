// ─── Core: logging a failure without its content ─────────────────────────────

import * as logger from 'firebase-functions/logger';

import { Refusal } from '#domain/refusal';
import { describeFailure, ServiceFailure, type Service } from './failures';

/** Logs at error severity, with the `service` that failed and the `code` that says why. */
export function logFailure(what: string, error: unknown, ids: Record<string, string> = {}): void {
  logger.write({ severity: 'ERROR', message: what, ...ids, ...describeFailure(error) });
}

/** Logs an outside service's failure, and returns the refusal to throw, worded as `message`. */
export function serviceUnavailable(
  service: Service,
  error: unknown,
  message: string,
  ids: Record<string, string> = {},
): Refusal {
  const cause = new ServiceFailure(service, error);
  logFailure(cause.message, cause, ids);
  return Object.assign(new Refusal('unavailable', message), { cause });
}

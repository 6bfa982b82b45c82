// ─── Core: logging a failure without its content ─────────────────────────────

import * as logger from 'firebase-functions/logger';

/** An error's message can quote an address or a user's text, so only its kind and place go in. */
export function logFailure(what: string, error: unknown, ids: Record<string, string> = {}): void {
  const { name, code, stack = '' } = Object(error) as Partial<Error> & { code?: unknown };
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  logger.warn(what, { ...ids, name, code, frames });
}

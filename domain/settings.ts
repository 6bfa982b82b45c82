// ─── Domain: checking the settings that a deployment is given ────────────────

import { z } from 'zod';

import { isSecure, type Scheme } from './encryption';

export function secureAddress(scheme: Scheme): z.ZodType<string, string> {
  return z
    .url({ abort: true })
    .refine((address) => isSecure(address, scheme), `must start with ${scheme}s://`);
}

/** Throws one error that names every missing or wrong setting, and none of their values. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  values: Record<string, string | undefined>,
): Settings {
  const filledIn = Object.entries(values).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return values[name] ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(`Check these settings: ${problems.join('; ')}.`);
}

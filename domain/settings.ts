// ─── Domain: checking the settings that a deployment is given ────────────────

import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

type Scheme = 'http' | 'ws' | 'smtp';

function isSecure(address: string, scheme: Scheme): boolean {
  const { protocol, hostname } = new URL(address);
  return (
    protocol === `${scheme}s:` || (protocol === `${scheme}:` && LOOPBACK_HOSTS.includes(hostname))
  );
}

/** An address in the scheme's encrypted form. Only loopback may go without. */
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
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return values[name] ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(`Check these settings: ${problems.join('; ')}.`);
}

// ─── Domain: checking the settings that a deployment is given ────────────────

import { z } from 'zod';

import { isSecure, type Scheme } from './secureAddresses';

const NO_ADDRESS = { abort: true, error: 'must be a full address' };

export function secureAddress(scheme: Scheme): z.ZodType<string, string> {
  return z
    .url(NO_ADDRESS)
    .refine((address) => isSecure(address, scheme), `must start with ${scheme}s://`);
}

function withStartTlsRequired(address: string): string {
  if (isSecure(address, 'smtp')) return address;
  const url = new URL(address);
  url.searchParams.delete('ignoreTLS');
  url.searchParams.delete('opportunisticTLS');
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}

/** Over smtp://, neither the login nor a mail is sent until STARTTLS has succeeded. */
export const mailServerAddress: z.ZodType<string, string> = z
  .url({ protocol: /^smtps?$/, error: 'must start with smtps://, or smtp:// for STARTTLS' })
  .transform(withStartTlsRequired);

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

// ─── Model: the OpenID provider behind an e-mail domain ──────────────────────

import { z } from 'zod';

import type { Collection } from '../collection';
import { secureAddress } from '../settings';
import { idField } from './fields';

export const ssoConnectionSchema = z.object({
  /** The e-mail domain. */
  id: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((domain) => domain.replace(/^@/, ''))
    .regex(z.regexes.domain, 'Give a domain, like company.com.'),
  companyId: idField,
  issuer: secureAddress('http'),
  clientId: z.string().trim().min(1, 'Give the client id.'),
});
export type SsoConnection = z.infer<typeof ssoConnectionSchema>;

/** Server only; the operator's command writes it. */
export const SSO_CONNECTIONS: Collection<SsoConnection> = { path: 'ssoConnections' };

// ─── Schemas: a company's OpenID provider ────────────────────────────────────

import { z } from 'zod';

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

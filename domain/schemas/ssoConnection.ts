// ─── Schemas: a company's OpenID provider ────────────────────────────────────

import { z } from 'zod';

import { SSO_KINDS } from '../model/ssoConnection';
import { secureAddress } from '../settings';
import { idField } from './fields';

const clientIdField = z.string().trim().min(1, 'Give the client id.');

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
  /** Left out, it is told from the issuer. */
  kind: z.enum(SSO_KINDS).optional(),
  /** For the web, and for any platform that has no client of its own. */
  clientId: clientIdField,
  iosClientId: clientIdField.optional(),
  androidClientId: clientIdField.optional(),
});

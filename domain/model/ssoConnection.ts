// ─── Model: the OpenID provider behind an e-mail domain ──────────────────────

import type { z } from 'zod';

import type { Collection } from '../collection';
import type { ssoConnectionSchema } from '../schemas/ssoConnection';

export type SsoConnection = z.infer<typeof ssoConnectionSchema>;

/** Server only; the operator's command writes it. */
export const SSO_CONNECTIONS: Collection<SsoConnection> = { path: 'ssoConnections' };

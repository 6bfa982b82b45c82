// ─── Handlers: company single sign-on ────────────────────────────────────────

import type { ssoOperations } from '../../../domain/api/sso';
import type { Handlers } from '../core/handlers';

export const ssoHandlers: Handlers<typeof ssoOperations> = {};

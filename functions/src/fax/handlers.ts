// ─── Handlers: faxes ─────────────────────────────────────────────────────────

import type { faxOperations } from '#domain/api/fax';
import type { Handlers } from '../core/handlers';
import { acceptFax, previewFax } from './acceptFax';
import { cancelFax } from './cancelFax';
import { forwardFax, markFax, retryFax } from './ownFaxes';

export const faxHandlers: Handlers<typeof faxOperations> = {
  sendFax: acceptFax,
  previewFax,
  retryFax,
  cancelFax,
  markFax,
  forwardFax,
};

// ─── Service: a fax with what only this device knows of it ───────────────────

import type { Fax } from '#domain/model/fax';
import type { UnsentFax } from './uploadFax';

export interface ShownFax extends Fax {
  /** Set until the server's own row arrives. */
  draft?: UnsentFax;
  /** The user has cancelled it, and the server has yet to say that it stopped. */
  cancelling?: boolean;
}

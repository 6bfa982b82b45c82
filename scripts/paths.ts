// ─── Scripts: paths inside the repository ────────────────────────────────────

import { join } from 'node:path';

export function fromRoot(...segments: string[]): string {
  return join(__dirname, '..', ...segments);
}

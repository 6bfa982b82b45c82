// ─── Fax conversion: programs that are bundled beside the functions ──────────

import { join } from 'node:path';

export const FAX_PROGRAMS = {
  faxConverter: { source: 'converterProcess.ts', platform: 'node' },
  faxWordLayout: { source: 'wordLayout/main.ts', platform: 'browser' },
} as const;

export function programPath(name: keyof typeof FAX_PROGRAMS): string {
  return join(__dirname, `${name}.js`);
}

// ─── Test support: each route's path, by name ────────────────────────────────

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fromRoot } from '#scripts/paths';

const FOLDER = fromRoot('src/navigation/routes');
const ENTRY = /(\w+): route\b[^(]*\(\s*'([^']*)'/g;

// Read as text, since the table imports the screens, which Node cannot load.
export const ROUTE_PATHS: Record<string, string> = Object.fromEntries(
  readdirSync(FOLDER)
    .flatMap((file) => [...readFileSync(join(FOLDER, file), 'utf8').matchAll(ENTRY)])
    .map(([, name, path]) => [name, path]),
);

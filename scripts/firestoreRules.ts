// ─── Scripts: joins rules/ into firestore.rules ──────────────────────────────

import { readdirSync, readFileSync } from 'node:fs';

import { fromRoot } from './paths';

export function assembleRules(): string {
  const sections = readdirSync(fromRoot('rules'))
    .sort()
    .map((name) => readFileSync(fromRoot('rules', name), 'utf8').replace(/^(?=.)/gm, '    '));

  return `// Made from rules/ by \`npm run build:server\`. Whatever no rule allows is denied.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
${sections.join('\n')}  }
}
`;
}

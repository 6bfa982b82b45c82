// ─── Command: npm run build:app ──────────────────────────────────────────────

import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';

import { expo } from '../app.json';
import { wellKnownFiles } from '../plugins/withAppLinks';
import { exportApp } from './expoCli';
import { fromRoot } from './paths';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

async function buildApp(): Promise<void> {
  await exportApp(fromRoot(), ['--platform', 'all', '--source-maps', 'true', ...bytecode]);

  // Expo has read the file for itself.
  if (existsSync(fromRoot('.env'))) process.loadEnvFile(fromRoot('.env'));
  for (const [name, content] of Object.entries(wellKnownFiles(expo, process.env))) {
    await mkdir(fromRoot('dist/.well-known'), { recursive: true });
    await writeFile(fromRoot('dist/.well-known', name), JSON.stringify(content, null, 2));
  }
  console.log('Built the web, iOS and Android bundles in dist/.');
}

void buildApp();

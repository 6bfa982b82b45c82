// ─── Command: npm run build:app ──────────────────────────────────────────────

import { exportApp } from './expoCli';
import { fromRoot } from './paths';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

void exportApp(fromRoot(), ['--platform', 'all', '--source-maps', 'true', ...bytecode]).then(() =>
  console.log('Built the web, iOS and Android bundles in dist/.'),
);

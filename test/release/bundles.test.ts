// ─── Release test: what ships holds nothing from dev/ ────────────────────────

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { PROJECT_ID } from '#dev/addresses';
import { SAMPLE_DOMAIN, TEST_PASSWORD } from '#dev/seed/cast';
import { fromRoot } from '#scripts/paths';

const BUILD_TIMEOUT_MS = 20 * 60_000;
const DEV_SOURCE = /^[./]*(dev|test|bench)\//;

function filesIn(folder: string, ending: RegExp) {
  const names = readdirSync(fromRoot(folder)).filter((name) => ending.test(name));
  return names.map((name) => readFileSync(fromRoot(folder, name), 'utf8'));
}

beforeAll(() => {
  if (!existsSync(fromRoot('dist/_expo/static/js/ios'))) execFileSync('npm', ['run', 'build:app']);
}, BUILD_TIMEOUT_MS);

test.each([
  'dist/_expo/static/js/web',
  'dist/_expo/static/js/ios',
  'dist/_expo/static/js/android',
  'functions/dist',
])('%s', (folder) => {
  const sources: string[] = filesIn(folder, /\.map$/).flatMap((map) => JSON.parse(map).sources);
  expect(sources).toContainEqual(expect.stringMatching(/^[./]*domain\/dialling\.ts$/));
  expect(sources.filter((source) => DEV_SOURCE.test(source))).toEqual([]);

  const code = filesIn(folder, /\.(js|hbc)$/).join();
  const devStrings = [PROJECT_ID, SAMPLE_DOMAIN, TEST_PASSWORD];
  expect(devStrings.filter((text) => code.includes(text))).toEqual([]);
});

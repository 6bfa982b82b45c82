// ─── Release test: a deployment installs the versions that were tested ───────

import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fromRoot } from '#scripts/paths';
import { writeServerLockfile } from '#scripts/serverLockfile';

const server = mkdtempSync(join(tmpdir(), 'dialfinch-lockfile-'));
afterAll(() => rmSync(server, { recursive: true }));

function versionsIn(folder: string) {
  const { packages } = JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8'));
  const paths = Object.keys(packages).filter(Boolean);
  return Object.fromEntries(paths.map((path) => [path, packages[path].version]));
}

test('the server’s lockfile is its own part of the checkout’s', () => {
  copyFileSync(fromRoot('functions/dist/package.json'), join(server, 'package.json'));
  writeServerLockfile(server);
  const deployed = versionsIn(server);

  expect(versionsIn(fromRoot())).toMatchObject(deployed);
  expect(deployed).toHaveProperty(['node_modules/@img/sharp-linux-x64']);
  expect(deployed).not.toHaveProperty(['node_modules/expo']);
});

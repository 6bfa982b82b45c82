// ─── Asterisk test: the script that keeps the switch's sound cache ───────────

import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { fromRoot } from '#scripts/paths';

test('a download removes sounds that are no longer played, and their music classes', () => {
  const cache = test.info().outputPath('sounds');
  const urlFile = test.info().outputPath('sound.url');
  mkdirSync(cache);
  writeFileSync(urlFile, `url="${pathToFileURL(fromRoot('switch/sounds/closed.wav'))}"`);

  const daysUnplayed = { 'music-stale.wav': 30, 'clip-stale.wav': 30, 'music-played.wav': 1 };
  for (const [name, days] of Object.entries(daysUnplayed)) {
    writeFileSync(join(cache, name), '');
    utimesSync(join(cache, name), subDays(Date.now(), days), subDays(Date.now(), 30));
  }
  execFileSync('sh', [fromRoot('switch/cache-sound.sh'), cache, urlFile, 'music-fresh']);

  const sounds = readdirSync(cache).filter((name) => name.endsWith('.wav'));
  expect(sounds).toEqual(['music-fresh.wav', 'music-played.wav']);
  const classes = readFileSync(join(cache, 'music.conf'), 'utf8').match(/^\[.+\]$/gm);
  expect(classes).toEqual(['[music-fresh]', '[music-played]']);
});

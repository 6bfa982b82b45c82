// ─── Tests: the stand-in's files ─────────────────────────────────────────────

import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Shelf } from '../shelf';

let dataFolder: string;
beforeEach(() => (dataFolder = mkdtempSync(join(tmpdir(), 'shelf-'))));
afterEach(() => rmSync(dataFolder, { recursive: true }));

test.each(['1799362175.4-2', '../outside', '..'])(
  '%s stays on its shelf over a restart',
  (name) => {
    new Shelf(dataFolder, 'recordings').put(name, 'a message');

    const reopened = new Shelf(dataFolder, 'recordings');
    expect(reopened.names()).toEqual([name]);
    expect(reopened.read(name)?.toString()).toBe('a message');
    expect(readdirSync(join(dataFolder, 'switch'))).toEqual(['recordings']);

    reopened.remove(name);
    expect(reopened.read(name)).toBeUndefined();
  },
);

// ─── Dev stack: a file of what a stand-in was handed, one JSON object a line ───

import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Journal<Entry> {
  add(entry: Entry): void;
  read(): Entry[];
}

export function openJournal<Entry>(dataFolder: string, name: string): Journal<Entry> {
  const file = join(dataFolder, `${name}.jsonl`);
  return {
    add: (entry) => appendFileSync(file, `${JSON.stringify(entry)}\n`),
    read() {
      const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n').slice(0, -1) : [];
      return lines.map((line) => JSON.parse(line) as Entry);
    },
  };
}

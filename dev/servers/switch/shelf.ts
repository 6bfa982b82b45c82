// ─── Stand-in switch: a folder of named files that outlive a restart ─────────

import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

export class Shelf {
  private readonly folder: string;

  constructor(dataFolder: string, name: string) {
    this.folder = join(dataFolder, 'switch', name);
    mkdirSync(this.folder, { recursive: true });
  }

  /** Names come from requests, so none may lead out of the folder. */
  pathOf(name: string): string {
    return join(this.folder, encodeURIComponent(name).replace(/^\./, '%2E') || '%00');
  }

  names(): string[] {
    return readdirSync(this.folder).map(decodeURIComponent);
  }

  has(name: string): boolean {
    return existsSync(this.pathOf(name));
  }

  read(name: string): Buffer | undefined {
    return this.has(name) ? readFileSync(this.pathOf(name)) : undefined;
  }

  put(name: string, content: string | Uint8Array): void {
    writeFileSync(this.pathOf(name), content);
  }

  append(name: string, content: Int16Array): void {
    appendFileSync(this.pathOf(name), new Uint8Array(content.buffer));
  }

  remove(name: string): void {
    rmSync(this.pathOf(name), { force: true });
  }
}

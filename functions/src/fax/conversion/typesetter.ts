// ─── Fax conversion: Chromium as a typesetter with no network ────────────────

import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { launch, type Browser, type HTTPRequest, type Page } from 'puppeteer-core';

import { findChromium } from './chromium';
import { FONT_STYLESHEETS } from './fonts';

/** Never contacted: its requests are answered from disk. */
const FONT_ORIGIN = 'https://fonts.invalid';

const CONTENT_POLICY = `default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data: ${FONT_ORIGIN}`;

const CHROMIUM_FLAGS = [
  // Cloud Functions offers no user namespaces. Only our own script runs, and without any secret.
  '--no-sandbox',
  '--no-zygote',
  '--disable-gpu',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND',
];

export class TypesetterMissing extends Error {
  override name = 'TypesetterMissing';
}

async function startChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || (await findChromium());
  return launch({ executablePath, headless: 'shell', pipe: true, args: CHROMIUM_FLAGS }).catch(
    (cause: unknown) => {
      throw new TypesetterMissing('Chromium did not start', { cause });
    },
  );
}

/** Our fonts' CSS, and the file behind each address in it. */
async function loadFonts(): Promise<{ css: string; files: Map<string, string> }> {
  const files = new Map<string, string>();
  const sheets = FONT_STYLESHEETS.map(async (name) => {
    const path = require.resolve(name);
    return (await readFile(path, 'utf8')).replace(/\.\/(files\/[\w.-]+)/g, (_, file: string) => {
      files.set(`${FONT_ORIGIN}/${file}`, join(dirname(path), file));
      return `${FONT_ORIGIN}/${file}`;
    });
  });
  return { css: (await Promise.all(sheets)).join('\n'), files };
}

async function answer(request: HTTPRequest, fontFile: string | undefined): Promise<void> {
  if (!fontFile) return request.abort();
  const headers = { 'access-control-allow-origin': '*' };
  return request.respond({ headers, body: await readFile(fontFile) });
}

/** Hands `compose` an empty page that has our fonts, and prints what it leaves there. */
export async function typeset(compose: (page: Page) => Promise<unknown>): Promise<Uint8Array> {
  const fonts = await loadFonts();
  const browser = await startChromium();
  try {
    const page = await browser.newPage();
    await page.setRequestInterception(true);
    page.on('request', (request) => void answer(request, fonts.files.get(request.url())));
    await page.setContent(`<!doctype html>
      <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
      <style>${fonts.css} body { margin: 0 }</style>`);

    await compose(page);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true, timeout: 0 });
  } finally {
    await browser.close();
  }
}

// ─── Command: builds the app's PDF viewer page, after npm install ────────────

import { mkdirSync, writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { fromRoot } from './paths';

const { outputFiles } = buildSync({
  entryPoints: ['main.ts', 'viewer.css'].map((name) => fromRoot('pdfViewer', name)),
  outdir: fromRoot('assets/dist'),
  write: false,
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['chrome103', 'safari16.4'],
});

function outputEnding(ending: string): string | undefined {
  return outputFiles.find(({ path }) => path.endsWith(ending))?.text;
}

// One file that can fetch nothing: the app hands it the PDF.
const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<title>Fax pages</title>
<style>${outputEnding('.css')}</style>
<main tabindex="0" aria-label="Fax pages"></main>
<script type="module">${outputEnding('.js')}</script>
</html>
`;

mkdirSync(fromRoot('assets/dist'), { recursive: true });
writeFileSync(fromRoot('assets/dist/pdfViewer.html'), page);

// ─── Stand-in: a page that plays an outside caller, a mobile or a desk phone ───

import { cp, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { build } from 'esbuild';
import sirv from 'sirv';

import { fromRoot } from '#scripts/paths';
import { PORTS } from '../../addresses';
import type { StartPart } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { drawSampleFax } from './sampleFax';

const PAGE_FOLDER = fromRoot('dev/servers/outsidePhone/page');

export const start: StartPart = async ({ dataFolder }) => {
  const site = join(dataFolder, 'outsidePhone');
  await build({
    entryPoints: [join(PAGE_FOLDER, 'main.ts'), join(PAGE_FOLDER, 'styles.css')],
    outdir: site,
    bundle: true,
    loader: { '.ttf': 'file' },
  });
  await Promise.all([
    cp(join(PAGE_FOLDER, 'index.html'), join(site, 'index.html')),
    cp(fromRoot('assets/logo.png'), join(site, 'logo.png')),
    writeFile(join(site, 'sample.tiff'), await drawSampleFax()),
  ]);
  return serve(createServer(sirv(site, { dev: true })), PORTS.outsidePhone);
};

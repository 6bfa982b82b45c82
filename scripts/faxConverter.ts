// ─── Scripts: the fax converter and its fonts, beside the Functions bundle ───

import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '#functions/package.json';
import { fromRoot } from './paths';
import { INSTALLED_PACKAGES } from './serverPackages';

const FONT_PACKAGES = Object.keys(dependencies).filter((name) =>
  name.startsWith('@expo-google-fonts/'),
);
/** The stand-ins for Arial, Times and Courier. Other fonts are thickened as they are drawn. */
const WITH_BOLD = /arimo|tinos|cousine/;

const FONTCONFIG = `<fontconfig>
  <dir prefix="relative">fonts</dir>
  <cachedir prefix="xdg">dialfinch-fonts</cachedir>
</fontconfig>`;

/** A package holds every weight, ten times what a fax needs, so a deployment installs none. */
async function copyFonts(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const name of FONT_PACKAGES) {
    for (const weight of WITH_BOLD.test(name) ? ['400Regular', '700Bold'] : ['400Regular']) {
      const source = fromRoot('node_modules', name, weight);
      const files = (await readdir(source)).filter((file) => file.endsWith('.ttf'));
      for (const file of files) await copyFile(join(source, file), join(folder, file));
    }
  }
}

export async function bundleFaxConverter(folder: string): Promise<void> {
  await build({
    entryPoints: [fromRoot('functions/src/fax/conversion/converterProcess.ts')],
    outfile: join(folder, 'faxConverter.js'),
    bundle: true,
    platform: 'node',
    external: INSTALLED_PACKAGES,
  });
  await copyFonts(join(folder, 'fonts'));
  await writeFile(join(folder, 'fonts.conf'), FONTCONFIG);
}

// ─── Scripts: packages that the Functions bundle leaves out ──────────────────

import { OFFICE_FONTS, SCRIPT_FONTS } from '#functions/src/fax/conversion/fonts';
import type { dependencies } from '#functions/package.json';

/** Large, native or WebAssembly packages. A deployment installs them, and code loads them late. */
export const INSTALLED_PACKAGES: (keyof typeof dependencies)[] = [
  '@hyzyla/pdfium',
  '@puppeteer/browsers',
  'audio-decode',
  'file-type',
  'firebase-admin',
  'firebase-functions',
  'heic-decode',
  'ical-generator',
  'jszip',
  'nodemailer',
  'pdf-lib',
  'puppeteer-core',
  'sharp',
  'utif2',
  ...[...OFFICE_FONTS, ...SCRIPT_FONTS].map(({ npm }) => npm),
];

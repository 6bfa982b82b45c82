// ─── Scripts: packages that the Functions bundle leaves out ──────────────────

import type { dependencies } from '../package.json';

/** Large, native or WebAssembly packages. A deployment installs them, and code loads them late. */
export const INSTALLED_PACKAGES: (keyof typeof dependencies)[] = [
  '@hyzyla/pdfium',
  'audio-decode',
  'docx-preview',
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
];

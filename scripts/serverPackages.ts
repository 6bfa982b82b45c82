// ─── Scripts: packages that the Functions bundle leaves out ──────────────────

import type { dependencies } from '#functions/package.json';

/** Large, native or WebAssembly packages. A deployment installs them, and code loads them late. */
export const INSTALLED_PACKAGES: (keyof typeof dependencies)[] = [
  '@ffmpeg/core',
  '@embedpdf/pdfium',
  '@xmldom/xmldom',
  'file-type',
  'firebase-admin',
  'firebase-functions',
  'fontkit',
  'heic-decode',
  'html-to-text',
  'ical-generator',
  'jszip',
  'nodemailer',
  'onnxruntime-web',
  'pdf-lib',
  'read-excel-file',
  'sharp',
  'utif2',
];

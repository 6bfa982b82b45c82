// ─── Types: pdf.js's worker, which ships none ────────────────────────────────

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// ─── Fax conversion: passing values to and from PDFium ───────────────────────

import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** PDFium's handles for a page and what it belongs to. */
export interface OpenPage {
  document: number;
  form: number;
  page: number;
}

export const GREY_BITMAP = 1;

export function indexes(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Copies bytes into PDFium's memory for as long as the instance lives, and returns their address. */
export function copyIn({ pdfium }: Pdfium, bytes: Uint8Array): number {
  const address = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, address);
  return address;
}

/** Lends `write` some zeroed memory, and returns what it left there. */
export function copyOut({ pdfium }: Pdfium, size: number, write: (at: number) => void): Buffer {
  const address = pdfium.wasmExports.malloc(size);
  pdfium.HEAPU8.fill(0, address, address + size);
  write(address);
  const bytes = Buffer.from(pdfium.HEAPU8.subarray(address, address + size));
  pdfium.wasmExports.free(address);
  return bytes;
}

/** For a getter that returns the size of its text when it is given no memory. */
export function readText(
  api: Pdfium,
  get: (at: number, size: number) => number,
  encoding: BufferEncoding = 'utf16le',
): string {
  const size = get(0, 0);
  const bytes = copyOut(api, size, (at) => get(at, size));
  return bytes.toString(encoding).replaceAll('\0', '');
}

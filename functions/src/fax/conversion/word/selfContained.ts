// ─── Fax conversion: a Word document that refers to nothing outside itself ───

import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';

import JSZip from 'jszip';
import sharp from 'sharp';

import { MEGABYTE } from '#domain/mediaKeys';
import { UnusableFile } from '../unusableFile';
import { cleanPart, elementsOf, parseXml, remove, type Sources } from './markup';

const MAX_PARTS = 2000;
const MAX_UNPACKED_BYTES = 64 * MEGABYTE;

/** The kinds of part that affect the page. An embedded object shows as its stored picture. */
const DRAWN_KINDS =
  /^(officeDocument|image|styles|numbering|settings|fontTable|theme|header|footer|footnotes|endnotes|comments|chart|diagram|.*-?properties$)/i;
/** How PNG, JPEG, GIF, BMP, TIFF, EMF and WMF files start. */
const PLAIN_PICTURE =
  /^(89504e47|ffd8ff|47494638|424d|49492a00|4d4d002a|01000000|d7cdc69a|0[12]000900)/;

/** Counts what really comes out, since an archive can lie about its sizes. */
async function unpack(bytes: Uint8Array): Promise<Map<string, Buffer>> {
  const entries = Object.values((await JSZip.loadAsync(bytes)).files);
  if (entries.length > MAX_PARTS) throw new UnusableFile('tooComplex');

  const parts = new Map<string, Buffer>();
  let size = 0;
  for (const entry of entries) {
    const chunks: Buffer[] = [];
    for await (const chunk of new Readable().wrap(entry.nodeStream())) {
      size += chunk.length;
      if (size > MAX_UNPACKED_BYTES) throw new UnusableFile('tooComplex');
      chunks.push(chunk);
    }
    parts.set(`/${entry.name.toLowerCase()}`, Buffer.concat(chunks));
  }
  return parts;
}

/** Any other format, such as SVG, can name further files, and so is redrawn without them. */
async function plainPicture(name: string, stored: Buffer): Promise<Buffer> {
  const bytes = /\.[ew]mz$/i.test(name)
    ? gunzipSync(stored, { maxOutputLength: MAX_UNPACKED_BYTES })
    : stored;
  if (PLAIN_PICTURE.test(bytes.toString('hex', 0, 4))) return bytes;
  return sharp(bytes, { density: 200 })
    .png()
    .toBuffer()
    .catch(() => Promise.reject(new UnusableFile('brokenPicture')));
}

/**
 * Rebuilds the document from the parts that are drawn, so that it cannot make LibreOffice fetch
 * an address or read a file, however that is set up.
 */
export async function selfContained(bytes: Uint8Array): Promise<Uint8Array> {
  const parts = await unpack(bytes);
  const rebuilt = new JSZip();
  const copied = new Set<string>();
  const put = (path: string, content: Buffer | string): JSZip =>
    rebuilt.file(path.slice(1), content, { createFolders: false });

  /** Copies what a part refers to, and drops its references to anything else. */
  async function copySourcesOf(owner: string, takesFonts = false): Promise<Sources> {
    const { dir, base } = posix.parse(owner);
    const listPath = posix.join(dir, '_rels', `${base}.rels`);
    const stored = parts.get(listPath.toLowerCase());
    const sources: Sources = new Map();
    if (!stored) return sources;

    const list = parseXml(stored);
    for (const relation of elementsOf(list)) {
      const kind = posix.basename(relation.getAttribute('Type') ?? '');
      const path = posix.resolve(dir, relation.getAttribute('Target') ?? '');
      const isInside =
        (relation.getAttribute('TargetMode') ?? 'Internal') === 'Internal' && !path.includes(':');
      const content = isInside ? parts.get(path.toLowerCase()) : undefined;

      if (content) sources.set(relation.getAttribute('Id'), { path, content });
      const isDrawn = kind === 'font' ? takesFonts : DRAWN_KINDS.test(kind);
      // Content controls take their text from this, but also store it.
      const isReadableData = kind.startsWith('customXml') && content && isUtf8(content);
      if (content && (isDrawn || isReadableData)) await copy(kind, path, content);
      else remove(relation);
    }
    put(listPath, String(list));
    return sources;
  }

  async function copy(kind: string, path: string, content: Buffer): Promise<void> {
    if (copied.has(`${kind} ${path}`)) return;
    copied.add(`${kind} ${path}`);
    // A part that is named as two kinds could pass unchecked as one, and be read as the other.
    if (rebuilt.file(path.slice(1)) || path.endsWith('.rels')) throw new UnusableFile('damaged');

    if (kind === 'font') put(path, content);
    else if (kind === 'image') put(path, await plainPicture(path, content));
    else put(path, cleanPart(content, await copySourcesOf(path, kind === 'fontTable')));
  }

  const types = parts.get('/[content_types].xml');
  if (!types?.includes('wordprocessingml')) throw new UnusableFile('wrongType');
  put('/[Content_Types].xml', String(parseXml(types)));
  await copySourcesOf('/');
  return rebuilt.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

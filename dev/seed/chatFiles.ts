// ─── Seed: a picture and a document to share, both made in code ──────────────

import { randomUUID } from 'node:crypto';

import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

import { conversationScope, mediaKey } from '#domain/mediaKeys';
import type { Conversation, SharedFile } from '#domain/model/chat';
import { recordAttachment } from '#functions/src/media/attachments';
import { putObject } from '#functions/src/media/objectStore';

export interface MadeFile extends Omit<SharedFile, 'key' | 'sizeBytes'> {
  bytes: Buffer;
}

const LOUNGE = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
  <rect width="400" height="230" fill="#E9E2D4"/>
  <rect y="224" width="400" height="76" fill="#C39A66"/>
  <ellipse cx="200" cy="262" rx="150" ry="24" fill="#F4EFE6"/>
  <rect x="140" y="40" width="120" height="80" fill="#CFE6EE" stroke="#5A4632" stroke-width="5"/>
  <circle cx="228" cy="66" r="11" fill="#F2B84B"/>
  <path d="M143 98q28-16 57 0t57 0v19H143z" fill="#3F7F9B"/>
  <rect x="102" y="146" width="196" height="62" rx="16" fill="#1F5A63"/>
  <rect x="86" y="182" width="228" height="52" rx="14" fill="#28707A"/>
  <rect x="118" y="160" width="38" height="34" rx="8" fill="#E0A23B"/>
  <rect x="244" y="160" width="38" height="34" rx="8" fill="#D9785B"/>
  <path d="M108 234v12M292 234v12M350 112v130M334 242h32" stroke="#5A4632" stroke-width="5"/>
  <path d="M334 76h32l12 40h-56z" fill="#F8DFA0"/>
  <path d="M46 204q-34-34-16-70 18 26 16 70 2-56 26-78 10 44-26 78" fill="#4C8055"/>
  <path d="M28 202h38l-6 40H34z" fill="#B8613F"/>
</svg>`;

const QUOTE_LINES = [
  'Quote 2041: The Anchorage Hotel, lounge',
  'Engineered oak flooring, 86 square metres: £6,880',
  'Four sofas in teal wool: £9,200',
  'Lighting and fitting: £4,150',
  'Total before VAT: £20,230',
];

async function lounge(name: string, hue: number): Promise<MadeFile> {
  const { data, info } = await sharp(Buffer.from(LOUNGE))
    .modulate({ hue })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    name,
    mime: 'image/png',
    width: info.width,
    height: info.height,
    bytes: data,
  };
}

export const loungePicture = (): Promise<MadeFile> => lounge('Lounge concept.png', 0);
export const plumLounge = (): Promise<MadeFile> => lounge('Lounge in plum.png', 110);
export const oliveLounge = (): Promise<MadeFile> => lounge('Lounge in olive.png', -90);

export async function quoteDocument(): Promise<MadeFile> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  pdf.addPage().drawText(QUOTE_LINES.join('\n'), { x: 60, y: 760, size: 14, lineHeight: 30, font });
  const bytes = Buffer.from(await pdf.save());
  return {
    name: 'Anchorage quote 2041.pdf',
    mime: 'application/pdf',
    width: null,
    height: null,
    bytes,
  };
}

export async function putSharedFile(
  { companyId, id }: Conversation,
  ownerId: string,
  { bytes, ...details }: MadeFile,
): Promise<SharedFile> {
  const key = mediaKey(conversationScope(companyId, id), ownerId, randomUUID());
  const sizeBytes = bytes.length;
  await putObject(key, bytes, details.mime);
  await recordAttachment({ key, ownerId, sizeBytes, mime: details.mime });
  return { ...details, key, sizeBytes };
}

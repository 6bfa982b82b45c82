// ─── Test support: using a conversation as a person does ─────────────────────

import type { Page } from '@playwright/test';

import { loungePicture, quoteDocument, type MadeFile } from '#dev/seed/chatFiles';
import { button, expect, field } from './app';
import { chooseFiles, type Chosen } from './fileChooser';

export const CHAT_LIST = '/messages?segment=chat';
export const NOT_SENT = /Not sent – tap to retry/;

export const bubbles = (page: Page) => page.getByRole('article');
export const bubble = (page: Page, words: string | RegExp) =>
  bubbles(page).filter({ hasText: words });
export const ticks = (page: Page, words: string, stage: string | RegExp) =>
  bubble(page, words).getByRole('img', { name: stage, exact: true });

export async function say(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toBeEmpty();
}

export async function holdMessage(page: Page, words: string) {
  await bubble(page, words).hover({ position: { x: 5, y: 10 } });
  await page.mouse.down();
  await expect(page.getByRole('toolbar')).toBeVisible();
  await page.mouse.up();
}

export const confirm = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();

export async function attach(page: Page, source: 'Photos and videos' | 'Files', file: Chosen) {
  const attached = button(page, /^Remove /);
  const before = await attached.count();
  await button(page, 'Attach').click();
  await chooseFiles(page, source, file);
  await expect(attached).toHaveCount(before + 1);
}

const asChosen = ({ name, mime, bytes }: MadeFile) => ({ name, mimeType: mime, buffer: bytes });
export const somePhoto = () => loungePicture().then(asChosen);
export const someDocument = () => quoteDocument().then(asChosen);

/** Films a second of changing colour in the browser. */
export async function someVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    const pen = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
    const filmed = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let hue = 140; hue < 200; hue += 1) {
      pen.fillStyle = `hsl(${hue} 50% 45%)`;
      pen.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return [...new Uint8Array(await (await filmed).data.arrayBuffer())];
  });
  return { name: 'Site tour.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}

export async function expectVideoToPlay(page: Page) {
  const player = page.locator('video[controls]');
  await expect
    .poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
}

/** Leaves first, since a page that is merely closed can still deliver what it holds in memory. */
export async function killAndReopen(page: Page, path: string) {
  const reopened = await page.context().newPage();
  await page.goto('about:blank');
  await page.close();
  await reopened.goto(path);
  return reopened;
}

export const storedOnDevice = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

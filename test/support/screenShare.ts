// ─── Test support: sharing a screen, and seeing it on another page ──────────

import type { Page } from '@playwright/test';

import { WIDE } from '#src/theme/metrics';
import { expect } from './app';
import { room, switchInOptions } from './meetingApp';
import { toggle } from './phoneApp';

const SIZE = { width: 1280, height: 720 };

/** Runs in the page. The screen is yellow, as no test camera is, with stripes as fine as text. */
function installScreen(size: typeof SIZE) {
  navigator.mediaDevices.getDisplayMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), size);
    const brush = canvas.getContext('2d')!;
    const stream = canvas.captureStream();
    const painter = setInterval(() => {
      if (!stream.active) clearInterval(painter);
      brush.fillStyle = '#ffe94d';
      brush.fillRect(0, 0, size.width, size.height);
      brush.fillStyle = 'black';
      for (let x = 0; x < 64; x += 4) brush.fillRect(x, 0, 2, 32);
      brush.font = '48px sans-serif';
      brush.fillText(`Spring range, ${new Date().toLocaleTimeString()}`, 120, 160);
    }, 330);
    return stream;
  };
}

/** Runs in the page: what the next decoded frame is like, if one comes. */
async function nextFrame([video]: HTMLVideoElement[]) {
  const isMoving = await new Promise((settle) => {
    video?.requestVideoFrameCallback(() => settle(true));
    setTimeout(() => settle(false), 2000);
  });
  if (!isMoving) return 'nothing';

  const brush = new OffscreenCanvas(128, 32).getContext('2d')!;
  brush.drawImage(video, 0, 0);
  const at = (x: number) => brush.getImageData(x, 16, 1, 1).data;
  const [red, green, blue] = at(120);
  return {
    width: video.videoWidth,
    height: video.videoHeight,
    isYellow: red > 180 && green > 180 && blue < 130,
    isSharp: at(34)[0] - at(32)[0] > 120,
  };
}

export const sharedScreen = (page: Page, name = '') =>
  room(page).getByRole('group', { name: `Screen shared by ${name}` });

export async function shareScreen(page: Page) {
  await page.evaluate(installScreen, SIZE);
  if (page.viewportSize()!.width >= WIDE.from) await toggle(page, 'Share screen').click();
  else await switchInOptions(page, 'Share screen');
}

/** Passes once the page decodes that screen at its full size, with its stripes apart. */
export async function expectToSeeScreen(page: Page, name: string) {
  await expect
    .poll(() => sharedScreen(page, name).locator('video').evaluateAll(nextFrame), {
      message: `the screen of ${name}`,
      timeout: 30_000,
    })
    .toEqual({ ...SIZE, isYellow: true, isSharp: true });
}

// ─── Test support: a meeting in the app, with a tone and a colour for each person ───

import type { BrowserContext, Page } from '@playwright/test';

import type { Meeting } from '#domain/model/meeting';
import { button, expect, text } from './app';
import { speaking } from './browserAudio';
import { toggle } from './phoneApp';

export type Colour = 'red' | 'lime' | 'blue';

/** Runs in the page. */
function installCamera(colour: Colour, height: number) {
  navigator.mediaDevices.getUserMedia = async () => {
    const size = { width: (height * 16) / 9, height };
    const canvas = Object.assign(document.createElement('canvas'), size);
    const brush = canvas.getContext('2d')!;
    let frame = 0;
    setInterval(() => {
      brush.fillStyle = colour;
      brush.fillRect(0, 0, canvas.width, canvas.height);
      brush.fillStyle = 'white';
      brush.fillRect((frame += 4) % canvas.width, 0, 8, 8);
    }, 125);
    return canvas.captureStream();
  };
}

/** The usual picture is tiny, so that three browsers fit on two cores. */
export const appearing =
  (colour: Colour, hz: number, lines = 90) =>
  async (context: BrowserContext) => {
    await context.addInitScript(
      `if (navigator.mediaDevices) (${installCamera})('${colour}', ${lines})`,
    );
    await speaking(hz)(context);
  };

export const pathOf = (meeting: Meeting) => `/meeting/${meeting.id}`;
export const room = (page: Page) => page.getByRole('dialog', { name: 'Meeting room' });
export const tile = (page: Page, name: string | RegExp) => room(page).getByRole('img', { name });
export const banner = (page: Page) => text(page, 'End-to-end encrypted. Dial-in is off.');
/** One that is still fading out is no dialog. */
export const closeSheet = (page: Page) =>
  page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();

export async function joinFromPage(page: Page, how = 'Join meeting') {
  await button(page, how).click();
  await button(page, 'Join now').click();
  await expect(room(page).getByRole('timer')).toBeVisible();
}

export async function switchInOptions(page: Page, name: string) {
  await button(page, 'Meeting options').click();
  await toggle(page, name).click();
}

export async function encrypt(host: Page) {
  await switchInOptions(host, 'Encrypt end-to-end');
  await button(host, 'Encrypt').click();
}

/** Runs in the page: the colour of the next frame that is decoded, if one comes. */
async function nextColour([video]: HTMLVideoElement[]) {
  const isMoving = await new Promise((settle) => {
    video?.requestVideoFrameCallback(() => settle(true));
    setTimeout(() => settle(false), 1000);
  });
  if (!isMoving) return 'nothing';

  const brush = new OffscreenCanvas(1, 1).getContext('2d')!;
  brush.drawImage(video, 0, 0, 1, 1);
  const levels = brush.getImageData(0, 0, 1, 1).data;
  return ['red', 'lime', 'blue'].filter((_, channel) => levels[channel] > 150).join();
}

export async function expectToSee(page: Page, name: string, colour: Colour | 'nothing') {
  await expect
    .poll(() => tile(page, name).locator('video').evaluateAll(nextColour), {
      message: `the tile of ${name}`,
      timeout: 30_000,
    })
    .toBe(colour);
}

/** Runs in the page. */
function linesAllowed() {
  const senders = window.testAudio.connections.flatMap((connection) => connection.getSenders());
  const sender = senders.findLast(({ track }) => track?.kind === 'video');
  if (!sender) return 0;
  const [{ scaleResolutionDownBy }] = sender.getParameters().encodings;
  return Math.round(sender.track!.getSettings().height! / scaleResolutionDownBy!);
}

/** What the app allows. A busy machine makes WebRTC send less, and can make a link poor for a while. */
export async function expectToSend(page: Page, lines: number) {
  await expect.poll(() => page.evaluate(linesAllowed), { timeout: 90_000 }).toBe(lines);
}

/** Being offline leaves WebRTC's packets flowing, so its connections are broken as well. */
export async function loseNetwork(page: Page) {
  await page.context().setOffline(true);
  await page.evaluate(() => {
    for (const connection of window.testAudio.connections) {
      connection.close();
      connection.dispatchEvent(new Event('connectionstatechange'));
    }
  });
}

export const openConnections = (page: Page) =>
  page.evaluate(
    () =>
      window.testAudio.connections.filter(({ signalingState }) => signalingState !== 'closed')
        .length,
  );

export const videoLinesReceived = (page: Page) =>
  page.evaluate(() => {
    const lines = window.testAudio.connections
      .map((connection) => connection.getTransceivers())
      .findLast(([first]) => first?.receiver.track.kind === 'audio')!;
    return lines.filter(
      (line) => line.receiver.track.kind === 'video' && line.currentDirection?.includes('recv'),
    ).length;
  });

export async function securityCodeOn(page: Page) {
  await button(page, 'Verify').click();
  const digits = await page.getByRole('group', { name: 'Digits' }).textContent();
  await closeSheet(page);
  return digits;
}

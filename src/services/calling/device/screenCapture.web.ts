// ─── Device: capturing a screen, window or tab in a browser ─────────────────

import { mediaDevices } from './webrtc';

const LARGEST: MediaTrackConstraints = { width: { max: 1920 }, height: { max: 1200 } };

/** A phone's browser cannot. */
export function canCaptureScreen(): boolean {
  return 'getDisplayMedia' in mediaDevices();
}

/** Null when the user closes the browser's picker. */
export async function captureScreen(): Promise<MediaStream | null> {
  try {
    const screen = await mediaDevices().getDisplayMedia({ video: LARGEST, audio: false });
    for (const track of screen.getVideoTracks()) track.contentHint = 'detail';
    return screen;
  } catch (error) {
    const { name, message } = error as Error;
    // Only the message tells a closed picker from the computer's own refusal.
    if (name === 'NotAllowedError' && !message.includes('system')) return null;
    throw error;
  }
}

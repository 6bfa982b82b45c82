// ─── Meetings: this device's microphone and camera ───────────────────────────

import { SHARPEST } from '#domain/meetings/picture';
import {
  changeVisit,
  followVisit,
  visitNow,
  type DeviceTrouble,
  type Visit,
} from '../../stores/meetingStore';
import { capture, isCaptureDenied, release } from '../calling/device/capture';

const HD: MediaTrackConstraints = {
  width: (SHARPEST.lines * 16) / 9,
  height: SHARPEST.lines,
  frameRate: SHARPEST.framesPerSecond,
};

async function open(
  id: string,
  device: 'microphone' | 'camera',
  wanted: MediaStreamConstraints,
): Promise<DeviceTrouble | null> {
  try {
    const stream = await capture(wanted);
    // The visit may have ended, or a second tap been answered, while the system was asking.
    if (visitNow(id)?.[device] === null) changeVisit(id, { [device]: stream });
    else release(stream);
    return null;
  } catch (error) {
    return isCaptureDenied(error) ? 'denied' : 'missing';
  }
}

export async function openMicrophone(id: string): Promise<void> {
  changeVisit(id, { microphoneTrouble: await open(id, 'microphone', { audio: true }) });
}

export async function openCamera({ id, facing }: Visit): Promise<void> {
  const cameraTrouble = await open(id, 'camera', { video: { ...HD, facingMode: facing } });
  changeVisit(id, { cameraTrouble, facing });
}

/** Lets go of the camera altogether, so that its light goes out. */
export function closeCamera({ id, camera }: Visit): void {
  changeVisit(id, { camera: null });
  if (camera) release(camera);
}

/** Most phones cannot have both cameras open at once. */
export function flipCamera(visit: Visit): Promise<void> {
  closeCamera(visit);
  return openCamera({ ...visit, facing: visit.facing === 'user' ? 'environment' : 'user' });
}

/** A call's screen hides the room, so its user would not know that they were still being seen. */
export function restCameraWhilePaused(id: string): void {
  let wasPaused = false;
  let wasOn = false;

  function changed(visit: Visit): void {
    if (visit.paused === wasPaused) return;
    wasPaused = visit.paused;
    if (visit.paused) {
      wasOn = visit.camera !== null;
      closeCamera(visit);
    } else if (wasOn && visit.way === 'video') {
      void openCamera(visit);
    }
  }

  followVisit(id, { changed });
}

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

/**
 * Closes the camera while its user cannot see its picture, and opens it again afterwards. A call's
 * screen hides the room, and a shared screen takes the camera's place.
 */
export function restCameraWhenUnseen(id: string): void {
  let wasOn = false;

  function changed(visit: Visit): void {
    const isResting = visit.paused || visit.screen !== null;
    if (isResting && visit.camera) {
      wasOn = true;
      closeCamera(visit);
    } else if (!isResting && wasOn) {
      wasOn = false;
      if (visit.way === 'video') void openCamera(visit);
    }
  }

  followVisit(id, { changed });
}

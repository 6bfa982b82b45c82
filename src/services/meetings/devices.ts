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

export async function openMicrophone(
  id: string,
  audio: MediaStreamConstraints['audio'] = true,
): Promise<void> {
  changeVisit(id, { microphoneTrouble: await open(id, 'microphone', { audio }) });
}

/** Only before joining, since a connection keeps the microphone that it was made with. */
export function chooseMicrophone({ id, microphone }: Visit, deviceId: string): Promise<void> {
  changeVisit(id, { microphone: null });
  if (microphone) release(microphone);
  return openMicrophone(id, { deviceId: { exact: deviceId } });
}

export async function openCamera({ id, facing, cameraId }: Visit): Promise<void> {
  const which = cameraId ? { deviceId: { exact: cameraId } } : { facingMode: facing };
  const cameraTrouble = await open(id, 'camera', { video: { ...HD, ...which } });
  // A chosen camera may have been unplugged, so the next try takes any.
  changeVisit(id, { cameraTrouble, facing, cameraId: cameraTrouble ? undefined : cameraId });
}

/** Lets go of the camera altogether, so that its light goes out. */
export function closeCamera({ id, camera }: Visit): void {
  changeVisit(id, { camera: null });
  if (camera) release(camera);
}

/** Most phones cannot have both cameras open at once. */
export function flipCamera(visit: Visit): Promise<void> {
  closeCamera(visit);
  const facing = visit.facing === 'user' ? 'environment' : 'user';
  return openCamera({ ...visit, facing, cameraId: undefined });
}

export function chooseCamera(visit: Visit, cameraId: string): Promise<void> {
  closeCamera(visit);
  return openCamera({ ...visit, cameraId });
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

// ─── Hook: a browser’s microphones or cameras ────────────────────────────────

import { useEffect, useState } from 'react';

/** A browser names its devices only once one is open, so the list is read again for each `stream`. */
export function useInputDevices(
  kind: MediaDeviceKind,
  stream: MediaStream | null,
): MediaDeviceInfo[] {
  const [devices, setDevices] = useState<MediaDeviceInfo[]>([]);

  useEffect(() => {
    const { mediaDevices } = navigator;
    const list = (): void => void mediaDevices.enumerateDevices().then(setDevices);
    list();
    mediaDevices.addEventListener('devicechange', list);
    return () => mediaDevices.removeEventListener('devicechange', list);
  }, [stream]);

  return devices.filter((device) => device.kind === kind && device.label);
}

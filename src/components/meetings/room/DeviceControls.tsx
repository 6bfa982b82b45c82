// ─── Meeting room: mute, camera and flip ─────────────────────────────────────

import type { ReactNode } from 'react';

import { useAction } from '../../../hooks/data/useAction';
import { closeCamera, flipCamera, openCamera } from '../../../services/meetings/devices';
import { changeVisit, type Visit } from '../../../stores/meetingStore';
import { RoundControl } from '../../call/RoundControl';

export const CONTROL_SIZE = 50;

export function DeviceControls({ visit }: { visit: Visit }): ReactNode {
  const { id, micOn, camera, way } = visit;
  const open = useAction(openCamera);
  const flip = useAction(flipCamera);

  return (
    <>
      <RoundControl
        size={CONTROL_SIZE}
        icon={micOn ? 'mic' : 'mic-off'}
        label="Mute"
        on={!micOn}
        onPress={() => changeVisit(id, { micOn: !micOn })}
      />
      {way === 'video' && (
        <>
          <RoundControl
            size={CONTROL_SIZE}
            icon={camera ? 'videocam' : 'videocam-off'}
            label="Camera"
            on={camera !== null}
            busy={open.busy || flip.busy}
            onPress={() => (camera ? closeCamera(visit) : open.run(visit))}
          />
          <RoundControl
            size={CONTROL_SIZE}
            icon="camera-reverse"
            label="Flip"
            disabled={!camera}
            onPress={() => flip.run(visit)}
          />
        </>
      )}
    </>
  );
}

// ─── Meeting room: mute, camera and flip ────────────────────────────────────

import type { ReactNode } from 'react';

import { useAction } from '../../../hooks/data/useAction';
import { hasBackCamera } from '../../../services/calling/device/webrtc';
import { closeCamera, flipCamera, openCamera } from '../../../services/meetings/devices';
import { changeVisit, type Visit } from '../../../stores/meetingStore';
import { RoundControl } from '../../call/RoundControl';

export const CONTROL_SIZE = 50;

export function DeviceControls({ visit }: { visit: Visit }): ReactNode {
  const { id, micOn, camera, screen, way } = visit;
  const open = useAction(openCamera);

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
        <RoundControl
          size={CONTROL_SIZE}
          icon={camera ? 'videocam' : 'videocam-off'}
          label="Camera"
          on={camera !== null}
          busy={open.busy}
          disabled={screen !== null}
          onPress={() => (camera ? closeCamera(visit) : open.run(visit))}
        />
      )}
    </>
  );
}

export function FlipControl({ visit, onUsed }: { visit: Visit; onUsed?: () => void }): ReactNode {
  const { run, busy } = useAction(() => flipCamera(visit).then(onUsed));
  if (!hasBackCamera()) return null;
  return (
    <RoundControl
      size={CONTROL_SIZE}
      icon="camera-reverse"
      label="Flip"
      busy={busy}
      disabled={!visit.camera}
      onPress={run}
    />
  );
}

// ─── Guests: a look at the camera, and proof that the microphone hears ───────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMicrophoneLevel } from '../../hooks/guests/useMicrophoneLevel.web';
import type { Visit } from '../../stores/meetingStore';
import { DeviceControls } from '../meetings/room/DeviceControls';
import { DeviceNotices } from '../meetings/room/DeviceNotices';
import { ownFace } from '../meetings/room/faces';
import { Tile } from '../meetings/room/Tile';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { DevicePicker } from './DevicePicker';

function microphoneText({ microphone, microphoneTrouble, micOn }: Visit): string {
  if (microphoneTrouble) return 'No microphone';
  if (!microphone) return 'Allow the microphone when your browser asks';
  return micOn ? 'Speak to test your microphone' : 'You’ll join muted';
}

function MicrophoneMeter({ visit }: { visit: Visit }): ReactNode {
  const level = useMicrophoneLevel(visit.micOn ? visit.microphone : null);
  return (
    <Stack gap="sm" style={styles.meter}>
      <ProgressBar label="Microphone level" done={level} total={100} />
      <Words kind="caption" tone="quiet">
        {microphoneText(visit)}
      </Words>
    </Stack>
  );
}

export function DeviceCheck({ visit }: { visit: Visit }): ReactNode {
  return (
    <Stack>
      <View style={styles.picture}>
        <Tile face={{ ...ownFace(visit), name: visit.name || 'Guest' }} />
      </View>
      <Stack across>
        <DeviceControls visit={visit} />
        <MicrophoneMeter visit={visit} />
      </Stack>
      <DeviceNotices visit={visit} />
      <Stack across gap="sm">
        <DevicePicker visit={visit} device="microphone" />
        <DevicePicker visit={visit} device="camera" />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9 },
  meter: { flex: 2 },
});

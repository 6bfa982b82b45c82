// ─── Guests: choosing among several microphones or cameras ───────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useInputDevices } from '../../hooks/guests/useInputDevices.web';
import { chooseCamera, chooseMicrophone } from '../../services/meetings/devices';
import type { Visit } from '../../stores/meetingStore';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { Pill } from '../ui/Pill';

const DEVICES = {
  microphone: { title: 'Microphone', kind: 'audioinput', choose: chooseMicrophone },
  camera: { title: 'Camera', kind: 'videoinput', choose: chooseCamera },
} as const;

export function DevicePicker({
  visit,
  device,
}: {
  visit: Visit;
  device: keyof typeof DEVICES;
}): ReactNode {
  const { title, kind, choose } = DEVICES[device];
  const devices = useInputDevices(kind, visit[device]);
  const [open, setOpen] = useState(false);
  if (devices.length < 2) return null;

  const usedId = visit[device]?.getTracks()[0]?.getSettings().deviceId;
  const used = devices.find(({ deviceId }) => deviceId === usedId);
  return (
    <>
      <Pill
        opensChoices
        chosen={false}
        label={used ? `${title}: ${used.label}` : `Choose a ${device}`}
        style={styles.pill}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        title={title}
        choices={devices.map(({ deviceId, label }) => ({ value: deviceId, label }))}
        value={usedId}
        onChange={(deviceId) => choose(visit, deviceId)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ pill: { flex: 1 } });

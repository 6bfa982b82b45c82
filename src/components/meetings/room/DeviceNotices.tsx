// ─── Meeting room: a microphone or camera that won't open ────────────────────

import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DeviceTrouble, Visit } from '../../../stores/meetingStore';
import { Notice } from '../../ui/Notice';

const IS_BROWSER = Platform.OS === 'web';

function DeviceNotice({ device, trouble }: { device: string; trouble: DeviceTrouble }): ReactNode {
  if (trouble === 'missing') {
    return <Notice tone="warning" text={`No ${device} was found, or another app is using it.`} />;
  }
  return (
    <Notice
      tone="warning"
      text={`The ${device} is blocked. Allow it in your ${IS_BROWSER ? 'browser’s site' : 'phone’s'} settings.`}
      action={IS_BROWSER ? undefined : { label: 'Open settings', run: openSettings }}
    />
  );
}

export function DeviceNotices({ visit }: { visit: Visit }): ReactNode {
  const { microphoneTrouble, cameraTrouble } = visit;
  return (
    <>
      {microphoneTrouble && <DeviceNotice device="microphone" trouble={microphoneTrouble} />}
      {cameraTrouble && <DeviceNotice device="camera" trouble={cameraTrouble} />}
    </>
  );
}

// ─── Overlay: shows an alert as a toast, and opens one that was tapped ───────

import { useEffect, type ReactNode } from 'react';

import type { PushTarget } from '#domain/push';
import { navigationRef } from '../../navigation/navigationRef';
import { useAlertStore } from '../../stores/alertStore';
import { showToast } from '../../stores/toastStore';
import type { IconName } from '../../theme/iconName';
import { isOnScreen, openTarget } from './pushRoutes';

const ICONS: Record<PushTarget['opens'], IconName> = {
  call: 'call',
  voicemail: 'recording',
  fax: 'print',
  texts: 'chatbox',
  conversation: 'chatbubble',
  task: 'checkbox',
  directChat: 'at',
  ringBack: 'call',
  meeting: 'videocam',
};

function actOnWaitingAlert(): void {
  const { waiting } = useAlertStore.getState();
  if (!waiting || !navigationRef.isReady()) return;
  useAlertStore.setState({ waiting: null });

  const { title, body, target } = waiting.alert;
  if (isOnScreen(target)) return;
  if (waiting.tapped) return openTarget(target);
  showToast({
    icon: ICONS[target.opens],
    title,
    detail: body,
    action: { label: 'Open', run: () => openTarget(target) },
  });
}

export function PushListener(): ReactNode {
  useEffect(() => useAlertStore.subscribe(actOnWaitingAlert), []);

  // The tap that launched the app arrives before there is a navigator.
  useEffect(() => {
    actOnWaitingAlert();
    return navigationRef.addListener('ready', actOnWaitingAlert);
  }, []);

  return null;
}

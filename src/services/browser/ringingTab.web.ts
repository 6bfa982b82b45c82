// ─── Browser: a ringing call in the tab’s title and a notification ───────────

import { Asset } from 'expo-asset';

const HAS_NOTIFICATIONS = 'Notification' in window;

function notify(caller: string): Notification | undefined {
  if (!HAS_NOTIFICATIONS || Notification.permission !== 'granted') return undefined;
  try {
    const notification = new Notification(caller, {
      body: 'Incoming business call',
      icon: Asset.fromModule(require('#assets/logo.png')).uri,
      // Several open tabs show one between them.
      tag: `ringing ${caller}`,
      requireInteraction: true,
    });
    notification.onclick = () => window.focus();
    return notification;
  } catch {
    // Chrome on Android lets only a service worker notify.
    return undefined;
  }
}

/** Returns the function that takes the announcement back. */
export function announceCall(caller: string): () => void {
  const restingTitle = document.title;
  document.title = `${caller} is calling`;
  const notification = document.hasFocus() ? undefined : notify(caller);

  return () => {
    document.title = restingTitle;
    notification?.close();
  };
}

export function canAskToNotify(): boolean {
  return HAS_NOTIFICATIONS && Notification.permission === 'default';
}

export async function askToNotify(): Promise<void> {
  await Notification.requestPermission();
}

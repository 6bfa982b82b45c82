// ─── Service: registers for pushes and collects alerts, from launch on ───────

import { appServices } from '../../config/appServices';
import { useAlertStore } from '../../stores/alertStore';
import { useSessionStore } from '../../stores/sessionStore';
import { watchPushRegistration } from './registration';

export function startPush(): void {
  watchPushRegistration();

  appServices().pushService.onReceive((push) => {
    const signedOut = useSessionStore.getState().phase === 'signedOut';
    if (push.kind === 'alert' && !signedOut) useAlertStore.setState({ waiting: push });
  });
  // An alert must not wait for whoever signs in next.
  useSessionStore.subscribe(({ phase }) => {
    if (phase === 'signedOut') useAlertStore.setState({ waiting: null });
  });
}

// ─── Device: what a browser can do for a call ────────────────────────────────

import { BUILT_IN_ROUTES, useAudioRouteStore } from '../../../stores/audioRouteStore';
import { loopingSound } from './loopingSound.web';
import type { SystemCall, SystemCalls } from './systemCall';

const setRingtone = loopingSound(require('#assets/sounds/ringtone.mp3'));
const setWaitingTone = loopingSound(require('#assets/sounds/call_waiting.mp3'));

const shown = new Map<string, SystemCall>();

function ringIfDue(): void {
  const ringing = [...shown.values()].filter((call) => call.stage === 'ringing').length;
  const talking = shown.size > ringing;
  setRingtone(ringing > 0 && !talking);
  setWaitingTone(ringing > 0 && talking);
}

export const systemCalls: SystemCalls = {
  start() {
    // Closing the tab would drop the call, so the browser asks first.
    window.addEventListener('beforeunload', (event) => {
      if (shown.size > 0) event.preventDefault();
    });
  },

  show(call) {
    shown.set(call.id, call);
    ringIfDue();
  },

  end(id) {
    shown.delete(id);
    ringIfDue();
    if (shown.size === 0) useAudioRouteStore.setState({ routes: BUILT_IN_ROUTES });
  },

  async chooseRoute(name) {
    const routes = BUILT_IN_ROUTES.map((route) => ({ ...route, selected: route.name === name }));
    useAudioRouteStore.setState({ routes });
  },

  // A browser has neither call buttons of its own nor a lock screen.
  onAction: () => () => undefined,
  coverLockScreen: () => undefined,
};

// ─── Device: the ringback tone in a browser ──────────────────────────────────

import { loopingSound } from './loopingSound.web';

export const setRingback: (on: boolean) => void = loopingSound(
  require('#assets/sounds/incallmanager_ringback.mp3'),
);

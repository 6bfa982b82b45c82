// ─── Entry: development, which hands in the stand-ins ────────────────────────

// Files run when first used, but Expo's runtime must come before them all.
import 'expo';

import { launch } from '../launch';
import { LOOPBACK } from './addresses';
import { DEV_HOST } from './client/devHost';
import { openEmulatedBackend } from './client/emulatedBackend';
import { localMediaStore } from './client/localMediaStore';
import { localPushService } from './client/localPushService';

launch({
  backend: openEmulatedBackend(),
  pushService: localPushService,
  mediaStore: localMediaStore,
  reach: (url) => url.replace(LOOPBACK, DEV_HOST),
});

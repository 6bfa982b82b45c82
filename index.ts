// ─── Entry: production ───────────────────────────────────────────────────────

// Files run when first used, but Expo's runtime must come before them all.
import 'expo';

import { launch } from './launch';
import { devicePushService } from './release/devicePushService';
import { readFirebaseOptions } from './release/firebaseOptions';
import { reachSecurely } from './release/reachSecurely';
import { signedUrlMediaStore } from './release/signedUrlMediaStore';
import { openBackend } from './src/config/backend';

launch({
  backend: openBackend(readFirebaseOptions()),
  pushService: devicePushService,
  mediaStore: signedUrlMediaStore,
  reach: reachSecurely,
});

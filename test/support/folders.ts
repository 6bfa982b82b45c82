// ─── Test support: where a run keeps its files ───────────────────────────────

import { fromRoot } from '#scripts/paths';

export const STACK_FOLDER = fromRoot('test/.output/stack');
export const SCREENSHOT_FOLDER = fromRoot('test/.output/screens');

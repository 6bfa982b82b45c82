// ─── Test support: where a run keeps its files ───────────────────────────────

import { LANE } from '#dev/addresses';
import { fromRoot } from '#scripts/paths';

export const STACK_FOLDER = fromRoot(`test/.output/stack/${LANE}`);
export const SCREENSHOT_FOLDER = fromRoot('test/.output/screens');

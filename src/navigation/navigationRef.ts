// ─── Navigation: the navigator, for what is drawn above it ───────────────────

import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './route';

export const navigationRef = createNavigationContainerRef<StackParams>();

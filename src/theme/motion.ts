// ─── Theme: how calls and toasts animate ─────────────────────────────────────

import { Platform } from 'react-native';

// These use React Native's own Animated and PanResponder, so that a browser can ring before it has
// fetched Reanimated, which is large.
export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' };

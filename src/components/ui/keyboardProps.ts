// ─── Component: a phone works controls without key handlers ──────────────────

import type { ViewProps } from 'react-native';

export function onKeys(_actions: Record<string, () => void>): ViewProps {
  return {};
}

export const TAKES_FOCUS: ViewProps = {};

export const LEAVES_FOCUS: ViewProps = {};

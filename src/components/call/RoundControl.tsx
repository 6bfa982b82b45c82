// ─── Call: the round controls of calls and meetings ──────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { SPACE } from '../../theme/metrics';
import { RoundButton, type RoundButtonProps } from '../ui/RoundButton';

export interface RoundControlProps extends RoundButtonProps {
  /** Given, the control is a switch. */
  on?: boolean;
}

export function RoundControl({ on, ...button }: RoundControlProps): ReactNode {
  return (
    <RoundButton
      captioned
      tone="ink"
      size={useIsShortScreen() ? 50 : 62}
      fill={on ? 'brand' : undefined}
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      style={styles.control}
      {...button}
    />
  );
}

export function HangUpButton(button: Partial<RoundButtonProps>): ReactNode {
  return <RoundButton fill="danger" icon="call" turn={135} label="Hang up" {...button} />;
}

const styles = StyleSheet.create({ control: { flex: 1, gap: SPACE.xs } });

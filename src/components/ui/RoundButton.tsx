// ─── UI: a round icon button, with or without a caption ──────────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '../../theme/iconName';
import { CORNER, LIFT, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import type { Fill, Tone } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles, usePalette } from '../../theme/usePalette';
import { FillLayer } from './FillLayer';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

export interface RoundButtonProps extends TapProps {
  icon: IconName;
  label: string;
  captioned?: boolean;
  /** Glass when left out. */
  fill?: Fill;
  tone?: Tone;
  size?: number;
  /** Degrees to turn the icon: a handset at 135 means "hang up". */
  turn?: number;
  busy?: boolean;
}

export function RoundButton({
  icon,
  label,
  captioned,
  fill,
  tone = 'accent',
  size = TOUCH_TARGET,
  turn = 0,
  busy,
  disabled,
  style,
  ...tap
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const iconTone = fill ? 'onFill' : tone;
  const color = usePalette()[iconTone];
  return (
    <Tap aria-label={label} {...tap} disabled={disabled || busy} style={[styles.button, style]}>
      <View
        style={[
          styles.disc,
          !fill && styles.glass,
          fill === 'brand' && styles.lifted,
          { width: size, height: size },
        ]}
      >
        {fill && <FillLayer fill={fill} corner={CORNER.round} />}
        {busy ? (
          <ActivityIndicator color={color} aria-label="Working" />
        ) : (
          <View style={{ transform: [{ rotate: `${turn}deg` }] }}>
            <Glyph name={icon} tone={iconTone} size={Math.max(22, size * 0.42)} />
          </View>
        )}
      </View>
      {captioned && (
        <Words kind="label" centred maxFontSizeMultiplier={MOST_SCALE.frame}>
          {label}
        </Words>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { alignItems: 'center', gap: SPACE.sm },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
  glass: bevelOf(palette),
  lifted: { boxShadow: LIFT.button },
}));

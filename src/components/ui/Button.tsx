// ─── UI: a labelled button ───────────────────────────────────────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '../../theme/iconName';
import { CORNER, LIFT, SPACE } from '../../theme/metrics';
import type { Fill, Tone } from '../../theme/palettes';
import { useIsCramped } from '../../theme/useIsCramped';
import { bevelOf, themedStyles, usePalette } from '../../theme/usePalette';
import { FillLayer } from './FillLayer';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

type Look = 'primary' | 'destructive' | 'glass' | 'caution' | 'link';

interface ButtonProps extends TapProps {
  label: string;
  icon?: IconName;
  look?: Look;
  busy?: boolean;
}

const LOOKS: Record<Look, { tone: Tone; frame: 'lifted' | 'glass' | 'bare'; fill?: Fill }> = {
  primary: { tone: 'onFill', frame: 'lifted', fill: 'brand' },
  destructive: { tone: 'onFill', frame: 'bare', fill: 'danger' },
  glass: { tone: 'accent', frame: 'glass' },
  caution: { tone: 'danger', frame: 'glass' },
  link: { tone: 'accent', frame: 'bare' },
};

export function Button({
  label,
  icon,
  look = 'primary',
  busy,
  disabled,
  style,
  ...tap
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { tone, frame, fill } = LOOKS[look];
  const cramped = useIsCramped();
  const color = usePalette()[tone];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      {...tap}
      disabled={disabled || busy}
      style={[styles.button, styles[frame], style]}
    >
      {fill && <FillLayer fill={fill} corner={CORNER.control} />}
      {busy && <ActivityIndicator color={color} aria-label="Working" />}
      {icon && !busy && !cramped && <Glyph name={icon} tone={tone} size={18} />}
      <Words kind="strong" tone={tone} centred style={styles.label}>
        {label}
      </Words>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
  },
  lifted: { boxShadow: LIFT.button },
  glass: bevelOf(palette),
  bare: {},
  label: { flexShrink: 1 },
}));

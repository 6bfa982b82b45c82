// ─── UI: a person's initials on their own colour ─────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../theme/iconName';
import { CORNER } from '../../theme/metrics';
import { AVATAR_FILLS } from '../../theme/palettes';
import { themedStyles } from '../../theme/usePalette';
import { Glyph } from './Glyph';
import { Words } from './Words';

interface MonogramProps {
  name: string;
  size?: number;
  /** Shown in place of initials. */
  icon?: IconName;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

function fillOf(name: string): string | undefined {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return AVATAR_FILLS[sum % AVATAR_FILLS.length];
}

export function Monogram({ name, size = 46, icon }: MonogramProps): ReactNode {
  const styles = useStyles();
  const initials = icon ? '' : initialsOf(name);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: fillOf(name) }]}
    >
      {initials ? (
        <Words
          kind="bar"
          tone="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.48 }}
        >
          {initials}
        </Words>
      ) : (
        <Glyph name={icon ?? 'person'} tone="onFill" size={size * 0.46} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ bevel }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: bevel.left,
  },
}));

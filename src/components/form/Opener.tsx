// ─── Form: a field that shows its value and opens a picker ───────────────────

import type { ReactNode } from 'react';

import type { IconName } from '../../theme/iconName';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { useFieldStyles } from './fieldStyles';

interface OpenerProps {
  label: string;
  shown: string | undefined;
  icon?: IconName;
  invalid?: boolean;
  onPress(): void;
}

export function Opener({
  label,
  shown,
  icon = 'chevron-down',
  invalid,
  onPress,
}: OpenerProps): ReactNode {
  const styles = useFieldStyles();
  const text = shown ?? 'Choose…';
  return (
    <Tap
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.box, styles.opener, invalid && styles.invalid]}
    >
      <Words tone={shown ? 'ink' : 'quiet'} style={styles.shown}>
        {text}
      </Words>
      <Glyph name={icon} size={18} />
    </Tap>
  );
}

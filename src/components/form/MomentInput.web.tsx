// ─── Form: the browser's own date or time picker ─────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FACE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { useFieldStyles } from './fieldStyles';
import type { MomentPickerProps } from './momentPicker';

export function MomentInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: MomentPickerProps): ReactNode {
  const styles = useFieldStyles();
  const { ink, isDark } = usePalette();
  return (
    <View style={[styles.box, styles.opener, invalid && styles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          width: '100%',
          minHeight: 30,
          border: 0,
          background: 'none',
          color: ink,
          colorScheme: isDark ? 'dark' : 'light',
          font: `16px ${FACE.regular}`,
        }}
      />
    </View>
  );
}

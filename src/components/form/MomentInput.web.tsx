// ─── Form: the browser's own date or time picker ─────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../theme/usePalette';
import { TYPED_TEXT, useFieldStyles } from './fieldStyles';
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
          flexGrow: 1,
          minHeight: 30,
          padding: 0,
          border: 0,
          background: 'none',
          color: ink,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: TYPED_TEXT.fontFamily,
          fontSize: TYPED_TEXT.fontSize,
        }}
      />
    </View>
  );
}

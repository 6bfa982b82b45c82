// ─── Form: a text input on flat glass ────────────────────────────────────────

import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';

import type { IconName } from '../../theme/iconName';
import { MOST_SCALE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { useFieldStyles } from './fieldStyles';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  boxStyle?: ViewStyle;
}

export function TextBox({
  icon,
  trailing,
  invalid,
  boxStyle,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        boxStyle,
        focused && (invalid ? styles.focusedInvalid : styles.focused),
        invalid && styles.invalid,
      ]}
    >
      {icon && <Glyph name={icon} tone="quiet" size={18} />}
      <TextInput
        maxFontSizeMultiplier={MOST_SCALE.content}
        placeholderTextColor={palette.quiet}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

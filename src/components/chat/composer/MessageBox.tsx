// ─── Component: the rounded box that grows with a message ────────────────────

import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CORNER, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { MOST_SCALE } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import { useFieldStyles } from '../../form/fieldStyles';
import { platformInput } from './platformInput';

interface MessageBoxProps {
  ref: Ref<TextInput>;
  value: string;
  autoFocus: boolean;
  onChange(text: string): void;
  onCursor(position: number): void;
  onSend(): void;
}

export function MessageBox({ onChange, onCursor, onSend, ...input }: MessageBoxProps): ReactNode {
  const field = useFieldStyles();
  const { quiet, isDark } = usePalette();
  const [focused, setFocused] = useState(false);
  const { style, ...behaviour } = platformInput(onSend);

  return (
    <View style={[field.box, styles.box, focused && field.focused]}>
      <TextInput
        {...input}
        {...behaviour}
        multiline
        aria-label="Message"
        placeholder="Message"
        maxFontSizeMultiplier={MOST_SCALE.content}
        placeholderTextColor={quiet}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => onCursor(nativeEvent.selection.end)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[field.input, styles.input, style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: TOUCH_TARGET, paddingLeft: SPACE.gutter, borderRadius: CORNER.sheet },
  input: { maxHeight: 132, paddingVertical: SPACE.row },
});

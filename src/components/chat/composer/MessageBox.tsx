// ─── Component: the rounded box that grows with a message ────────────────────

import { type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { CORNER, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { TextBox } from '../../form/TextBox';
import { platformInput } from './platformInput';

interface MessageBoxProps {
  ref?: Ref<TextInput>;
  value: string;
  label?: string;
  autoFocus?: boolean;
  onChange(text: string): void;
  onCursor?(position: number): void;
  onSend(): void;
}

export function MessageBox({
  label = 'Message',
  onChange,
  onCursor,
  onSend,
  ...input
}: MessageBoxProps): ReactNode {
  const { style, ...behaviour } = platformInput(onSend);

  return (
    <TextBox
      {...input}
      {...behaviour}
      multiline
      aria-label={label}
      placeholder={label}
      onChangeText={onChange}
      onSelectionChange={({ nativeEvent }) => onCursor?.(nativeEvent.selection.end)}
      boxStyle={styles.box}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: TOUCH_TARGET, paddingLeft: SPACE.gutter, borderRadius: CORNER.sheet },
  input: { minHeight: 0, maxHeight: 132, paddingVertical: SPACE.row },
});

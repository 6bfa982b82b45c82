// ─── Calls: the number being dialled ─────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { useAccount } from '../../context/AccountContext';
import { TOUCH_TARGET } from '../../theme/metrics';
import { scalable } from '../../theme/textScale';
import { FACE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { dialMask } from '../../utils/dialMask';

interface NumberEntryProps {
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
}

const LONGEST_IN_LARGE_TYPE = 13;
const MOST_NUMBER_SCALE = 1.2;

export function NumberEntry({ value, onChange, onSubmit }: NumberEntryProps): ReactNode {
  const { country } = useAccount().company;
  const { ink, quiet } = usePalette();
  const isLarge = value !== '' && value.length <= LONGEST_IN_LARGE_TYPE;

  return (
    <MaskInput
      aria-label="Number to call"
      placeholder="Number or extension"
      placeholderTextColor={quiet}
      value={value}
      mask={(text = '') => dialMask(text, country)}
      onChangeText={(_spaced, keys) => onChange(keys)}
      onSubmitEditing={onSubmit}
      inputMode="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MOST_NUMBER_SCALE}
      style={[styles.entry, { color: ink }, isLarge && styles.large]}
    />
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FACE.regular,
    ...scalable({ fontSize: 20 }, MOST_NUMBER_SCALE),
    textAlign: 'center',
  },
  large: scalable({ fontSize: 32 }, MOST_NUMBER_SCALE),
});

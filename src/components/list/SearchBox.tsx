// ─── List: a search field ────────────────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextBox } from '../form/TextBox';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactNode {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon="search"
      trailing={
        value !== '' && (
          <Tap aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
            <Glyph name="close-circle" tone="quiet" />
          </Tap>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { alignItems: 'center', justifyContent: 'center' } });

// ─── List: a search field ────────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { useIsCramped } from '../../theme/useIsCramped';
import { TextBox } from '../form/TextBox';
import { GlyphButton } from '../ui/GlyphButton';

interface SearchBoxProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchBox({ label, value, autoFocus, onChange }: SearchBoxProps): ReactNode {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={useIsCramped() ? 'Search' : label}
      value={value}
      autoFocus={autoFocus}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon="search"
      trailing={
        value !== '' && (
          <GlyphButton
            icon="close-circle"
            tone="quiet"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

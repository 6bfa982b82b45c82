// ─── List: says what a list shows, and offers the other choices ──────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { ChoiceSheet, type Choice } from '../ui/ChoiceSheet';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

interface ListFilterProps<Value> {
  title: string;
  /** The first is shown for a value that is not among them. */
  choices: readonly [Choice<Value>, ...Choice<Value>[]];
  value: Value;
  onChange(value: Value): void;
}

export function ListFilter<Value>({
  title,
  choices,
  value,
  onChange,
}: ListFilterProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const { label } = choices.find((choice) => choice.value === value) ?? choices[0];

  return (
    <>
      <Tap aria-label={`Showing: ${label}`} onPress={() => setOpen(true)} style={styles.opener}>
        <Words
          kind="strong"
          tone="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_SCALE.frame}
          style={styles.label}
        >
          {label}
        </Words>
        <Glyph name="chevron-down" size={16} />
      </Tap>
      <ChoiceSheet
        open={open}
        title={title}
        choices={choices}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    // The list brings its own gutter.
    marginBottom: -SPACE.md,
    zIndex: 1,
  },
  label: { flexShrink: 1 },
});

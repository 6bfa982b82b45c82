// ─── Component: narrows the list to one box ──────────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VoicemailBox } from '#domain/model/voicemail';
import { boxLabel } from '../../hooks/voicemail/useMyBoxes';
import { SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { ChoiceSheet, type Choice } from '../ui/ChoiceSheet';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

interface BoxFilterProps {
  boxes: VoicemailBox[];
  /** Undefined shows them all. */
  boxId: string | undefined;
  onChange(boxId: string | undefined): void;
}

const ALL_BOXES: Choice<undefined> = {
  value: undefined,
  label: 'All boxes',
  icon: 'file-tray-stacked-outline',
};

function choiceOf(box: VoicemailBox): Choice<string> {
  const icon = box.kind === 'personal' ? 'person-outline' : 'people-outline';
  return { value: box.id, label: boxLabel(box), icon };
}

export function BoxFilter({ boxes, boxId, onChange }: BoxFilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  const choices = [ALL_BOXES, ...boxes.map(choiceOf)];
  const { label } = choices.find(({ value }) => value === boxId) ?? ALL_BOXES;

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
        title="Show voicemail from"
        choices={choices}
        value={boxId}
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

// ─── Overlay: a yes-or-no question ───────────────────────────────────────────

import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/overlays/useBackButton';
import { useQuestionStore } from '../../stores/questionStore';
import { CORNER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Scroller } from '../page/Scroller';
import { Button } from '../ui/Button';
import { onKeys, TAKES_FOCUS } from '../ui/keyboardProps';
import { Pane } from '../ui/Pane';
import { Words } from '../ui/Words';

export function QuestionLayer(): ReactNode {
  const styles = useStyles();
  const question = useQuestionStore((state) => state.open);
  useBackButton(question && (() => question.answer(false)));
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const { title, detail, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      {...TAKES_FOCUS}
      {...onKeys({ Escape: () => answer(false) })}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Scroller centred>
        <Pane style={styles.card}>
          <Words kind="heading" role="heading">
            {title}
          </Words>
          <Words tone="quiet">{detail}</Words>
          <Button
            look={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button look="glass" label={cancelLabel} onPress={() => answer(false)} />
        </Pane>
      </Scroller>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  card: { padding: SPACE.lg, borderRadius: CORNER.sheet, backgroundColor: palette.raised },
}));

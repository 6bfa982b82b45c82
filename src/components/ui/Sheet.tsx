// ─── UI: a bottom sheet ──────────────────────────────────────────────────────

import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCovered } from '../../stores/coverStore';
import { useQuestionStore } from '../../stores/questionStore';
import { COLUMN, CORNER, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { useIsWide } from '../../theme/useIsWide';
import { PaletteOverride, themedStyles, usePalette } from '../../theme/usePalette';
import { BannerSlot } from './BannerSlot';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';
import { TapShield } from './TapShield';
import { useDragAway } from './useDragAway';
import { Words } from './Words';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** iOS only: the sheet has gone, so that a system picker can now be shown. */
  onGone?: () => void;
  /** For a child that scrolls itself, such as a list: the sheet takes most of the screen. */
  tall?: boolean;
  /** While it holds work under way, a tap outside or a pull does not close it. */
  pinned?: boolean;
  children: ReactNode;
}

/** A modal is drawn above everything, so it steps aside for a question or an incoming call. */
function useMustStepAside(): boolean {
  const asking = useQuestionStore((state) => state.open !== null);
  const covered = useIsCovered();
  const belongsToCall = use(PaletteOverride) !== null;
  return asking || (covered && !belongsToCall);
}

function Panel({ title, onClose, tall, pinned, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { sky } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { distance, grip } = useDragAway(onClose);
  const floats = useIsWide();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, floats && styles.centred, { paddingTop: top }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        disabled={pinned}
        onPress={onClose}
      />
      <LinearGradient
        colors={sky}
        style={[
          styles.sheet,
          floats ? styles.floating : styles.docked,
          tall && styles.tall,
          { top: distance, paddingBottom: floats ? 0 : bottom },
        ]}
      >
        <View {...(!floats && !pinned && grip)} style={styles.top}>
          {!floats && <View style={styles.handle} />}
          <Stack across style={styles.bar}>
            <Words
              kind="bar"
              role="heading"
              aria-level={2}
              numberOfLines={2}
              maxFontSizeMultiplier={MOST_SCALE.frame}
              style={styles.title}
            >
              {title}
            </Words>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </Stack>
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </LinearGradient>
    </KeyboardAvoidingView>
  );
}

export function Sheet(sheet: SheetProps): ReactNode {
  const mustStepAside = useMustStepAside();
  return (
    <Modal
      visible={sheet.open && !mustStepAside}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={sheet.title}
      onRequestClose={sheet.onClose}
      onDismiss={sheet.onGone}
    >
      <Panel {...sheet} />
      <BannerSlot />
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    ...COLUMN,
    maxHeight: '92%',
    overflow: 'hidden',
    // In the dark, only this rim tells the sheet from the scrim.
    boxShadow: `0px 0px 0px 1px ${palette.bevel.left}`,
  },
  docked: { borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet },
  floating: { maxWidth: 480, borderRadius: CORNER.sheet },
  tall: { height: '92%' },
  top: { minHeight: 64, justifyContent: 'flex-end', userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: palette.fieldRim,
  },
  bar: { paddingLeft: SPACE.lg, paddingRight: SPACE.gutter, paddingVertical: SPACE.xs },
  title: { flex: 1 },
  content: { gap: SPACE.row, padding: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
}));

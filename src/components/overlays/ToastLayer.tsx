// ─── Overlay: a toast that springs from the top ──────────────────────────────

import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, PanResponder, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore, type Toast } from '../../stores/toastStore';
import { BELOW_BAR, COLUMN, CORNER, LIFT, SPACE } from '../../theme/metrics';
import { NATIVE_DRIVER } from '../../theme/motion';
import { MOST_SCALE } from '../../theme/typography';
import { useIsCramped } from '../../theme/useIsCramped';
import { useIsWide } from '../../theme/useIsWide';
import { raisedOf, themedStyles } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { FillLayer } from '../ui/FillLayer';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

const BRIEF_MS = 4000;
const READING_MS = 7000;
const SWIPE_DISTANCE = 12;

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { icon, title, detail, action } = toast;
  const styles = useStyles();
  const cramped = useIsCramped();
  const [offset] = useState(() => new Animated.Value(-BELOW_BAR));
  const entrance = { transform: [{ translateY: offset }] };

  const dismiss = useCallback(() => dismissToast(toast), [toast]);
  const swipeAway = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => dy < -SWIPE_DISTANCE,
        onPanResponderGrant: dismiss,
      }),
    [dismiss],
  );

  useEffect(() => {
    Animated.spring(offset, { toValue: 0, ...NATIVE_DRIVER }).start();
    AccessibilityInfo.announceForAccessibility([title, detail].join(' '));
    const timer = setTimeout(dismiss, (action ?? detail) ? READING_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [offset, title, detail, action, dismiss]);

  function act(): void {
    dismiss();
    action?.run();
  }

  return (
    <Animated.View
      role="status"
      style={[styles.card, !action && !detail && styles.seeThrough, entrance]}
      {...swipeAway.panHandlers}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.message}>
        {!cramped && (
          <Stack centred style={styles.disc}>
            <FillLayer corner={CORNER.round} />
            <Glyph name={icon} tone="onFill" />
          </Stack>
        )}
        <Stack grow gap="hair">
          <Words kind="strong" numberOfLines={2} maxFontSizeMultiplier={MOST_SCALE.frame}>
            {title}
          </Words>
          {detail !== undefined && (
            <Words
              kind="hint"
              tone="quiet"
              numberOfLines={4}
              maxFontSizeMultiplier={MOST_SCALE.frame}
            >
              {detail}
            </Words>
          )}
        </Stack>
      </Pressable>
      {action && <Button look="link" label={action.label} onPress={act} style={styles.action} />}
    </Animated.View>
  );
}

export function ToastLayer(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { staying, toast } = useToastStore();
  return (
    <View style={[styles.layer, useIsWide() ? styles.corner : { top: top + BELOW_BAR }]}>
      {[staying, toast].map((shown) => shown && <ToastCard key={shown.serial} toast={shown} />)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  // Clear of the ringing banner, and above a composer or a Save button.
  corner: { left: 'auto', bottom: 88, width: 400 },
  card: {
    ...COLUMN,
    ...raisedOf(palette),
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.sheet,
    boxShadow: LIFT.glow,
  },
  // What lies under a bare confirmation must still answer.
  seeThrough: { pointerEvents: 'none' },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.row,
    padding: SPACE.md,
  },
  disc: { width: 36, height: 36 },
  action: { paddingLeft: SPACE.xs },
}));

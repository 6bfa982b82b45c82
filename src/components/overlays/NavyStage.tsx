// ─── Overlay: the navy screen of a call or a meeting ─────────────────────────

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { addCover } from '../../stores/coverStore';
import { CORNER, LIFT, SPACE, WIDE } from '../../theme/metrics';
import { NAVY } from '../../theme/palettes';
import { PaletteOverride } from '../../theme/usePalette';
import { Sky } from '../page/Sky';

interface NavyStageProps {
  label: string;
  wide?: boolean;
  /** It takes only the first list's place, and the rest of a wide window stays in use. */
  docked?: boolean;
  children: ReactNode;
}

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

export function NavyStage({ label, wide, docked, children }: NavyStageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dock = [styles.docked, { top: insets.top, bottom: insets.bottom }];

  useEffect(() => {
    if (docked) return undefined;
    Keyboard.dismiss();
    return addCover();
  }, [docked]);

  return (
    <PaletteOverride value={NAVY}>
      <View role="dialog" aria-label={label} style={docked ? dock : StyleSheet.absoluteFill}>
        {!docked && <StatusBar style="light" />}
        <SafeAreaInsetsContext value={docked ? NO_INSETS : insets}>
          <Sky wide={wide}>{children}</Sky>
        </SafeAreaInsetsContext>
      </View>
    </PaletteOverride>
  );
}

const styles = StyleSheet.create({
  docked: {
    position: 'absolute',
    left: WIDE.rail + SPACE.sm,
    width: WIDE.list - SPACE.sm - SPACE.gutter,
    marginVertical: SPACE.gutter,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: NAVY.bevel.left,
    borderRadius: CORNER.sheet,
    boxShadow: LIFT.glow,
  },
});

// ─── Overlay: the navy screen of a call or a meeting ─────────────────────────

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { addCover } from '../../stores/coverStore';
import { NAVY } from '../../theme/palettes';
import { PaletteOverride } from '../../theme/usePalette';
import { Sky } from '../page/Sky';

interface NavyStageProps {
  label: string;
  wide?: boolean;
  children: ReactNode;
}

export function NavyStage({ label, wide, children }: NavyStageProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    return addCover();
  }, []);

  return (
    <PaletteOverride value={NAVY}>
      <View role="dialog" aria-label={label} style={StyleSheet.absoluteFill}>
        <StatusBar style="light" />
        <Sky wide={wide}>{children}</Sky>
      </View>
    </PaletteOverride>
  );
}

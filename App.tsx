// ─── Root: providers, the navigator, then the overlays ───────────────────────

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { GestureRoot } from './src/components/overlays/GestureRoot';
import { Overlays } from './src/components/overlays/Overlays';
import { Sky } from './src/components/page/Sky';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/services/data/queryClient';
import { FONT_FILES, SWAPS_FONTS } from './src/theme/typography';

export function App(): ReactNode {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  return (
    <GestureRoot style={styles.fill}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          {SWAPS_FONTS || fontsLoaded || fontFailure ? <RootNavigator /> : <Sky />}
          <Overlays />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

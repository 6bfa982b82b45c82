// ─── Root: providers, the navigator, then the overlays ───────────────────────

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Sky } from './src/components/page/Sky';
import { Overlays } from './src/navigation/Overlays';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/services/data/queryClient';
import { FONT_FILES, SWAPS_FONTS } from './src/theme/typography';

/** A component of its own, so that the fonts' arrival does not render the whole app again. */
function FontGate({ children }: { children: ReactNode }): ReactNode {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  return SWAPS_FONTS || fontsLoaded || fontFailure ? children : <Sky />;
}

export function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <FontGate>
          <RootNavigator />
        </FontGate>
        <Overlays />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

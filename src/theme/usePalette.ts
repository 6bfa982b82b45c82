// ─── Theme: the palette in force, and styles made from it ────────────────────

import { createContext, use } from 'react';
import { Appearance, StyleSheet, type ViewStyle } from 'react-native';
import { create } from 'zustand';

import { useAppearanceStore } from '../stores/appearanceStore';
import { LIFT } from './metrics';
import { DAY, MIDNIGHT, type Palette } from './palettes';

/** Call and meeting screens set NAVY here, and every shared part inside them follows. */
export const PaletteOverride = createContext<Palette | null>(null);

/** One listener for the app. `useColorScheme` would add one for every text and icon. */
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(colorScheme));

export function usePalette(): Palette {
  const system = useSystemScheme();
  const chosen = useAppearanceStore((state) => state.appearance);
  const scheme = chosen === 'system' ? system : chosen;
  return use(PaletteOverride) ?? (scheme === 'dark' ? MIDNIGHT : DAY);
}

/** Makes a hook whose styles are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new Map<Palette, Styles>();
  function stylesFor(palette: Palette): Styles {
    const styles = built.get(palette) ?? StyleSheet.create<Styles>(build(palette));
    built.set(palette, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(usePalette());
  };
}

/** A rim lit from the top left. */
export function bevelOf({ bevel, glass }: Palette): ViewStyle {
  return {
    backgroundColor: glass,
    borderWidth: 1.5,
    borderTopColor: bevel.top,
    borderLeftColor: bevel.left,
    borderBottomColor: bevel.bottom,
    borderRightColor: bevel.right,
  };
}

/** An opaque surface over a page. In the dark its shadow is lost, and its rim shows its edge. */
export function raisedOf({ raised, hairline }: Palette): ViewStyle {
  return { backgroundColor: raised, borderWidth: 1, borderColor: hairline, boxShadow: LIFT.card };
}

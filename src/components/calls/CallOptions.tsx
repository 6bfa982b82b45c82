// ─── Calls: the caller ID and the mode of the next call ──────────────────────

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useCallerIds } from '../../hooks/calls/useCallerIds';
import { useAction } from '../../hooks/data/useAction';
import { callModeOf, chooseCallMode } from '../../services/calling/verifiedMobile';
import { useIsOnline } from '../../stores/networkStore';
import { CORNER, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { CallerIdSheet } from './CallerIdSheet';

const MODES = [
  { mode: 'voip', label: 'VoIP', icon: 'wifi' },
  { mode: 'carrier', label: 'Carrier', icon: 'cellular' },
] as const;

function CallerIdPicker(): ReactNode {
  const styles = useStyles();
  const { country } = useAccount().company;
  const { current, loading } = useCallerIds();
  const [open, setOpen] = useState(false);
  // Offline, a call shows the choice that the server already has.
  const online = useIsOnline();
  const whenNone = loading ? '…' : 'None yet';
  const shown = current ? displayNumber(current.e164, country) : whenNone;

  return (
    <>
      <Tap
        aria-label={`Caller ID: ${shown}`}
        disabled={!online}
        onPress={() => setOpen(true)}
        style={styles.picker}
      >
        <View style={styles.pickerWords}>
          <Words kind="tag" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={MOST_SCALE.frame}>
            Caller ID
          </Words>
          <Words kind="strong" numberOfLines={1} maxFontSizeMultiplier={MOST_SCALE.frame}>
            {shown}
          </Words>
        </View>
        <Glyph name="chevron-down" size={16} />
      </Tap>
      <CallerIdSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

function ModeToggle(): ReactNode {
  const styles = useStyles();
  const current = callModeOf(useAccount().user);
  const choose = useAction(chooseCallMode);

  return (
    <View role="radiogroup" aria-label="Call mode" style={styles.track}>
      {MODES.map(({ mode, label, icon }) => {
        const tone = mode === current ? 'accent' : 'quiet';
        return (
          <Tap
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={mode === current}
            onPress={() => choose.run(mode)}
            style={[styles.mode, mode === current && styles.chosenMode]}
          >
            <Glyph name={icon} tone={tone} size={16} />
            <Words kind="tag" tone={tone} maxFontSizeMultiplier={MOST_SCALE.frame}>
              {label}
            </Words>
          </Tap>
        );
      })}
    </View>
  );
}

export function CallOptions(): ReactNode {
  return (
    <Stack across gap="sm">
      <CallerIdPicker />
      <ModeToggle />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: {
    ...bevelOf(palette),
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control,
  },
  pickerWords: { flex: 1 },
  track: { ...bevelOf(palette), flexDirection: 'row', borderRadius: CORNER.control },
  mode: { minWidth: 56, alignItems: 'center', justifyContent: 'center' },
  chosenMode: {
    borderWidth: 1.5,
    borderColor: palette.accent,
    borderRadius: CORNER.control - 1.5,
    backgroundColor: palette.selected,
  },
}));

// ─── Calls: matching contacts under the number, or why VoIP won't work ───────

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useCallsElsewhere } from '../../hooks/calls/useCallsElsewhere';
import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { useDialSuggestions } from '../../hooks/contacts/useDialSuggestions';
import { useAction } from '../../hooks/data/useAction';
import { callModeOf, chooseCallMode } from '../../services/calling/verifiedMobile';
import { useCallStore } from '../../stores/callStore';
import { useIsOnline } from '../../stores/networkStore';
import { CORNER, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Monogram } from '../ui/Monogram';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

interface DialHelpProps {
  typed: string;
  onDial(number: string): void;
}

function Suggestions({ typed, onDial }: DialHelpProps): ReactNode {
  const styles = useStyles();
  const suggestions = useDialSuggestions(/^\+?(\d+)$/.exec(typed)?.[1] ?? '');
  const short = useIsShortScreen();
  const hasCallCard = useCallsElsewhere().count > 0;

  // The empty strip keeps the number from jumping, unless a live call's card needs its room.
  if (suggestions.length === 0 && short && hasCallCard) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(({ id, name, number, detail }) => (
        <Tap
          key={id}
          aria-label={`Call ${name}, ${detail}`}
          onPress={() => onDial(number)}
          style={styles.chip}
        >
          <Monogram name={name} size={32} />
          <Stack style={styles.words}>
            <Words kind="label" numberOfLines={1} maxFontSizeMultiplier={MOST_SCALE.frame}>
              {name}
            </Words>
            <Words
              kind="caption"
              tone="quiet"
              numberOfLines={1}
              maxFontSizeMultiplier={MOST_SCALE.frame}
            >
              {detail}
            </Words>
          </Stack>
          <Glyph name="call" tone="success" size={16} />
        </Tap>
      ))}
    </ScrollView>
  );
}

export function DialHelp(props: DialHelpProps): ReactNode {
  const { user } = useAccount();
  const online = useIsOnline();
  const lineIsDown = useCallStore((state) => state.line === 'down');
  const chooseCarrier = useAction(() => chooseCallMode('carrier'));

  if (callModeOf(user) === 'carrier' || (online && !lineIsDown)) return <Suggestions {...props} />;
  return (
    <Notice
      tone="warning"
      text={online ? 'VoIP can’t connect.' : 'VoIP needs data.'}
      action={{ label: 'Use Carrier', run: chooseCarrier.run }}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexGrow: 0, minHeight: TOUCH_TARGET },
  chips: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm },
  chip: {
    ...bevelOf(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
    borderRadius: CORNER.round,
  },
  words: { rowGap: 0, maxWidth: 160 },
}));

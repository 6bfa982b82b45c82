// ─── Calls: the user's extension, and whether it can take calls ──────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Extension } from '#domain/model/extension';
import { useAccount } from '../../context/AccountContext';
import { unsentOf } from '../../services/data/unsent';
import { useCallStore } from '../../stores/callStore';
import { useIsOnline } from '../../stores/networkStore';
import { CORNER, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

const CONNECTING = {
  text: 'Connecting…',
  tone: 'warning',
  icon: 'ellipsis-horizontal-circle',
} as const;
const DOWN = { text: 'Can’t take calls', tone: 'danger', icon: 'alert-circle' } as const;

const UNDISTURBED = { text: 'Do Not Disturb', tone: 'danger', icon: 'moon' } as const;
const UNSENT = { text: 'Change not sent', tone: 'warning', icon: 'time' } as const;

const LOOKS = {
  starting: CONNECTING,
  connecting: CONNECTING,
  closed: CONNECTING,
  down: DOWN,
  ready: { text: 'Ready for calls', tone: 'success', icon: 'checkmark-circle' },
} as const;

type Look = (typeof LOOKS)[keyof typeof LOOKS] | typeof UNDISTURBED | typeof UNSENT;

function connectedLook(extension: Extension | null | undefined): Look {
  if (unsentOf(extension, 'doNotDisturb')) return UNSENT;
  return extension?.doNotDisturb ? UNDISTURBED : LOOKS.ready;
}

export function LineBadge(): ReactNode {
  const styles = useStyles();
  const { extension } = useAccount();
  const line = useCallStore((state) => state.line);
  const look = useIsOnline() ? LOOKS[line] : DOWN;
  const { text, tone, icon } = look === LOOKS.ready ? connectedLook(extension) : look;

  return (
    <Stack across gap="sm" accessible role="status" aria-live="polite" style={styles.badge}>
      <Glyph name={icon} tone={tone} size={22} />
      <View>
        <Words kind="label" maxFontSizeMultiplier={MOST_SCALE.frame}>
          Ext. {extension?.number}
        </Words>
        <Words kind="tag" tone={tone} maxFontSizeMultiplier={MOST_SCALE.frame}>
          {text}
        </Words>
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    ...bevelOf(palette),
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.row,
    paddingRight: SPACE.gutter,
    borderRadius: CORNER.round,
  },
}));

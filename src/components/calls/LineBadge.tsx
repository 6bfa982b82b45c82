// ─── Calls: the user's extension, and whether it can take calls ──────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Extension } from '#domain/model/extension';
import { useAccount } from '../../context/AccountContext';
import { unsentOf } from '../../services/data/unsent';
import { deviceChecks } from '../../services/ringCheck/checks';
import { useCallStore } from '../../stores/callStore';
import { useIsOnline } from '../../stores/networkStore';
import { useReadinessStore, type Readiness } from '../../stores/readinessStore';
import type { IconName } from '../../theme/iconName';
import { CORNER, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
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

interface Look {
  text: string;
  tone: Tone;
  icon: IconName;
}

function connectedLook(extension: Extension | null | undefined, readiness: Readiness): Look {
  if (unsentOf(extension, 'doNotDisturb')) return UNSENT;
  if (extension?.doNotDisturb) return UNDISTURBED;

  const warning = deviceChecks(readiness).find(({ verdict }) => verdict === 'fail')?.warning;
  return warning ? { text: warning, tone: 'warning', icon: 'warning' } : LOOKS.ready;
}

export function LineBadge(): ReactNode {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { extension } = useAccount();
  const readiness = useReadinessStore();
  const line = useCallStore((state) => state.line);
  const look = useIsOnline() ? LOOKS[line] : DOWN;
  const { text, tone, icon } = look === LOOKS.ready ? connectedLook(extension, readiness) : look;

  return (
    <Tap
      aria-live="polite"
      accessibilityHint="Checks whether your phone will ring"
      onPress={() => navigate('RingCheck')}
      style={styles.badge}
    >
      <Glyph name={icon} tone={tone} size={22} />
      <View>
        <Words kind="label" maxFontSizeMultiplier={MOST_SCALE.frame}>
          Ext. {extension?.number}
        </Words>
        <Words kind="tag" tone={tone} maxFontSizeMultiplier={MOST_SCALE.frame}>
          {text}
        </Words>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    ...bevelOf(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.row,
    paddingRight: SPACE.gutter,
    borderRadius: CORNER.round,
  },
}));

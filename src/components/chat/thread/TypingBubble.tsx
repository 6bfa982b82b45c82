// ─── Component: bouncing dots while a colleague types ────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { firstNameOf, memberName } from '#domain/chat/conversations';
import { useChat } from '../../../context/ChatContext';
import { CORNER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { Bubble } from './Bubble';

const DOT_DELAYS = ['0ms', '150ms', '300ms'] as const;

const BOUNCE = {
  animationName: {
    '0%': { transform: [{ translateY: 0 }] },
    '25%': { transform: [{ translateY: -4 }] },
    '50%': { transform: [{ translateY: 0 }] },
  },
  animationDuration: '1100ms',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

function captionFor(names: string[]): string {
  if (names.length > 2) return 'Several people are typing';
  return `${names.map(firstNameOf).join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing`;
}

export function TypingBubble({ userIds }: { userIds: string[] }): ReactNode {
  const styles = useStyles();
  const { conversation } = useChat();
  const still = useReducedMotion();
  const names = userIds.map((id) => memberName(conversation, id));

  return (
    <View aria-live="polite" style={styles.row}>
      <Bubble own={false} speaker={conversation.kind === 'team' ? names[0] : undefined}>
        <Stack across gap="xs">
          {DOT_DELAYS.map((animationDelay) => (
            <Animated.View
              key={animationDelay}
              style={[styles.dot, !still && { ...BOUNCE, animationDelay }]}
            />
          ))}
          <Words kind="caption" tone="onFill" style={styles.caption}>
            {captionFor(names)}
          </Words>
        </Stack>
      </Bubble>
    </View>
  );
}

const useStyles = themedStyles(({ onFill }) => ({
  row: { marginTop: SPACE.sm },
  dot: { width: 7, height: 7, borderRadius: CORNER.round, backgroundColor: onFill },
  caption: { flexShrink: 1, marginLeft: SPACE.xs },
}));

// ─── Component: the reactions under a bubble, and who gave them ──────────────

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { nameFor } from '#domain/chat/conversations';
import type { ReactionGroup } from '#domain/chat/reactions';
import { useChat } from '../../../context/ChatContext';
import { CORNER, SPACE } from '../../../theme/metrics';
import { MOST_SCALE } from '../../../theme/typography';
import { raisedOf, themedStyles } from '../../../theme/usePalette';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Words } from '../../ui/Words';

function countedText({ emoji, userIds }: ReactionGroup): string {
  return `${emoji} ${userIds.length}`;
}

export function ReactionCounts({
  groups,
  own,
}: {
  groups: ReactionGroup[];
  own: boolean;
}): ReactNode {
  const styles = useStyles();
  const { conversation, userId } = useChat();
  const [naming, setNaming] = useState(false);
  const received = conversation.kind === 'team' ? styles.besideAvatar : null;

  return (
    <>
      <Tap
        aria-label={`Reactions: ${groups.map(countedText).join(', ')}`}
        onPress={() => setNaming(true)}
        style={[styles.target, own ? styles.own : received]}
      >
        <View style={styles.pill}>
          {groups.map((group) => (
            <Words key={group.emoji} kind="label" maxFontSizeMultiplier={MOST_SCALE.frame}>
              {countedText(group)}
            </Words>
          ))}
        </View>
      </Tap>
      {naming && (
        <Sheet open title="Reactions" onClose={() => setNaming(false)}>
          {groups.map((group) => (
            <Row
              key={group.emoji}
              title={countedText(group)}
              detail={group.userIds.map((id) => nameFor(userId, conversation, id)).join(', ')}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // The pill overlaps the bubble's edge. Its target is taller than it looks.
  target: {
    alignSelf: 'flex-start',
    marginTop: -SPACE.row,
    marginBottom: -SPACE.sm,
    marginHorizontal: SPACE.lg,
  },
  own: { alignSelf: 'flex-end' },
  besideAvatar: { marginLeft: 2 * SPACE.xl },
  pill: {
    ...raisedOf(palette),
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.row,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
  },
}));

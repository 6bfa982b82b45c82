// ─── Component: a colleague's initials and line, with their presence ─────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Extension } from '#domain/model/extension';
import { CORNER } from '../../theme/metrics';
import { FILLS } from '../../theme/palettes';
import { themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Monogram } from '../ui/Monogram';
import { Words } from '../ui/Words';
import { usePresenceLook } from './presenceLooks';

export function PresenceAvatar({
  extension,
  size,
}: {
  extension: Extension;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  const mark = usePresenceLook(extension)?.mark;
  return (
    <View>
      <Monogram name={extension.name} size={size} />
      {mark && (
        <View style={[styles.mark, { backgroundColor: FILLS[mark.fill][0] }]}>
          <Glyph name={mark.icon} tone="onFill" size={10} />
        </View>
      )}
    </View>
  );
}

export function PresenceLine({ extension }: { extension: Extension }): ReactNode {
  const look = usePresenceLook(extension);
  return (
    <Words kind="hint" tone="quiet">
      Ext. {extension.number}
      {look && ' · '}
      {look && (
        <Words kind="hint" tone={look.tone}>
          {look.text}
        </Words>
      )}
    </Words>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  mark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: raised,
  },
}));

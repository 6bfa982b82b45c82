// ─── Component: one fax in the list ──────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePartyName } from '../../hooks/contacts/usePartyName';
import { unsentOf } from '../../services/data/unsent';
import { restoreFax } from '../../services/fax/faxActions';
import type { ShownFax } from '../../services/fax/shownFax';
import { MOST_SCALE } from '../../theme/typography';
import { countText } from '../../utils/countText';
import { briefMomentText } from '../../utils/timeText';
import { RestoreButton } from '../messages/Restoring';
import { GlyphTile } from '../ui/GlyphTile';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { statusLookOf } from './statusLooks';

export function FaxRow({ fax }: { fax: ShownFax }): ReactNode {
  const navigation = useNavigation();
  const party = usePartyName(fax.remoteE164);
  const { label, icon, tone } = statusLookOf(fax);

  return (
    <Row
      title={fax.direction === 'out' ? `To ${party}` : party}
      highlighted={!fax.read}
      opens={fax.id}
      onPress={() => navigation.navigate('Fax', { faxId: fax.id })}
      leading={<GlyphTile name={icon} tone={tone} size={46} />}
      detail={
        <Words kind="hint" tone="quiet" numberOfLines={2}>
          <Words kind="label" tone={tone}>
            {label}
          </Words>
          {fax.pages > 0 && ` · ${countText(fax.pages, 'page')}`}
          {fax.forwardedBy !== null && ` · via ${fax.forwardedBy}`}
        </Words>
      }
      trailing={
        <Stack gap="xs" style={styles.end}>
          <Words kind="caption" tone="quiet" maxFontSizeMultiplier={MOST_SCALE.frame}>
            {briefMomentText(fax.createdAt)}
          </Words>
          {!fax.read && (
            <Words kind="label" tone="accent" maxFontSizeMultiplier={MOST_SCALE.frame}>
              New
            </Words>
          )}
        </Stack>
      }
      unsent={fax.draft ? null : unsentOf(fax, 'deleted')}
      actions={fax.deleted && <RestoreButton name={party} onRestore={() => restoreFax(fax)} />}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });

// ─── Component: where a fax has got to, and why ──────────────────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { canBeRetried, isUnderWay } from '#domain/fax/outcome';
import { useAction } from '../../hooks/data/useAction';
import type { ShownFax } from '../../hooks/fax/useUnsentFaxes';
import { retryFax } from '../../services/fax/faxActions';
import { retryQueued } from '../../services/sendQueue/sendQueue';
import { useIsOnline } from '../../stores/networkStore';
import { useSendQueueStore } from '../../stores/sendQueueStore';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { countText } from '../../utils/countText';
import { momentText } from '../../utils/timeText';
import { Button } from '../ui/Button';
import { GlyphTile } from '../ui/GlyphTile';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { statusLookOf } from './statusLooks';

function unsentProgressText(uploaded: number, online: boolean): string {
  if (!online) return 'It will be sent when you’re back online.';
  return uploaded < 1 ? `Uploading, ${Math.round(uploaded * 100)}%` : 'Preparing the pages…';
}

function explanationOf(fax: ShownFax, uploaded: number, online: boolean): string | null {
  if (fax.error) return fax.error;
  if (fax.unsent) return unsentProgressText(uploaded, online);
  if (isUnderWay(fax)) return 'You can close the app. You’ll be told if it fails.';
  if (fax.status === 'delivered') return 'The other fax machine confirmed every page.';
  return fax.forwardedBy && `Forwarded by ${fax.forwardedBy}`;
}

export function FaxStatusCard({ fax }: { fax: ShownFax }): ReactNode {
  const { accent } = usePalette();
  const online = useIsOnline();
  const uploaded = useSendQueueStore(({ progress }) => progress[fax.id] ?? 0);
  const retry = useAction(() => (fax.unsent ? retryQueued(fax.id) : retryFax(fax)));

  const { label, icon, tone } = statusLookOf(fax);
  const explanation = explanationOf(fax, uploaded, online);

  return (
    <Pane style={styles.card}>
      <Stack across>
        <GlyphTile name={icon} tone={tone} size={46} />
        <Stack grow gap="hair">
          <Words kind="bar" tone={tone} role="status" aria-live="polite">
            {label}
          </Words>
          <Words kind="hint" tone="quiet">
            {fax.pages > 0 && `${countText(fax.pages, 'page')} · `}
            {momentText(fax.createdAt)}
          </Words>
        </Stack>
        {isUnderWay(fax) && online && <ActivityIndicator color={accent} aria-label="Under way" />}
        {canBeRetried(fax) && <Button label="Retry" busy={retry.busy} onPress={retry.run} />}
      </Stack>
      {explanation ? (
        <Words kind="hint" tone={fax.error ? 'danger' : 'quiet'}>
          {explanation}
        </Words>
      ) : null}
    </Pane>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACE.gutter, marginBottom: SPACE.sm, padding: SPACE.md, gap: SPACE.sm },
});

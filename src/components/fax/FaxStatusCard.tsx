// ─── Component: where a fax has got to, and why ──────────────────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { canBeRetried, isUnderWay, wasCancelled } from '#domain/fax/outcome';
import { useAction } from '../../hooks/data/useAction';
import { unsentOf, type Unsent } from '../../services/data/unsent';
import { retryFax } from '../../services/fax/faxActions';
import type { ShownFax } from '../../services/fax/shownFax';
import { retryQueued } from '../../services/sendQueue/sendQueue';
import { useIsConnected } from '../../stores/networkStore';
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

function unsentText({ state, progress }: Unsent, online: boolean): string {
  if (!online) return 'It will be sent when you’re back online.';
  if (state === 'waiting') return 'It will be sent as soon as Dialfinch can be reached.';
  return progress < 1 ? `Uploading, ${Math.round(progress * 100)}%` : 'Preparing the pages…';
}

function explanationOf(fax: ShownFax, online: boolean): string | null {
  if (fax.cancelling) return 'It isn’t stopped yet, and may still be delivered.';
  if (fax.error) return fax.error;
  const unsent = fax.status === 'queued' ? unsentOf(fax, 'status') : null;
  if (unsent && (fax.draft || unsent.state === 'waiting')) return unsentText(unsent, online);
  if (isUnderWay(fax)) return 'You can close the app. You’ll be told if it fails.';
  if (fax.status === 'delivered') return 'The other fax machine confirmed every page.';
  return fax.forwardedBy && `Forwarded by ${fax.forwardedBy}`;
}

export function FaxStatusCard({ fax }: { fax: ShownFax }): ReactNode {
  const { accent } = usePalette();
  const online = useIsConnected();
  const retry = useAction(() => (fax.draft ? retryQueued(fax.id) : retryFax(fax)));

  const { label, icon, tone } = statusLookOf(fax);
  const explanation = explanationOf(fax, online);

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
        <Words kind="hint" tone={fax.error && !wasCancelled(fax) ? 'danger' : 'quiet'}>
          {explanation}
        </Words>
      ) : null}
    </Pane>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACE.gutter, marginBottom: SPACE.sm, padding: SPACE.md, gap: SPACE.sm },
});

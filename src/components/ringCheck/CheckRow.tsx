// ─── Ring check: one finding, with the button that mends it ──────────────────

import type { ReactNode } from 'react';

import { useAction } from '../../hooks/data/useAction';
import type { Check } from '../../services/ringCheck/checks';
import { useIsCramped } from '../../theme/useIsCramped';
import { Button } from '../ui/Button';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

const LOOKS = {
  pass: { name: 'checkmark-circle', tone: 'success' },
  checking: { name: 'time-outline', tone: 'quiet' },
  note: { name: 'information-circle', tone: 'accent' },
  fail: { name: 'alert-circle', tone: 'danger' },
} as const;

export function CheckRow({ title, verdict, detail, remedy }: Check): ReactNode {
  const mend = useAction(async () => remedy?.run());
  return (
    <Row
      leading={!useIsCramped() && <Glyph {...LOOKS[verdict]} size={26} />}
      title={title}
      tone={verdict === 'fail' ? 'danger' : undefined}
      detail={
        <Stack gap="sm">
          <Words kind="hint" tone="quiet" aria-live="polite">
            {detail}
          </Words>
          {remedy && (
            <Button look="glass" label={remedy.label} busy={mend.busy} onPress={mend.run} />
          )}
        </Stack>
      }
    />
  );
}

// ─── UI: a strip that says what happened, with at most one action ────────────

import type { ReactNode } from 'react';

import type { IconName } from '../../theme/iconName';
import { CORNER, SPACE } from '../../theme/metrics';
import { useIsCramped } from '../../theme/useIsCramped';
import { themedStyles } from '../../theme/usePalette';
import { Button } from './Button';
import { Glyph } from './Glyph';
import { Stack } from './Stack';
import { Words } from './Words';

interface NoticeProps {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: { label: string; run(): void };
}

const ICONS = {
  accent: 'information-circle',
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
} as const;

export function Notice({
  text,
  tone = 'accent',
  icon = ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <Stack
      across={!cramped}
      gap={cramped ? 'hair' : 'row'}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.strip}
    >
      {!cramped && <Glyph name={icon} tone={tone} />}
      <Words kind="hint" tone={tone === 'accent' ? 'ink' : tone} style={styles.text}>
        {text}
      </Words>
      {action && (
        <Button
          look="link"
          label={action.label}
          onPress={action.run}
          style={cramped ? styles.actionBelow : styles.action}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.fieldFill,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.row },
  action: { maxWidth: '40%', paddingHorizontal: 0 },
  actionBelow: { alignSelf: 'flex-end', marginTop: -SPACE.md, paddingHorizontal: 0 },
}));

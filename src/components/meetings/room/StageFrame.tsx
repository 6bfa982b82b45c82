// ─── Meeting room: the navy frame of the preview and the room ────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBackButton } from '../../../hooks/overlays/useBackButton';
import type { IconName } from '../../../theme/iconName';
import { SPACE } from '../../../theme/metrics';
import { NavyStage } from '../../overlays/NavyStage';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

interface StageFrameProps {
  label: string;
  title: string;
  subtitle: ReactNode;
  back?: { icon: IconName; label: string; onPress(): void };
  actions?: ReactNode;
  wide?: boolean;
  children: ReactNode;
}

export function StageFrame({
  label,
  title,
  subtitle,
  back,
  actions,
  wide,
  children,
}: StageFrameProps): ReactNode {
  useBackButton(back?.onPress ?? null);
  return (
    <NavyStage label={label} wide={wide}>
      <Stack grow style={styles.frame}>
        <Stack across gap="sm">
          {back && <RoundButton {...back} tone="ink" />}
          <Stack grow gap="hair" style={styles.heading}>
            <Words kind="bar" role="heading" aria-level={1} numberOfLines={1}>
              {title}
            </Words>
            <Words kind="hint" tone="quiet" numberOfLines={1}>
              {subtitle}
            </Words>
          </Stack>
          {actions}
        </Stack>
        {children}
      </Stack>
    </NavyStage>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACE.gutter },
  heading: { paddingLeft: SPACE.xs },
});

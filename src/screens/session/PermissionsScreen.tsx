// ─── Screen: why the app needs the microphone and notifications ──────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Scroller } from '../../components/page/Scroller';
import { Sky } from '../../components/page/Sky';
import { Button } from '../../components/ui/Button';
import { GlyphTile } from '../../components/ui/GlyphTile';
import { Row, type RowProps } from '../../components/ui/Row';
import { Stack } from '../../components/ui/Stack';
import { Words } from '../../components/ui/Words';
import { useAction } from '../../hooks/data/useAction';
import {
  askablePermissions,
  askForPermissions,
  type PermissionName,
} from '../../services/permissions/permissions';
import { useReadinessStore } from '../../stores/readinessStore';
import { useIsCramped } from '../../theme/useIsCramped';

const REASONS: Record<PermissionName, RowProps> = {
  microphone: {
    icon: 'mic-outline',
    title: 'Microphone',
    detail: 'So that callers hear you the moment you answer.',
  },
  notifications: {
    icon: 'notifications-outline',
    title: 'Notifications',
    detail: 'So that you hear about missed calls, voicemail and messages.',
  },
};

export function PermissionsScreen(): ReactNode {
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const [names] = useState(() => askablePermissions(useReadinessStore.getState()));
  const ask = useAction(() => askForPermissions().then(navigation.goBack));
  const canAsk = names.length > 0;

  return (
    <Sky>
      <Scroller centred>
        <Stack centred gap="sm">
          {!cramped && <GlyphTile name="call" size={72} />}
          <Words kind="heading" role="heading" centred>
            Before your first call
          </Words>
          <Words tone="quiet" centred>
            {canAsk
              ? 'Give permission now, so that no caller has to wait while you do.'
              : 'There’s nothing left to ask you for on this device.'}
          </Words>
        </Stack>
        <Stack gap="row">
          {names.map((name) => (
            <Row key={name} {...REASONS[name]} />
          ))}
        </Stack>
        <Stack gap="xs">
          <Button label="Continue" busy={ask.busy} onPress={ask.run} />
          {canAsk && <Button look="link" label="Not now" onPress={navigation.goBack} />}
        </Stack>
      </Scroller>
    </Sky>
  );
}

// ─── Call: Speaker, or a choice of outputs when there is a headset ───────────

import { useState, type ReactNode } from 'react';

import { useAction } from '../../hooks/data/useAction';
import { systemCalls } from '../../services/calling/device/systemCalls';
import { useAudioRouteStore, type AudioRoute } from '../../stores/audioRouteStore';
import type { IconName } from '../../theme/iconName';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { RoundControl, type RoundControlProps } from './RoundControl';

const ICONS: Record<AudioRoute['type'], IconName> = {
  Phone: 'phone-portrait-outline',
  Speaker: 'volume-high',
  Headset: 'headset',
  Bluetooth: 'bluetooth',
  CarAudio: 'car',
};

export function AudioRouteControl(control: Partial<RoundControlProps>): ReactNode {
  const routes = useAudioRouteStore((state) => state.routes);
  const choose = useAction(systemCalls.chooseRoute);
  const [open, setOpen] = useState(false);
  const current = routes.find((route) => route.selected);
  const [next, ...more] = routes.filter((route) => route !== current);

  if (more.length === 0) {
    return (
      <RoundControl
        {...control}
        icon={ICONS.Speaker}
        label="Speaker"
        on={current?.type === 'Speaker'}
        disabled={control.disabled || !next}
        onPress={next && (() => choose.run(next.name))}
      />
    );
  }
  return (
    <>
      <RoundControl
        {...control}
        icon={ICONS[current?.type ?? 'Phone']}
        label="Audio"
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        title="Listen on"
        choices={routes.map(({ name, type }) => ({ value: name, label: name, icon: ICONS[type] }))}
        value={current?.name}
        onChange={choose.run}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

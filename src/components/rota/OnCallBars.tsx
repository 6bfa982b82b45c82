// ─── Rota: a bar for each rota whose calls are the user’s now ────────────────

import type { ReactNode } from 'react';

import type { Rota } from '#domain/model/rota';
import { useAccount } from '../../context/AccountContext';
import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { useMyRotas } from '../../hooks/rota/useMyRotas';
import { useTurn } from '../../hooks/rota/useTurn';
import { untilText } from '../../utils/timeText';
import { StatusStrip } from '../page/StatusStrip';

function OnCallBar({ rota }: { rota: Rota }): ReactNode {
  const { extension } = useAccount();
  const { extensionId, until } = useTurn(rota);
  // A second line would push Dial off a short screen.
  const isShort = useIsShortScreen();
  if (extensionId !== extension?.id) return null;

  const text = `You’re on call for ${rota.name}${until ? ` ${untilText(until)}` : ''}`;
  return <StatusStrip icon="calendar" tone="accent" text={isShort ? 'You’re on call' : text} />;
}

export function OnCallBars(): ReactNode {
  return useMyRotas().rows.map((rota) => <OnCallBar key={rota.id} rota={rota} />);
}

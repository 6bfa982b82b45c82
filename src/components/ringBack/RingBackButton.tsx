// ─── Ringing back: dials the caller, asking first if a colleague has them ────

import type { ReactNode } from 'react';

import type { RingBack } from '#domain/model/ringBack';
import { handlerAt } from '#domain/ringBack/handling';
import { useAccount } from '../../context/AccountContext';
import { placeCall } from '../../services/calling/placeCall';
import { useIsConnected } from '../../stores/networkStore';
import { askUser } from '../../stores/questionStore';
import { RoundButton, type RoundButtonProps } from '../ui/RoundButton';
import { handlingText } from './ringBackText';

interface RingBackButtonProps extends Pick<RoundButtonProps, 'label' | 'captioned' | 'size'> {
  entry: RingBack;
}

export function RingBackButton({ entry, ...button }: RingBackButtonProps): ReactNode {
  const { extensionId } = useAccount().user;
  // Offline the entry may be out of date, so the switch decides.
  const isTaken = useIsConnected() && entry.liveCall !== null;

  async function ring(): Promise<void> {
    const handler = handlerAt(entry, Date.now());
    const question = {
      title: 'Ring them anyway?',
      detail: `${handlingText(entry, extensionId, Date.now())}.`,
      confirmLabel: 'Ring anyway',
    };
    const isFree = !handler || handler.id === extensionId;
    if (isFree || (await askUser(question))) await placeCall(entry.id);
  }

  return <RoundButton {...button} icon="call" fill="success" disabled={isTaken} onPress={ring} />;
}

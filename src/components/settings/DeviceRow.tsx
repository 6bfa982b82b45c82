// ─── Settings: one sign-in, which can be ended from another ──────────────────

import type { ReactNode } from 'react';

import type { SignIn } from '#domain/model/signIn';
import { useAction } from '../../hooks/data/useAction';
import { useOwnSignInId } from '../../hooks/session/useSignIns';
import { perform } from '../../services/server';
import { askUser } from '../../stores/questionStore';
import { showDone } from '../../stores/toastStore';
import { momentText } from '../../utils/timeText';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';

async function confirmAndEnd({ id }: SignIn): Promise<void> {
  const agreed = await askUser({
    title: 'Sign that device out?',
    detail:
      'Its calls end, it stops ringing, and whatever it hasn’t sent yet is deleted. If someone else may know your password, change that too.',
    confirmLabel: 'Sign it out',
    destructive: true,
  });
  if (!agreed) return;
  await perform('signOutDevice', { signInId: id });
  showDone('Device signed out');
}

export function DeviceRow({ signIn }: { signIn: SignIn }): ReactNode {
  const ownId = useOwnSignInId();
  const signOut = useAction(confirmAndEnd);
  const isOwn = signIn.id === ownId;
  const name = signIn.deviceName ?? 'Unknown device';
  const lastUse = isOwn ? 'This device' : `Last opened: ${momentText(signIn.seenAt)}`;

  return (
    <Row
      icon="phone-portrait-outline"
      title={name}
      detail={`${lastUse}\nSigned in: ${momentText(signIn.signedInAt)}`}
      highlighted={isOwn}
      actions={
        Boolean(ownId) &&
        !isOwn && (
          <RoundButton
            icon="log-out-outline"
            tone="danger"
            label={`Sign out ${name}`}
            busy={signOut.busy}
            onPress={() => signOut.run(signIn)}
          />
        )
      }
    />
  );
}

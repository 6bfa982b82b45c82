// ─── Navigation: signed out, choosing a password, or signed in ───────────────

import { parse, useLinkingURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';

import { Guarded } from '../components/page/Guarded';
import { IS_GUEST_PAGE } from '../config/guestPage';
import { useSessionStore } from '../stores/sessionStore';
import { AccountGate } from './AccountGate';
import { fixedScreen } from './fixedScreen';
import { WaitingPage } from './screenFrame';

const WelcomeScreen = fixedScreen('Welcome');
const GuestScreen = fixedScreen('Guest');
const ChoosePasswordScreen = fixedScreen('ChoosePassword');

function passwordCodeIn(url: string | null): string | undefined {
  if (!url?.includes('/password?')) return undefined;
  return parse(url).queryParams?.code?.toString();
}

function CurrentFlow(): ReactNode {
  const phase = useSessionStore((state) => state.phase);
  const userId = useSessionStore((state) => state.userId);
  const code = passwordCodeIn(useLinkingURL());
  const [spentCode, setSpentCode] = useState<string>();

  if (code && code !== spentCode) {
    return <ChoosePasswordScreen code={code} onLeave={() => setSpentCode(code)} />;
  }
  if (userId) return <AccountGate key={userId} userId={userId} />;
  return phase === 'signedOut' ? <WelcomeScreen /> : <WaitingPage />;
}

export function RootNavigator(): ReactNode {
  return (
    <Guarded fallback={<WaitingPage />}>
      {IS_GUEST_PAGE ? <GuestScreen /> : <CurrentFlow />}
    </Guarded>
  );
}

// ─── Screen: signing in, or asking for a new password ────────────────────────

import { useState, type ReactNode } from 'react';

import { ForgotPasswordCard } from '../../components/session/ForgotPasswordCard';
import { SignInCard } from '../../components/session/SignInCard';

export default function WelcomeScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [forgot, setForgot] = useState(false);

  function turnCard(typedEmail: string): void {
    setEmail(typedEmail);
    setForgot(!forgot);
  }

  return forgot ? (
    <ForgotPasswordCard email={email} onBack={turnCard} />
  ) : (
    <SignInCard email={email} onForgot={turnCard} />
  );
}

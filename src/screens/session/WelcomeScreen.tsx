// ─── Screen: the ways of signing in ──────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import { CompanySignInCard } from '../../components/session/CompanySignInCard';
import { ForgotPasswordCard } from '../../components/session/ForgotPasswordCard';
import { SignInCard } from '../../components/session/SignInCard';
import type { WelcomeCard } from '../../components/session/welcomeCard';

const CARDS = { password: SignInCard, company: CompanySignInCard, forgot: ForgotPasswordCard };

export default function WelcomeScreen(): ReactNode {
  const [shown, setShown] = useState({ card: 'password' as WelcomeCard, email: '' });
  const Card = CARDS[shown.card];
  return <Card email={shown.email} turnTo={(card, email) => setShown({ card, email })} />;
}

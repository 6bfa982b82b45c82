// ─── Screen: the ways of signing in ──────────────────────────────────────────

import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';

import { CompanySignInCard } from '../../components/session/CompanySignInCard';
import { ForgotPasswordCard } from '../../components/session/ForgotPasswordCard';
import { SignInCard } from '../../components/session/SignInCard';
import type { WelcomeCard } from '../../components/session/welcomeCard';

// In a browser a company's provider returns to this screen in a pop-up, which hands the reply back.
maybeCompleteAuthSession();

const CARDS = { password: SignInCard, company: CompanySignInCard, forgot: ForgotPasswordCard };

export function WelcomeScreen(): ReactNode {
  const [shown, setShown] = useState({ card: 'password' as WelcomeCard, email: '' });
  const Card = CARDS[shown.card];
  return <Card email={shown.email} turnTo={(card, email) => setShown({ card, email })} />;
}

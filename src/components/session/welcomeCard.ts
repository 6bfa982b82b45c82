// ─── Session: what the welcome screen's cards share ──────────────────────────

export type WelcomeCard = 'password' | 'company' | 'forgot';

export interface WelcomeCardProps {
  email: string;
  /** Takes the typed address along, so that nobody types it twice. */
  turnTo(card: WelcomeCard, email: string): void;
}

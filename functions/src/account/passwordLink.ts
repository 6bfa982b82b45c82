// ─── Account: a link to the app's "Choose a password" screen ─────────────────

import { auth } from '../core/database';
import { settings } from '../core/settings';

/** The code inside is Firebase's own: random, good once, and expiring. */
export async function passwordLinkFor(email: string): Promise<string> {
  const firebaseLink = new URL(await auth.generatePasswordResetLink(email));
  const link = new URL('/password', settings().APP_URL);
  link.searchParams.set('code', firebaseLink.searchParams.get('oobCode') ?? '');
  return link.href;
}

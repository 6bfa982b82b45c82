// ─── Service: what is opened and closed as users come and go ─────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged, signOut } from 'firebase/auth';

import { appServices } from '../../config/appServices';
import { withdrawQuestion } from '../../stores/questionStore';
import { useSessionStore, type SignOutReason } from '../../stores/sessionStore';
import { useSharedFilesStore } from '../../stores/sharedFilesStore';
import { dismissToast, showFailure } from '../../stores/toastStore';
import { withDeadline } from '../../utils/deadline';
import { unreachable } from '../../utils/failure';
import { openStoredCache, wipeStoredCache } from '../data/storedCache';
import { wipeKeychain } from '../keychain';
import { fileShelf } from '../media/fileShelf';
import { openSendQueue } from '../sendQueue/sendQueue';
import { wipeUserStorage } from '../userStorage';
import { changingSignIn, endOwnSignIn } from './ownSignIn';

type Task = () => Promise<unknown>;

const FAREWELL_DEADLINE_MS = 5000;
/** Present from signing in to signing out, so a sign-in that ends any other way is noticed. */
const HOLDER_KEY = 'sessionHolder';

const farewells = new Set<Task>();
let closers: (() => void)[] = [];

/** Runs while the user is still signed in, to revoke or remove what this device holds. */
export function beforeSignOut(task: Task): () => void {
  farewells.add(task);
  return () => farewells.delete(task);
}

function closeStores(): void {
  closers.forEach((close) => close());
  closers = [];
}

/** These sit outside the navigator, so they would outlast the user's screens. */
function clearLeftovers(): void {
  dismissToast();
  withdrawQuestion();
  useSharedFilesStore.setState({ files: [] });
}

async function wipeDevice({ except }: { except?: string } = {}): Promise<void> {
  await Promise.allSettled([
    wipeUserStorage({ except }),
    fileShelf.wipe(except),
    wipeKeychain(except),
  ]);
}

/** Firebase also drops a sign-in when its own server fails, so unsent work waits for its owner. */
async function noticeRevocation(): Promise<void> {
  const userId = await AsyncStorage.getItem(HOLDER_KEY);
  if (!userId) return;
  useSessionStore.setState(({ signOutReason }) => ({ signOutReason: signOutReason ?? 'revoked' }));
  await Promise.allSettled([wipeStoredCache(userId), wipeKeychain()]);
  await AsyncStorage.removeItem(HOLDER_KEY);
}

async function changeUser(userId: string | undefined): Promise<void> {
  closeStores();
  useSessionStore.setState({
    phase: userId ? 'starting' : 'signedOut',
    userId: null,
    account: null,
  });
  if (!userId) return noticeRevocation();

  closers = await Promise.all([openStoredCache(userId), openSendQueue(userId)]);
  closers.push(clearLeftovers);
  useSessionStore.setState({ phase: 'signedIn', userId, signOutReason: null });
  await wipeDevice({ except: userId });
  await AsyncStorage.setItem(HOLDER_KEY, userId);
}

export function watchSession(): void {
  let changing = Promise.resolve();
  onAuthStateChanged(appServices().backend.auth, (user) => {
    changing = changing.then(() => changeUser(user?.uid)).catch(showFailure);
  });
}

function briefly(task: Task): Promise<unknown> {
  return withDeadline(task(), FAREWELL_DEADLINE_MS, unreachable()).catch(() => undefined);
}

/** Keeps what the device stores, for a user who is about to sign in again. */
export async function leaveSession(): Promise<void> {
  await Promise.all([...farewells].map(briefly));
  // The screens go first, or they would show their lists being refused.
  useSessionStore.setState({ phase: 'starting', userId: null, account: null });
  await briefly(endOwnSignIn);
  await AsyncStorage.removeItem(HOLDER_KEY);
  await signOut(appServices().backend.auth);
}

export async function endSession(signOutReason: SignOutReason | null = null): Promise<void> {
  useSessionStore.setState({ signOutReason });
  await changingSignIn(leaveSession);
  closeStores();
  await wipeDevice();
}

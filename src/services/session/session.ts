// ─── Service: what is opened and closed as users come and go ─────────────────

import { onAuthStateChanged, signOut } from 'firebase/auth';

import { appServices } from '../../config/appServices';
import { withdrawQuestion } from '../../stores/questionStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSharedFilesStore } from '../../stores/sharedFilesStore';
import { dismissToast, showFailure } from '../../stores/toastStore';
import { withDeadline } from '../../utils/deadline';
import { unreachable } from '../../utils/failure';
import { openStoredCache } from '../data/storedCache';
import { wipeKeychain } from '../keychain';
import { fileShelf } from '../media/fileShelf';
import { openSendQueue } from '../sendQueue/sendQueue';
import { wipeUserStorage } from '../userStorage';

type Task = () => Promise<unknown>;

const FAREWELL_DEADLINE_MS = 5000;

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

async function changeUser(userId: string | undefined): Promise<void> {
  closeStores();
  useSessionStore.setState({
    phase: userId ? 'starting' : 'signedOut',
    userId: null,
    account: null,
  });
  if (!userId) return;

  closers = await Promise.all([openStoredCache(userId), openSendQueue(userId)]);
  closers.push(clearLeftovers);
  useSessionStore.setState({ phase: 'signedIn', userId });
  // A session that merely expired keeps its unsent items, for the same user only.
  await wipeDevice({ except: userId });
}

export function watchSession(): void {
  let changing = Promise.resolve();
  onAuthStateChanged(appServices().backend.auth, (user) => {
    changing = changing.then(() => changeUser(user?.uid)).catch(showFailure);
  });
}

export async function endSession(): Promise<void> {
  await Promise.allSettled(
    [...farewells].map((task) => withDeadline(task(), FAREWELL_DEADLINE_MS, unreachable())),
  );
  await signOut(appServices().backend.auth);
  closeStores();
  await wipeDevice();
}

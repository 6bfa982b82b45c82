// ─── Service: keeps this device's push registration true to who is signed in ───

import AsyncStorage from '@react-native-async-storage/async-storage';

import { pushRegistrationsOf, type PushRegistration } from '#domain/push';
import { appServices } from '../../config/appServices';
import { useNetworkStore } from '../../stores/networkStore';
import { useReadinessStore } from '../../stores/readinessStore';
import { useSessionStore } from '../../stores/sessionStore';
import { withDeadline } from '../../utils/deadline';
import { unreachable } from '../../utils/failure';
import { putDocument, removeDocument } from '../data/documents';
import { deviceId } from '../deviceId';
import { perform } from '../server';
import { beforeSignOut } from '../session/session';

type Holder = Pick<PushRegistration, 'userId' | 'token'>;

/** Outlives a sign-out, so that one made offline can still be finished. */
const HOLDER_KEY = 'pushHolder';
const ATTEMPT_DEADLINE_MS = 30_000;
const RETRY_MS = 30_000;

let working = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

async function storedHolder(): Promise<Holder | null> {
  return JSON.parse((await AsyncStorage.getItem(HOLDER_KEY)) ?? 'null');
}

/** Someone without an extension gets no pushes. */
function userToReach(): string | undefined {
  const { account } = useSessionStore.getState();
  return account?.extension ? account.user.id : undefined;
}

async function releaseFromFormerUser(): Promise<void> {
  const holder = await storedHolder();
  const { phase, userId } = useSessionStore.getState();
  if (!holder || phase === 'starting' || holder.userId === userId) return;

  await perform('forgetPushToken', { token: holder.token });
  await AsyncStorage.removeItem(HOLDER_KEY);
}

async function register(userId: string): Promise<void> {
  const tokens = await appServices().pushService.register();
  if (!tokens || userToReach() !== userId) return;

  // A token can outlive a reinstall, and with it an earlier user's registration.
  const { token } = tokens;
  if ((await storedHolder())?.token !== token) await perform('forgetPushToken', { token });

  await AsyncStorage.setItem(HOLDER_KEY, JSON.stringify({ userId, token } satisfies Holder));
  const registration = { ...tokens, id: await deviceId(), userId, refreshedAt: Date.now() };
  await putDocument<PushRegistration>(pushRegistrationsOf(userId), registration);
  // An iPhone is woken only through its PushKit token.
  useReadinessStore.setState({
    canBeWoken: tokens.platform !== 'ios' || tokens.voipToken !== null,
  });
}

async function unregister(): Promise<void> {
  const holder = await storedHolder();
  if (!holder) return;
  await removeDocument(pushRegistrationsOf(holder.userId), await deviceId());
  await AsyncStorage.removeItem(HOLDER_KEY);
}

async function reconcile(): Promise<void> {
  await releaseFromFormerUser();
  const userId = userToReach();
  if (userId) await register(userId);
}

async function attempt(): Promise<void> {
  clearTimeout(retry);
  retry = undefined;
  await withDeadline(reconcile(), ATTEMPT_DEADLINE_MS, unreachable()).catch(() => {
    useReadinessStore.setState({ canBeWoken: userToReach() ? false : null });
    retry = setTimeout(refreshPushRegistration, RETRY_MS);
  });
}

/** Never fails: the outcome is `canBeWoken`. */
export function refreshPushRegistration(): Promise<void> {
  working = working.then(attempt);
  return working;
}

export function watchPushRegistration(): void {
  beforeSignOut(unregister);
  useSessionStore.subscribe((now, before) => {
    const sameExtension = now.account?.extension?.id === before.account?.extension?.id;
    if (now.phase === before.phase && sameExtension) return;
    useReadinessStore.setState({ canBeWoken: null });
    void refreshPushRegistration();
  });
  useNetworkStore.subscribe(({ online }) => {
    if (online && retry) void refreshPushRegistration();
  });
}

// ─── Device: the Android module in modules/call-service ──────────────────────

import { requireOptionalNativeModule, type NativeModule } from 'expo';

import type { SystemAction } from './systemCall';

declare class CallServiceModule extends NativeModule<{ action(action: SystemAction): void }> {
  present(id: string, name: string, ringing: boolean): void;
  silence(): void;
  dismiss(): void;
  coverLockScreen(covers: boolean): void;
  canUseFullScreenIntent(): boolean;
  isBatteryRestricted(): boolean;
  openFullScreenIntentPage(): void;
  openBatteryPage(): void;
}

/** Null on iOS, where CallKit does all of this, and in a browser. */
export const callServiceModule = requireOptionalNativeModule<CallServiceModule>('CallService');

// ─── Config: the services that an entry point hands to the app ───────────────

import type { MediaStore } from '../services/media/mediaStore';
import type { PushService } from '../services/push/pushService';
import type { Backend } from './backend';

export interface AppServices {
  backend: Backend;
  pushService: PushService;
  mediaStore: MediaStore;
  /** An address from the server as this device must spell it; in production, the same one. */
  reach(url: string): string;
}

let provided: AppServices | undefined;

export function provideServices(services: AppServices): void {
  provided = services;
}

export function appServices(): AppServices {
  if (!provided) throw new Error('The entry point must call provideServices first.');
  return provided;
}

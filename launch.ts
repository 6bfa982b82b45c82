// ─── Root: starts the app with an entry point's services ─────────────────────

import { registerRootComponent } from 'expo';

import { App } from './App';
import { provideServices, type AppServices } from './src/config/appServices';
import { IS_GUEST_PAGE } from './src/config/guestPage';
import { startCalling } from './src/services/calling/startCalling';
import { watchConnectivity } from './src/services/connectivity';
import { watchPermissions } from './src/services/permissions/permissions';
import { startPush } from './src/services/push/startPush';
import { watchTestCalls } from './src/services/ringCheck/testCall';
import { watchSession } from './src/services/session/session';

/** The watchers start outside React, because a call can wake the app with no screen at all. */
export function launch(services: AppServices): void {
  provideServices(services);
  watchConnectivity();
  // A guest has no account, and must leave alone what this browser stores for one.
  if (!IS_GUEST_PAGE) {
    watchSession();
    watchPermissions();
    startPush();
    watchTestCalls();
    startCalling();
  }
  registerRootComponent(App);
}

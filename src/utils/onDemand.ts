// ─── Utility: code that stays out of the first load ──────────────────────────

import { createElement, use, type ComponentType, type ReactNode } from 'react';

const waiting = new Set<() => Promise<unknown>>();

/** Wraps an `import()`, so that it is also fetched in the background and tried again if it fails. */
export function deferred<Module>(load: () => Promise<Module>): () => Promise<Module> {
  let loading: Promise<Module> | undefined;
  function loadOnce(): Promise<Module> {
    loading ??= load().then(
      (module) => {
        waiting.delete(loadOnce);
        return module;
      },
      (error) => {
        // React renders once more to see the failure, and must meet this same promise.
        setTimeout(() => (loading = undefined), 1000);
        throw error;
      },
    );
    return loading;
  }
  waiting.add(loadOnce);
  return loadOnce;
}

/** Like React's `lazy`, but once its code is here it renders without suspending. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const loadComponent = deferred(async () => (loaded = (await load()).default));
  return function OnDemand(props: Props): ReactNode {
    return createElement(loaded ?? use(loadComponent()), props);
  };
}

/** One at a time, so that a browser which then goes offline can still open every screen. */
export async function loadDeferredCode(): Promise<void> {
  for (const load of waiting) await load().catch(() => undefined);
}

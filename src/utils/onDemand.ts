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

/** Like React's `lazy`, for each component of a file. Once the file is here, none suspends. */
export function onDemand<Parts>(
  load: () => Promise<Parts>,
): <Name extends keyof Parts>(name: Name) => Parts[Name] {
  let loaded: Parts | undefined;
  const loadParts = deferred(async () => (loaded = await load()));

  return (name) => {
    function OnDemand(props: object): ReactNode {
      const parts = loaded ?? use(loadParts());
      return createElement(parts[name] as ComponentType, props);
    }
    return OnDemand as Parts[typeof name];
  };
}

/** One at a time, so that a browser which then goes offline can still open every screen. */
export async function loadDeferredCode(): Promise<void> {
  for (const load of waiting) await load().catch(() => undefined);
}

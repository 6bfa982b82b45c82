// ─── Service: the app's one query cache ──────────────────────────────────────

import { notifyManager, QueryClient } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';

// Tell subscribers of a change straight away. Left alone, react-query would do it on a timer.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: millisecondsInWeek, retry: false, refetchOnWindowFocus: false },
    // Offline, an action fails at once with its reason. What should wait uses the send queue.
    mutations: { networkMode: 'always' },
  },
});

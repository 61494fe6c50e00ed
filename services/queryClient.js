import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read shows Retry at once, instead of a skeleton through several 15 s timeouts.
    queries: { retry: false, staleTime: 2000 },
    // An offline mutation fails at once. By default it would be sent later, unprompted.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Spread into the options of a query whose data stays readable offline, across restarts. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

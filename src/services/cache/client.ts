import { QueryClient } from '@tanstack/react-query';

export function createCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always": a call made offline fails at once, where by default it would be queued.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // The default network mode pauses offline. Local reads must run, and API calls must fail, so that screens say why.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, refetchOnReconnect: true},
      mutations: {networkMode: 'always'},
    },
  });
}

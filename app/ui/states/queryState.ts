/** The part of a TanStack query result that decides between the loading, error and content states. */
export interface QueryState {
  isPending: boolean;
  error: unknown;
  refetch: () => unknown;
}

import type {QueryClient} from '@tanstack/react-query';

import {type ApiClient, createApiClient} from '../services/api/apiClient';
import {ApiError} from '../services/api/ApiError';
import type {HeadlessPlatform} from '../services/appServices';
import {getPortalQueryKey} from '../services/query/queryKeys';
import type {AppStore} from '../services/store/createAppStore';
import {readAccountId} from './readAccountId';
import {
  type SessionKind,
  sessionSlice,
  type SessionStatus,
} from './sessionSlice';

export interface SessionManager {
  /** Sends the session token. A 401 clears it and sets the status to `expired`. */
  api: ApiClient;
  /** For a private image's `Authorization` header. Null unless signed in. */
  getToken: () => string | null;
  /** The account of the current or the expired session. */
  getAccountId: () => string | null;
  /** Calls `listener` after the token or the account may have changed. */
  subscribe: (listener: () => void) => () => void;
  /** Reads the stored token, unless an earlier call did. It never rejects. */
  restore: () => Promise<void>;
  signIn: (token: string) => Promise<void>;
  /** Also asks the server to revoke the token. Rejects, and stays signed in, if it cannot be removed from the keychain. */
  signOut: () => Promise<void>;
}

interface SessionDependencies {
  platform: HeadlessPlatform;
  store: AppStore;
  queryClient: QueryClient;
}

export function createSessionManager(
  kind: SessionKind,
  {platform, store, queryClient}: SessionDependencies,
): SessionManager {
  const {secureStorage} = platform;
  const secretName = `${kind}Token` as const;
  const queryKey = getPortalQueryKey(kind);
  /** Undefined until it is known. */
  let token: string | null | undefined;
  let accountId: string | null = null;

  function setStatus(status: SessionStatus): void {
    store.dispatch(sessionSlice.actions.setSessionStatus({kind, status}));
  }

  async function restore(): Promise<void> {
    if (token !== undefined) return;
    // A locked keychain leaves the token unknown, so the next call reads it again.
    const storedToken = await secureStorage
      .get(secretName)
      .catch(() => undefined);
    applyStoredToken(storedToken);
  }

  function applyStoredToken(storedToken: typeof token): void {
    if (token !== undefined) return;
    token = storedToken;
    accountId = token ? readAccountId(token) : null;
    setStatus(token ? 'signedIn' : 'signedOut');
  }

  async function requireToken(): Promise<string> {
    await restore();
    if (token) return token;
    throw new ApiError('unauthorized', `the ${kind} session has no token`);
  }

  // Cached queries stay, so that an open form keeps its content through the next sign-in.
  async function expireToken(refusedToken: string): Promise<void> {
    if (refusedToken !== token) return;
    token = null;
    setStatus('expired');
    // If the removal fails, the next launch restores the token and the server refuses it again.
    await secureStorage.remove(secretName).catch(() => undefined);
  }

  // Signing out must work offline, so a failure is ignored: the token is gone from the phone, and expires on the server.
  async function revokeToken(removedToken: string): Promise<void> {
    await createApiClient(platform, {
      getToken: () => Promise.resolve(removedToken),
    })
      .delete('/auth/session')
      .catch(() => undefined);
  }

  return {
    api: createApiClient(platform, {
      getToken: requireToken,
      onUnauthorized: expireToken,
    }),
    getToken: () => token ?? null,
    getAccountId: () => accountId,
    subscribe: listener => store.subscribe(listener),
    restore,
    async signIn(nextToken) {
      await secureStorage.set(secretName, nextToken);
      token = nextToken;
      const previousAccountId = accountId;
      accountId = readAccountId(nextToken);
      for (const query of queryClient.getQueryCache().findAll({queryKey})) {
        if (query.getObserversCount() === 0)
          queryClient.getQueryCache().remove(query);
        else if (accountId === previousAccountId) query.invalidate();
        else query.reset();
      }
      setStatus('signedIn');
    },
    async signOut() {
      await secureStorage.remove(secretName);
      if (token) void revokeToken(token);
      token = null;
      accountId = null;
      setStatus('signedOut');
      queryClient.removeQueries({queryKey});
    },
  };
}

import type {PushReceiver} from '@townbell/domain/push/pushGateway';

import type {Unsubscribe} from './subscription';

/**
 * The phone's half of the push gateway. A transport for which the operating system holds the connection, such as
 * Apple's, has nothing to do in `connect` and `receivePendingMessages`.
 */
export interface PushService extends PushReceiver {
  /** Passes messages to the `onMessage` handlers as they arrive, until the returned function is called. */
  connect(token: string): Unsubscribe;
  /** Passes the waiting messages to the `onMessage` handlers, and resolves when they are handled. */
  receivePendingMessages(token: string): Promise<void>;
  /** Reports that the server no longer knows the token. */
  onTokenExpired(handler: () => void): Unsubscribe;
}

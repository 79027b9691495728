import type {PushContent, PushMessage, PushTopic} from './pushMessage';

export interface OutgoingPush extends PushContent {
  /** A retry repeats the key, and the gateway delivers each key at most once. */
  idempotencyKey: string;
}

/** The server's half. A rejected promise means that the caller may retry. */
export interface PushSender {
  send(deviceToken: string, message: OutgoingPush): Promise<void>;
  /** The bulk form of `send`, for every device that subscribes to `topic`. */
  sendToTopic(topic: PushTopic, message: OutgoingPush): Promise<void>;
}

/** If it rejects, the transport reports the message again. */
export type PushMessageHandler = (message: PushMessage) => Promise<void> | void;

/** The phone's half. */
export interface PushReceiver {
  /** Resolves to the device token. */
  register(topics: PushTopic[]): Promise<string>;
  updateTopics(token: string, topics: PushTopic[]): Promise<void>;
  /** Reports each message once, and returns the function that unsubscribes. */
  onMessage(handler: PushMessageHandler): () => void;
}

export type PushGateway = PushSender & PushReceiver;

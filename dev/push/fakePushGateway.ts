import type {
  OutgoingPush,
  PushGateway,
  PushMessageHandler,
} from '@townbell/domain/push/pushGateway';
import type {PushMessage, PushTopic} from '@townbell/domain/push/pushMessage';

/** While the gateway is `slow`, its calls stay pending until the condition changes. */
export type GatewayCondition =
  'available' | 'slow' | 'unreachable' | 'refusing';

export interface SentPush {
  deviceToken: string;
  idempotencyKey: string;
  message: PushMessage;
}

type TapHandler = (payload: PushMessage['payload']) => void;

/** Both halves of the gateway, in memory. A sent message reaches the handlers only when a test delivers it. */
export class FakePushGateway implements PushGateway {
  readonly sentPushes: SentPush[] = [];
  readonly topicsByToken = new Map<string, PushTopic[]>();
  /** Includes pending and failed calls. */
  callCount = 0;
  /** The token for which the app holds a connection. */
  connectedToken: string | null = null;

  private condition: GatewayCondition = 'available';
  private readonly pendingCalls: (() => void)[] = [];
  private readonly deliveredPushes = new Set<SentPush>();
  private readonly messageHandlers = new Set<PushMessageHandler>();
  private readonly expiryHandlers = new Set<() => void>();
  private readonly tapHandlers = new Set<TapHandler>();

  async register(topics: PushTopic[]): Promise<string> {
    await this.applyCondition();
    const token = `fake-push-token-${this.topicsByToken.size + 1}`;
    this.topicsByToken.set(token, topics);
    return token;
  }

  async updateTopics(token: string, topics: PushTopic[]): Promise<void> {
    await this.applyCondition();
    this.topicsByToken.set(token, topics);
  }

  async send(deviceToken: string, message: OutgoingPush): Promise<void> {
    await this.applyCondition();
    this.storePush(deviceToken, message);
  }

  async sendToTopic(topic: PushTopic, message: OutgoingPush): Promise<void> {
    await this.applyCondition();
    for (const [deviceToken, topics] of this.topicsByToken) {
      if (topics.includes(topic)) this.storePush(deviceToken, message);
    }
  }

  onMessage(handler: PushMessageHandler): () => void {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onTap(handler: TapHandler): () => void {
    this.tapHandlers.add(handler);
    return () => this.tapHandlers.delete(handler);
  }

  setCondition(condition: GatewayCondition): void {
    this.condition = condition;
    if (condition === 'slow') return;
    for (const resumeCall of this.pendingCalls.splice(0)) resumeCall();
  }

  /** Passes the undelivered messages of `deviceToken` to the `onMessage` handlers, and returns them. */
  deliverMessages(deviceToken: string): PushMessage[] {
    const messages = this.takePendingMessages(deviceToken);
    for (const message of messages) {
      for (const handler of this.messageHandlers) void handler(message);
    }
    return messages;
  }

  async receivePendingMessages(token: string): Promise<void> {
    for (const message of this.takePendingMessages(token)) {
      for (const handler of this.messageHandlers) await handler(message);
    }
  }

  connect(token: string): () => void {
    this.connectedToken = token;
    return () => {
      this.connectedToken = null;
    };
  }

  onTokenExpired(handler: () => void): () => void {
    this.expiryHandlers.add(handler);
    return () => this.expiryHandlers.delete(handler);
  }

  expireToken(token: string): void {
    this.topicsByToken.delete(token);
    for (const handler of this.expiryHandlers) handler();
  }

  tapMessage(message: PushMessage): void {
    for (const handler of this.tapHandlers) handler(message.payload);
  }

  private takePendingMessages(deviceToken: string): PushMessage[] {
    const pushes = this.sentPushes.filter(
      push =>
        push.deviceToken === deviceToken && !this.deliveredPushes.has(push),
    );
    for (const push of pushes) this.deliveredPushes.add(push);
    return pushes.map(push => push.message);
  }

  private async applyCondition(): Promise<void> {
    this.callCount += 1;
    if (this.condition === 'slow') {
      await new Promise<void>(resolve => this.pendingCalls.push(resolve));
    }
    if (this.condition !== 'available') {
      throw new Error(`push gateway is ${this.condition}`);
    }
  }

  private storePush(
    deviceToken: string,
    {idempotencyKey, ...content}: OutgoingPush,
  ): void {
    const isRepeated = this.sentPushes.some(
      push =>
        push.deviceToken === deviceToken &&
        push.idempotencyKey === idempotencyKey,
    );
    if (isRepeated) return;
    this.sentPushes.push({
      deviceToken,
      idempotencyKey,
      message: {id: this.sentPushes.length + 1, ...content},
    });
  }
}

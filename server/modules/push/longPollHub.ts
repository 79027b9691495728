import type {PushMessage} from '@townbell/domain/push/pushMessage';

import {createBatchLoader} from './batchLoader';

export interface PollPosition {
  pushToken: string;
  afterMessageId: number;
}

type ReadMessages = (
  positions: PollPosition[],
) => Promise<Map<number, PushMessage[]>>;

interface WaitingPoll {
  wake: () => void;
  end: () => void;
}

/** Holds the long polls of one instance. A waiting poll costs a timer and no database connection. */
export class LongPollHub {
  isClosed = false;
  private readonly pollsByToken = new Map<string, Set<WaitingPoll>>();
  private readonly loadMessages;

  constructor(readMessages: ReadMessages) {
    this.loadMessages = createBatchLoader(readMessages);
  }

  /** Resolves when there are messages, `waitMs` has passed or `signal` aborts; to undefined for an unknown token. */
  async waitForMessages(
    position: PollPosition,
    waitMs: number,
    signal: AbortSignal,
  ): Promise<PushMessage[] | undefined> {
    const poll = {
      hasEnded: waitMs === 0 || this.isClosed,
      wake: (): void => undefined,
      end: () => {
        poll.hasEnded = true;
        poll.wake();
      },
    };
    const timer = setTimeout(poll.end, waitMs);
    signal.addEventListener('abort', poll.end);
    const polls = this.pollsByToken.get(position.pushToken) ?? new Set();
    this.pollsByToken.set(position.pushToken, polls.add(poll));

    try {
      do {
        // Created before the read, so that a message which commits during the read still wakes the poll.
        const wakeUp = new Promise<void>(resolve => (poll.wake = resolve));
        const messages = await this.loadMessages(position);
        if (messages?.length !== 0) return messages;
        if (!poll.hasEnded) await wakeUp;
      } while (!poll.hasEnded);
      return [];
    } finally {
      clearTimeout(timer);
      polls.delete(poll);
      if (polls.size === 0) this.pollsByToken.delete(position.pushToken);
    }
  }

  wakeDevice(pushToken: string): void {
    for (const poll of this.pollsByToken.get(pushToken) ?? []) poll.wake();
  }

  wakeAll(): void {
    for (const pushToken of this.pollsByToken.keys())
      this.wakeDevice(pushToken);
  }

  /** Answers every poll at once, so that a shutdown does not wait for them. */
  close(): void {
    this.isClosed = true;
    for (const polls of this.pollsByToken.values()) {
      for (const poll of polls) poll.end();
    }
  }
}

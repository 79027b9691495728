import * as z from 'zod';

export const PUSH_TOPICS = ['news', 'events', 'warnings'] as const;
const MAX_POLL_WAIT_SECONDS = 60;

export const pushTopicSchema = z.enum(PUSH_TOPICS);

/** The `push` field of `POST /news`. */
export const newsPushSchema = z.object({topic: pushTopicSchema});

export const pushMessageSchema = z.object({
  /** Pass the id of the last received message as `afterMessageId`. */
  id: z.int(),
  /** The notification channel: the topic of a broadcast, or `reports`. */
  channel: z.enum([...PUSH_TOPICS, 'reports']),
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens. */
  payload: z.object({type: z.enum(['news', 'report']), targetId: z.string()}),
});

export const pushPollQuerySchema = z.object({
  afterMessageId: z.coerce.number().int().min(0).default(0),
  /** How long the server waits for a message if it has none. */
  waitSeconds: z.coerce.number().min(0).max(MAX_POLL_WAIT_SECONDS).default(0),
});

/** The response of `GET /push/messages`, oldest first. */
export const pushMessagesSchema = z.object({items: z.array(pushMessageSchema)});

export type PushTopic = (typeof PUSH_TOPICS)[number];
export type PushMessage = z.output<typeof pushMessageSchema>;
export type PushContent = Omit<PushMessage, 'id'>;

import {randomUUID} from 'node:crypto';

import type {NewsItem} from '@townbell/domain/content/news';
import type {Locale} from '@townbell/domain/municipality/locale';
import type {PushContent, PushTopic} from '@townbell/domain/push/pushMessage';

import {equalsAny} from '../../database/columns';
import type {Transaction} from '../../database/database';
import type {JobQueue} from '../../jobs/JobQueue';
import {devices} from '../devices/schema';
import {sendDevicePushJob, sendTopicPushJob} from './pushJobs';

const EXCERPT_MAX_LENGTH = 180;

/** Counts code points, because half of a surrogate pair cannot be stored. */
function createExcerpt(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  if (codePoints.length <= EXCERPT_MAX_LENGTH) return codePoints.join('');
  return `${codePoints
    .slice(0, EXCERPT_MAX_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/**
 * Enqueues one job, whatever the number of devices that subscribe to `topic`. The idempotency key names the item, so a
 * repeated call delivers no second message.
 */
export function enqueueNewsPush(
  jobQueue: JobQueue,
  transaction: Transaction,
  newsItem: NewsItem,
  topic: PushTopic,
): Promise<void> {
  return jobQueue.enqueue(transaction, sendTopicPushJob, {
    topic,
    message: {
      idempotencyKey: `news:${newsItem.id}`,
      channel: topic,
      title: newsItem.title,
      body: createExcerpt(newsItem.body),
      payload: {type: 'news', targetId: newsItem.id},
    },
  });
}

/** Enqueues one job for each of `deviceSecretHashes` that has a push registration, in the device's language. */
export async function enqueueDevicePushes(
  jobQueue: JobQueue,
  transaction: Transaction,
  deviceSecretHashes: string[],
  getContent: (locale: Locale) => PushContent,
): Promise<void> {
  const recipients = await transaction
    .select()
    .from(devices)
    .where(equalsAny(devices.deviceSecretHash, deviceSecretHashes));
  for (const {id, locale} of recipients) {
    await jobQueue.enqueue(transaction, sendDevicePushJob, {
      deviceRowId: id,
      message: {...getContent(locale), idempotencyKey: randomUUID()},
    });
  }
}

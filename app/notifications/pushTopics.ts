import type {PushTopic} from '@townbell/domain/push/pushMessage';

import type {IconName} from '../ui/Icon';

/** In display order. */
export const TOPICS: readonly {topic: PushTopic; icon: IconName}[] = [
  {topic: 'warnings', icon: 'warning-outline'},
  {topic: 'news', icon: 'newspaper-outline'},
  {topic: 'events', icon: 'calendar-outline'},
];

export function toggleTopic(
  topics: readonly PushTopic[],
  topic: PushTopic,
): PushTopic[] {
  return topics.includes(topic)
    ? topics.filter(other => other !== topic)
    : [...topics, topic];
}

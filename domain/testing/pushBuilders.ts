import type {OutgoingPush} from '../push/pushGateway';
import {buildUuid} from './reportBuilders';

export function buildOutgoingPush(
  overrides: Partial<OutgoingPush> = {},
): OutgoingPush {
  return {
    idempotencyKey: buildUuid(),
    channel: 'news',
    title: 'River path reopens',
    body: 'The repairs are finished.',
    payload: {type: 'news', targetId: 'news-1'},
    ...overrides,
  };
}

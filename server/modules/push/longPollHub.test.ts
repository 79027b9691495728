import {expect, it, vi} from 'vitest';

import {LongPollHub} from './longPollHub';

const WAIT_MS = 60_000;
const message = {id: 1};

function createHub() {
  const storedMessages = [];
  const readMessages = vi.fn(
    async positions =>
      new Map(positions.map((_, index) => [index, [...storedMessages]])),
  );
  const hub = new LongPollHub(readMessages);
  const startPoll = (pushToken, signal = new AbortController().signal) =>
    hub.waitForMessages({pushToken, afterMessageId: 0}, WAIT_MS, signal);
  return {hub, storedMessages, readMessages, startPoll};
}

it('answers 5,000 waiting polls with one more read', async () => {
  const {hub, storedMessages, readMessages, startPoll} = createHub();
  const polls = Array.from({length: 5000}, (_, index) =>
    startPoll(`token-${index}`),
  );
  await vi.waitUntil(() => readMessages.mock.calls.length > 0);

  storedMessages.push(message);
  hub.wakeAll();

  expect((await Promise.all(polls)).flat()).toHaveLength(5000);
  expect(readMessages).toHaveBeenCalledTimes(2);
});

it('reads again when a message arrives during a read', async () => {
  const {hub, storedMessages, readMessages, startPoll} = createHub();
  readMessages.mockImplementationOnce(async () => {
    storedMessages.push(message);
    hub.wakeDevice('token');
    return new Map([[0, []]]);
  });

  expect(await startPoll('token')).toEqual([message]);
});

it('ends a poll whose client disconnects', async () => {
  const controller = new AbortController();
  const poll = createHub().startPoll('token', controller.signal);

  controller.abort();

  expect(await poll).toEqual([]);
});

it('ends waiting polls when it closes', async () => {
  const {hub, startPoll} = createHub();
  const poll = startPoll('token');

  hub.close();

  expect(await poll).toEqual([]);
});

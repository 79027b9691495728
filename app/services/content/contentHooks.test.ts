import {buildEvent, buildNewsItem} from '@townbell/domain/testing/builders';

import {renderHookWithProviders} from '../../testing/renderWithProviders';
import {TEST_API_URL} from '../../testing/testPlatform';
import {useImageSource} from '../media/useImageSource';
import {useContentItem} from './useContentItem';

describe('useContentItem', () => {
  const event = buildEvent();
  // A query renders again only for the properties that a render has read.
  function useEvent() {
    const {data, error} = useContentItem('event', event.id);
    return {data, error};
  }

  it('returns a stored item offline', async () => {
    const {getResult} = await renderHookWithProviders(useEvent, {
      content: {events: [event]},
      isConnected: false,
    });

    expect(getResult().data).toEqual(event);
  });

  it('fetches an item that is not stored', async () => {
    const {getResult} = await renderHookWithProviders(useEvent, {
      setUp: ({server}) =>
        server.stubRoute('GET /content/event/:id', {body: event}),
    });

    expect(getResult().data).toEqual(event);
  });

  it('returns null after a sync deleted the item', async () => {
    const {getResult, server, services, runAndSettle} =
      await renderHookWithProviders(useEvent, {content: {events: [event]}});
    expect(getResult().data).toEqual(event);
    server.publish({deletedItems: [{type: 'event', id: event.id}]});

    await runAndSettle(() => services.sync.run('manual'));

    expect(getResult().data).toBeNull();
  });

  it('fails offline for an item that is not stored, and retries on reconnection', async () => {
    const {getResult, platform, runAndSettle} = await renderHookWithProviders(
      useEvent,
      {isConnected: false},
    );
    expect(getResult().error.code).toBe('unreachable');

    await runAndSettle(() => platform.connectivity.setConnected(true));

    expect(getResult()).toEqual({data: null, error: null});
  });
});

describe('useImageSource', () => {
  const content = {news: [buildNewsItem({imageUrl: '/media/river'})]};

  it('changes from the remote thumbnail to the downloaded one', async () => {
    const {getResult, server, services, runAndSettle} =
      await renderHookWithProviders(() => useImageSource('/media/river'));
    expect(getResult()).toEqual({
      uri: `${TEST_API_URL}/media/river?size=thumbnail`,
    });
    server.publish(content);

    await runAndSettle(() => services.sync.run('manual'));

    expect(getResult()).toEqual({uri: 'file:///documents/thumbnails/river'});
  });

  it('returns the remote image for the full size', async () => {
    const {getResult} = await renderHookWithProviders(
      () => useImageSource('/media/river', 'full'),
      {content},
    );

    expect(getResult()).toEqual({uri: `${TEST_API_URL}/media/river`});
  });
});

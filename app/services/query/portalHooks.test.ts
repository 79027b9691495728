import {createListPageSchema} from '@townbell/domain/api/listPage';
import * as z from 'zod';

import {renderHookWithProviders} from '../../testing/renderWithProviders';
import {usePortalList} from './usePortalList';
import {usePortalMutation} from './usePortalMutation';

const pageSchema = createListPageSchema(z.string());

function usePortal() {
  return {
    list: usePortalList('staff', '/items', pageSchema),
    deletion: usePortalMutation('staff', (api, id) =>
      api.delete(`/items/${id}`),
    ),
  };
}

function stubItems({server}) {
  server.stubRoute('DELETE /items/:id', {});
  server.stubRoute('GET /items', ({query}) => ({
    body: query.cursor
      ? {items: ['b'], nextCursor: null}
      : {items: ['a'], nextCursor: 'next'},
  }));
}

it('appends the next page', async () => {
  const {getResult, runAndSettle} = await renderHookWithProviders(usePortal, {
    signedInAs: 'staff',
    setUp: stubItems,
  });

  await runAndSettle(getResult().list.listQuery.fetchNextPage);

  expect(getResult().list.items).toEqual(['a', 'b']);
});

it('sends no request while signed out', async () => {
  const {server} = await renderHookWithProviders(usePortal, {setUp: stubItems});

  expect(server.getRequests('GET /items')).toEqual([]);
});

it('refetches the list and syncs after a write', async () => {
  const {getResult, server, runAndSettle} = await renderHookWithProviders(
    usePortal,
    {content: null, signedInAs: 'staff', setUp: stubItems},
  );
  server.stubRoute('GET /items', {body: {items: [], nextCursor: null}});

  await runAndSettle(() => getResult().deletion.mutateAsync('a'));

  expect(getResult().list.items).toEqual([]);
  expect(server.getRequests('GET /sync')).toHaveLength(1);
});

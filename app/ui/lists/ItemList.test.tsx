import {fireEvent, screen} from '@testing-library/react-native';

import {ApiError} from '../../services/api/ApiError';
import {renderWithProviders} from '../../testing/renderWithProviders';
import {Text} from '../Text';
import {ItemList} from './ItemList';

const UNREACHABLE_ERROR = new ApiError('unreachable', '');

async function renderList(ids, queryOverrides = {}, options = {}) {
  const query = {
    isPending: false,
    error: null,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...queryOverrides,
  };
  const context = await renderWithProviders(
    <ItemList
      items={ids.map(id => ({id}))}
      query={query}
      renderItem={item => <Text>{item.id}</Text>}
      emptyState={<Text>Empty</Text>}
    />,
    options,
  );
  return {...context, query};
}

it('shows a skeleton while the query is pending', async () => {
  await renderList([], {isPending: true});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('shows the empty state when the query has no items', async () => {
  await renderList([]);

  expect(screen.getByText('Empty')).toBeOnTheScreen();
});

it('shows the offline state when a request fails without a connection', async () => {
  await renderList([], {error: UNREACHABLE_ERROR}, {isConnected: false});

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('keeps the items beside the error of a failed refetch', async () => {
  await renderList(['first'], {error: UNREACHABLE_ERROR});

  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

it('fetches the next page at the end of the list', async () => {
  const {query} = await renderList(['first'], {hasNextPage: true});

  fireEvent(screen.getByText('first'), 'endReached');

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('retries a failed page only on request', async () => {
  const {user, query} = await renderList(['first'], {
    hasNextPage: true,
    isFetchNextPageError: true,
    error: UNREACHABLE_ERROR,
  });

  fireEvent(screen.getByText('first'), 'endReached');
  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

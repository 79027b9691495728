import {screen} from '@testing-library/react-native';
import {buildNewsItem, buildPlace} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';

const content = {
  places: ['A', 'B', 'C', 'D'].map(letter =>
    buildPlace({name: `Mill ${letter}`, category: 'sight'}),
  ),
  news: [buildNewsItem({title: 'Mill reopens'})],
};

async function renderSearch(query: string) {
  const context = await renderScreen('Search', undefined, {content});
  await context.user.paste(screen.getByRole('searchbox'), query);
  await context.runAndSettle();
  return context;
}

it('shows three results of each group', async () => {
  await renderSearch('mill');

  expect(screen.getAllByRole('button', {name: /Mill [A-D]$/})).toHaveLength(3);
});

it('shows a whole group on request', async () => {
  const {user} = await renderSearch('mill');

  await user.press(screen.getByRole('button', {name: 'Show all 4: Places'}));

  expect(await screen.findByText('Mill D')).toBeOnTheScreen();
});

it('names the query when nothing matches', async () => {
  await renderSearch('zeppelin');

  expect(screen.getByText('No results for “zeppelin”')).toBeOnTheScreen();
});

it('searches for a suggested category', async () => {
  const {user} = await renderScreen('Search', undefined, {content});

  await user.press(screen.getByRole('button', {name: 'Sights'}));

  expect(await screen.findByText('4 results')).toBeOnTheScreen();
});

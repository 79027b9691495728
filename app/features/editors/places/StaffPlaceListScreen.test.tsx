import {screen} from '@testing-library/react-native';
import {buildPlace} from '@townbell/domain/testing/builders';

import {replaceText} from '../../../testing/formActions';
import {renderScreen} from '../../../testing/renderScreen';

function renderList(places: {name: string}[]) {
  return renderScreen('StaffPlaceList', undefined, {
    signedInAs: 'staff',
    setUp: ({server}) =>
      server.stubRoute('GET /places', ({query}) => ({
        body: {
          items: places.filter(({name}) =>
            name.includes(String(query.search ?? '')),
          ),
          nextCursor: null,
        },
      })),
  });
}

it('says what to do when there are no places', async () => {
  await renderList([]);

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

it('names a search that has no match', async () => {
  const {user} = await renderList([buildPlace()]);

  await replaceText(user, 'Search places', 'zoo');

  expect(await screen.findByText('Nothing found for “zoo”')).toBeOnTheScreen();
});

it('asks for sign-in without a session', async () => {
  await renderScreen('StaffPlaceList', undefined);

  expect(await screen.findByText('Staff sign-in')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {buildOffer} from '@townbell/domain/testing/builders';

import {renderStaffScreen} from '../../../testing/renderStaffScreen';

const offer = {
  ...buildOffer({title: 'Free cake'}),
  placeName: 'Bakery',
  isTakenDown: false,
};

function buildListResponse(items) {
  return {body: {items, nextCursor: null}};
}

it('removes an offer from the active list after a takedown', async () => {
  const {pressButton, server} = await renderStaffScreen(
    'StaffOfferList',
    undefined,
    {
      'GET /offers': buildListResponse([offer]),
      'PATCH /offers/:id': {body: offer},
    },
  );
  await pressButton('Take down Free cake');
  server.stubRoute('GET /offers', buildListResponse([]));

  await pressButton('Take offer down');

  expect(await screen.findByText('No active offers')).toBeVisible();
  expect(server.getRequests(`PATCH /offers/${offer.id}`)[0].body).toEqual({
    status: 'ended',
  });
});

it('requests only the offers of businessId', async () => {
  const {server} = await renderStaffScreen(
    'StaffOfferList',
    {businessId: 'business-1'},
    {'GET /offers': buildListResponse([])},
  );

  await screen.findByText('No active offers');

  expect(server.getRequests('GET /offers')[0].query).toEqual({
    status: 'active',
    businessId: 'business-1',
  });
});

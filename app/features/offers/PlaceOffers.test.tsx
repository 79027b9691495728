import {screen} from '@testing-library/react-native';
import {buildPlace} from '@townbell/domain/testing/builders';

import {renderWithProviders} from '../../testing/renderWithProviders';
import {PlaceOffers} from './PlaceOffers';
import {buildOfferAt, CAFE} from './testing/offerFixtures';

it('shows only the current offers of its place', async () => {
  const offers = [
    buildOfferAt(0, {title: 'Current'}),
    buildOfferAt(0, {title: 'Scheduled', startsAt: '2027-05-13T08:00:00.000Z'}),
    buildOfferAt(0, {title: 'Other place', placeId: 'bakery'}),
  ];

  await renderWithProviders(<PlaceOffers placeId={CAFE.id} />, {
    content: {places: [CAFE, buildPlace({id: 'bakery'})], offers},
  });

  expect(screen.getByRole('button')).toHaveTextContent(/Current/);
});

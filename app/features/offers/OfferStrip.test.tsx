import {screen} from '@testing-library/react-native';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';

import {renderWithProviders} from '../../testing/renderWithProviders';
import {OfferStrip} from './OfferStrip';
import {buildOfferAt, CAFE} from './testing/offerFixtures';

function renderStrip(distancesM, options = {}) {
  const offers = distancesM.map(distanceM =>
    buildOfferAt(distanceM, {title: `Offer ${distanceM}`}),
  );
  return renderWithProviders(<OfferStrip />, {
    content: {places: [CAFE], offers},
    position: TOWN_CENTER,
    ...options,
  });
}

it('shows the five nearest offers', async () => {
  await renderStrip([600, 500, 400, 300, 200, 100]);

  const titles = screen
    .getAllByText(/^Offer \d/)
    .map(text => text.props.children);
  expect(titles).toEqual([
    'Offer 100',
    'Offer 200',
    'Offer 300',
    'Offer 400',
    'Offer 500',
  ]);
});

it('shows the current offers while the first position is pending', async () => {
  await renderStrip([5000], {
    setUp: ({platform}) =>
      jest.spyOn(platform.location, 'watchPosition').mockReturnValue(jest.fn()),
  });

  expect(screen.getByText('Current offers')).toBeVisible();
  expect(screen.getByText('Offer 5000')).toBeVisible();
});

it('says so when all offers are outside the radius', async () => {
  await renderStrip([5000]);

  expect(screen.getByText('No offers within 2 km')).toBeVisible();
});

it('renders nothing without a current offer', async () => {
  await renderStrip([]);

  expect(screen.queryByText(/offers/i)).toBeNull();
});

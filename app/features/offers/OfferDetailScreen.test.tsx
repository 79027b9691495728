import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../testing/renderScreen';
import {buildOfferAt, CAFE} from './testing/offerFixtures';

function renderOffer(overrides = {}) {
  const offer = buildOfferAt(0, {id: 'offer', ...overrides});
  return renderScreen(
    'OfferDetail',
    {offerId: offer.id},
    {content: {places: [CAFE], offers: [offer]}, isConnected: false},
  );
}

it('shows the discount, text, period and place offline', async () => {
  await renderOffer({discountLabel: '−20%', text: 'With any slice of cake.'});

  expect(screen.getByText('−20%')).toBeVisible();
  expect(screen.getByText('With any slice of cake.')).toBeVisible();
  expect(screen.getByText('10 May, 10:00 – 18 May, 18:00')).toBeVisible();
  expect(await screen.findByRole('button', {name: /Café Linde/})).toBeVisible();
});

it('hands the coordinates to the maps app', async () => {
  const {user, platform} = await renderOffer();

  await user.press(screen.getByRole('button', {name: 'Route here'}));

  expect(platform.linking.openedUrls).toEqual([
    expect.stringContaining('48.400000,9.200000'),
  ]);
});

it('names the start of a scheduled offer', async () => {
  await renderOffer({startsAt: '2027-05-14T06:00:00.000Z'});

  expect(screen.getByText('Starts 14 May, 08:00')).toBeVisible();
});

it('becomes unavailable at endsAt', async () => {
  const endsAt = '2027-05-12T10:05:00.000Z';
  const {platform, services, runAndSettle} = await renderOffer({endsAt});

  platform.clock.setNow(new Date(endsAt));
  await runAndSettle(services.minuteClock.refresh);

  expect(screen.getByText('No longer available')).toBeVisible();
});

it('marks the offer as seen', async () => {
  const {services} = await renderOffer();

  expect(services.settings.get('seenOffers')).toHaveProperty('offer');
});

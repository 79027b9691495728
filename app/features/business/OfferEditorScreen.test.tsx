import {fireEvent, screen} from '@testing-library/react-native';
import {buildPlace} from '@townbell/domain/testing/builders';

import {buildErrorResponse} from '../../testing/stubServer';
import {CAFE} from '../offers/testing/offerFixtures';
import {buildOwnOffer, renderPortalScreen} from './testing/renderPortalScreen';

const DEFAULT_PERIOD = {
  startsAt: '2027-05-12T10:00:00.000Z',
  endsAt: '2027-05-18T21:59:00.000Z',
};

async function renderEditor(params, options) {
  const context = await renderPortalScreen('OfferEditor', params, options);
  const titleField = await screen.findByLabelText('Title');
  return {
    ...context,
    enterTitle: title =>
      context.runAndSettle(() => fireEvent.changeText(titleField, title)),
    pressButton: name => context.user.press(screen.getByRole('button', {name})),
    getBodies: route =>
      context.server.getRequests(route).map(request => request.body),
  };
}

it('publishes an offer for seven days from a title alone', async () => {
  const {enterTitle, pressButton, getBodies} = await renderEditor();

  await enterTitle('Lunch deal');
  await pressButton('Publish');

  expect(await screen.findByText('Your offer is online')).toBeOnTheScreen();
  expect(getBodies('POST /offers')).toMatchObject([
    {
      title: 'Lunch deal',
      placeId: CAFE.id,
      status: 'active',
      ...DEFAULT_PERIOD,
    },
  ]);
});

it('previews the title and the selected place', async () => {
  const {user, enterTitle} = await renderEditor(undefined, {
    places: [CAFE, buildPlace({name: 'Bakery'})],
  });

  await enterTitle('Lunch deal');
  await user.press(screen.getByRole('radio', {name: 'Bakery'}));

  expect(screen.getByText('Lunch deal')).toBeVisible();
  expect(screen.getAllByText('Bakery')).toHaveLength(2);
});

it('sets the end from a duration', async () => {
  const {user} = await renderEditor();

  await user.press(screen.getByRole('radio', {name: '1 day'}));

  expect(screen.getByText('Today until 23:59')).toBeVisible();
});

it('shows the drafts after saving one', async () => {
  const {enterTitle, pressButton} = await renderEditor();

  await enterTitle('Lunch deal');
  await pressButton('Save draft');

  expect(await screen.findByRole('radio', {name: 'Drafts'})).toBeChecked();
});

it('publishes after a failed attempt to save a draft', async () => {
  const {enterTitle, pressButton, getBodies} = await renderEditor();
  await pressButton('Save draft');

  await enterTitle('Lunch deal');
  await pressButton('Publish');

  expect(getBodies('POST /offers')).toMatchObject([{status: 'active'}]);
});

it('refuses to publish a draft whose end has passed', async () => {
  const draft = buildOwnOffer({
    status: 'draft',
    endsAt: '2027-05-11T10:00:00.000Z',
  });
  const {pressButton, getBodies} = await renderEditor(
    {offerId: draft.id},
    {offers: [draft]},
  );

  await pressButton('Publish');

  expect(screen.getByText('The end must be in the future')).toBeVisible();
  expect(getBodies('PATCH /offers/offer')).toEqual([]);
});

it('copies an ended offer into a new one with a new period', async () => {
  const offer = buildOwnOffer({
    status: 'ended',
    discountLabel: '2 for 1',
    endsAt: '2027-05-11T10:00:00.000Z',
  });
  const {pressButton, getBodies} = await renderEditor(
    {copiedOfferId: offer.id},
    {offers: [offer]},
  );

  await pressButton('Publish');

  expect(getBodies('POST /offers')).toMatchObject([
    {
      id: expect.not.stringMatching(offer.id),
      discountLabel: '2 for 1',
      status: 'active',
      ...DEFAULT_PERIOD,
    },
  ]);
});

it('explains a takedown that happened while the form was open', async () => {
  const {server, enterTitle, pressButton} = await renderEditor(
    {offerId: 'offer'},
    {offers: [buildOwnOffer()]},
  );
  server.stubRoute('PATCH /offers/:id', buildErrorResponse('offer_taken_down'));

  await enterTitle('Lunch deal');
  await pressButton('Save');

  expect(
    await screen.findByText(/town hall has taken this offer down/),
  ).toBeVisible();
});

it('refers a business without places to the town hall', async () => {
  await renderPortalScreen('OfferEditor', undefined, {places: []});

  expect(await screen.findByText('No place assigned yet')).toBeVisible();
});

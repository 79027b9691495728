import {screen} from '@testing-library/react-native';

import {buildOwnOffer, renderPortalScreen} from './testing/renderPortalScreen';

function renderPortal(offer) {
  return renderPortalScreen(
    'BusinessPortal',
    {status: offer.status},
    {offers: [offer]},
  );
}

it('marks an active offer that has not started as scheduled', async () => {
  await renderPortal(buildOwnOffer({startsAt: '2027-05-14T08:00:00.000Z'}));

  expect(await screen.findByText('Scheduled')).toBeVisible();
});

it('lists the offers of the selected status', async () => {
  const {user} = await renderPortalScreen('BusinessPortal', undefined, {
    offers: [buildOwnOffer({status: 'draft'})],
  });
  expect(await screen.findByText('No active offers')).toBeVisible();

  await user.press(screen.getByRole('radio', {name: 'Drafts'}));

  expect(await screen.findByText('Coffee and cake')).toBeVisible();
});

it('ends an offer after a confirmation', async () => {
  const {user, server} = await renderPortal(buildOwnOffer());

  await user.press(
    await screen.findByRole('button', {name: 'End: Coffee and cake'}),
  );
  await user.press(screen.getByRole('button', {name: 'End offer'}));

  expect(await screen.findByText('Offer ended')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /offers/offer')).toMatchObject([
    {body: {status: 'ended'}},
  ]);
});

it('reports an offer that could not be ended', async () => {
  const {user, server} = await renderPortal(buildOwnOffer());
  server.stubRoute('PATCH /offers/:id', 'unreachable');

  await user.press(
    await screen.findByRole('button', {name: 'End: Coffee and cake'}),
  );
  await user.press(screen.getByRole('button', {name: 'End offer'}));

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

it('deletes a draft after a confirmation', async () => {
  const {user, server} = await renderPortal(buildOwnOffer({status: 'draft'}));

  await user.press(
    await screen.findByRole('button', {name: 'Delete: Coffee and cake'}),
  );
  await user.press(screen.getByRole('button', {name: 'Delete offer'}));

  expect(await screen.findByText('Offer deleted')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /offers/offer')).toHaveLength(1);
});

it('explains a taken-down offer and has no action for it', async () => {
  await renderPortal(buildOwnOffer({status: 'ended', isTakenDown: true}));

  expect(
    await screen.findByText(/town hall has taken this offer down/),
  ).toBeVisible();
  expect(screen.queryByRole('button', {name: /Coffee and cake/})).toBeNull();
});

it('signs out after a confirmation', async () => {
  const {user, services} = await renderPortalScreen(
    'BusinessPortal',
    undefined,
  );

  await user.press(screen.getByRole('button', {name: 'Sign out'}));
  await user.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

  expect(services.sessions.business.getToken()).toBeNull();
});

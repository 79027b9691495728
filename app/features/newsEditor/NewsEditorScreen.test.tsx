import {screen} from '@testing-library/react-native';
import {
  buildEvent,
  buildNewsItem,
  buildOffer,
  buildPlace,
  buildRoute,
  buildTour,
} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';

const storedItem = buildNewsItem({title: 'Budget passed'});

async function renderPortal(screenName, content) {
  const context = await renderScreen(screenName, undefined, {
    signedInAs: 'staff',
    content,
    setUp({server}) {
      server.stubRoute('GET /news', {
        body: {items: [storedItem], nextCursor: null},
      });
      for (const route of ['GET /news/:id', 'POST /news', 'PATCH /news/:id'])
        server.stubRoute(route, {body: storedItem});
      server.stubRoute('DELETE /news/:id', {});
    },
  });
  async function press(name, role = 'button') {
    await context.user.press((await screen.findAllByRole(role, {name})).at(-1));
    await context.runAndSettle();
  }
  const getPostedBodies = () =>
    context.server.getRequests('POST /news').map(({body}) => body);
  return {...context, press, getPostedBodies};
}

async function renderFilledComposer(content) {
  const context = await renderPortal('NewsEditor', content);
  await context.user.paste(screen.getByLabelText('Title'), 'Bridge closed');
  await context.user.paste(screen.getByLabelText('Text'), 'Use the ferry.');
  return context;
}

it('publishes without a question when no push is sent', async () => {
  const {press, getPostedBodies} = await renderFilledComposer();

  await press('Publish');

  expect(getPostedBodies()).toEqual([
    {
      id: expect.any(String),
      title: 'Bridge closed',
      body: 'Use the ferry.',
      imageUrl: null,
      links: [],
      warningExpiresAt: null,
    },
  ]);
});

it('sends a warning that lasts a day to the warnings topic', async () => {
  const {press, getPostedBodies} = await renderFilledComposer();
  await press(/^Show as a warning/, 'switch');
  await press(/^Send a push/, 'switch');

  await press('Publish');
  await press('Publish and send');

  expect(getPostedBodies()).toMatchObject([
    {warningExpiresAt: '2027-05-13T10:00:00.000Z', push: {topic: 'warnings'}},
  ]);
});

it('publishes nothing when the push confirmation is cancelled', async () => {
  const {press, getPostedBodies} = await renderFilledComposer();
  await press(/^Send a push/, 'switch');

  await press('Publish');
  await press('Cancel');

  expect(getPostedBodies()).toEqual([]);
});

it('repeats the id when publishing is retried', async () => {
  const {server, press, getPostedBodies} = await renderFilledComposer();
  server.stubRoute('POST /news', 'unreachable');

  await press('Publish');
  await press('Publish');

  const [firstBody, secondBody] = getPostedBodies();
  expect(secondBody.id).toBe(firstBody.id);
});

it.each(['place', 'event', 'route', 'tour', 'offer'])(
  'links a %s that the search finds',
  async targetType => {
    const place = buildPlace({id: 'place', name: 'Linked place'});
    const {user, press, getPostedBodies} = await renderFilledComposer({
      places: [place],
      events: [buildEvent({id: 'event', title: 'Linked event'})],
      routes: [buildRoute({id: 'route', name: 'Linked route'})],
      tours: [buildTour({id: 'tour', name: 'Linked tour'})],
      offers: [
        buildOffer({id: 'offer', title: 'Linked offer', placeId: 'other'}),
      ],
    });

    await press(/Add a link/);
    await user.paste(
      screen.getByPlaceholderText('Search by name'),
      `Linked ${targetType}`,
    );
    await press(new RegExp(`Linked ${targetType}`));
    await press('Publish');

    expect(getPostedBodies()[0].links).toEqual([
      {targetType, targetId: targetType},
    ]);
  },
);

it('previews the unsaved text', async () => {
  const {press} = await renderFilledComposer();

  await press('Preview');

  expect(
    screen.getByRole('heading', {name: 'Bridge closed'}),
  ).toBeOnTheScreen();
});

it('saves only the changed field of a listed item', async () => {
  const {server, user, press} = await renderPortal('StaffNewsList');
  await press(/Budget passed/);

  await user.paste(await screen.findByLabelText('Title'), 'Budget postponed');
  await press('Save');

  expect(server.getRequests(`PATCH /news/${storedItem.id}`)[0].body).toEqual({
    title: 'Budget postponed',
    expectedUpdatedAt: storedItem.updatedAt,
  });
});

it('deletes a listed item after a confirmation', async () => {
  const {server, press} = await renderPortal('StaffNewsList');
  await press(/Budget passed/);

  await press('Delete');
  await press('Delete');

  expect(server.getRequests(`DELETE /news/${storedItem.id}`)).toHaveLength(1);
});

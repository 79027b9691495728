import {screen} from '@testing-library/react-native';
import {buildEvent, buildPlace} from '@townbell/domain/testing/builders';

import {
  pickDateTime,
  pressButton,
  replaceText,
} from '../../../testing/formActions';
import {renderScreen} from '../../../testing/renderScreen';
import {buildErrorResponse} from '../../../testing/stubServer';

const OCCURRENCE = buildEvent({id: 'concert', seriesId: 'series'});

function renderEditor(eventId?: string) {
  return renderScreen(
    'EventEditor',
    {eventId},
    {
      signedInAs: 'staff',
      content: {events: [OCCURRENCE], places: [buildPlace({id: 'cafe'})]},
      setUp({server}) {
        for (const route of [
          'POST /events',
          'GET /events/:id',
          'PATCH /events/:id',
        ])
          server.stubRoute(route, {body: OCCURRENCE});
        server.stubRoute('DELETE /events/:id', {});
      },
    },
  );
}

describe('a new event', () => {
  async function renderFilledEditor() {
    const result = await renderEditor();
    await replaceText(result.user, 'Title', 'Choir');
    await pressButton(result.user, 'Music');
    async function saveEvent() {
      await pressButton(result.user, 'Save');
      await screen.findByText('Saved');
      return result.server.getRequests('POST /events')[0]?.body;
    }
    return {...result, saveEvent};
  }

  it('takes a suggested category', async () => {
    const {saveEvent} = await renderFilledEditor();

    expect(await saveEvent()).toMatchObject({category: 'Music'});
  });

  it('moves the end with the start', async () => {
    const {user, saveEvent} = await renderFilledEditor();

    await pickDateTime(user, /^Start, Date/, '2027-06-01');

    expect(await saveEvent()).toMatchObject({
      endsAt: '2027-06-01T18:00:00.000Z',
    });
  });

  it('includes the last day of an all-day event', async () => {
    const {user, saveEvent} = await renderFilledEditor();

    await user.press(screen.getByRole('switch', {name: /All day/}));
    await pickDateTime(user, /^Last day/, '2027-05-14');

    expect(await saveEvent()).toMatchObject({
      isAllDay: true,
      startsAt: '2027-05-12T22:00:00.000Z',
      endsAt: '2027-05-14T22:00:00.000Z',
    });
  });

  it('restores the times when all-day is switched off again', async () => {
    const {user} = await renderFilledEditor();
    await pickDateTime(user, /^Start, Time/, '09:30');

    await user.press(screen.getByRole('switch', {name: /All day/}));
    await user.press(screen.getByRole('switch', {name: /All day/}));

    expect(
      await screen.findByLabelText('Start, Time: 09:30'),
    ).toBeOnTheScreen();
  });

  it('previews the dates of a monthly repetition', async () => {
    const {user} = await renderFilledEditor();

    await pressButton(user, /^Repeat:/);
    await user.press(
      screen.getByRole('radio', {name: /Monthly on the second Thursday/}),
    );

    expect(
      await screen.findByText(/^4 dates: 13\sMay, 10\sJun/),
    ).toBeOnTheScreen();
  });

  it('takes a place as its venue', async () => {
    const {user, saveEvent} = await renderFilledEditor();

    await pressButton(user, 'Venue: Choose a place');
    await pressButton(user, /Corner café/);

    expect(await saveEvent()).toMatchObject({placeId: 'cafe'});
  });

  it('updates the stored event when an earlier attempt reached the server', async () => {
    const {server, saveEvent} = await renderFilledEditor();
    server.stubRoute('POST /events', buildErrorResponse('already_exists'));

    const {id} = (await saveEvent()) as {id: string};

    expect(server.getRequests(`PATCH /events/${id}`)).toMatchObject([
      {body: {title: 'Choir'}},
    ]);
  });
});

describe('an occurrence of a series', () => {
  it('is cancelled together with the later ones on request', async () => {
    const {user, server} = await renderEditor('concert');

    await user.press(await screen.findByRole('switch', {name: /Cancelled/}));
    await pressButton(user, 'Save');
    await pressButton(user, /This and all later dates/);

    await screen.findByText('Saved');
    expect(
      server
        .getRequests('PATCH /events/concert')
        .map(({query, body}) => ({query, body})),
    ).toEqual([
      {
        query: {scope: 'following'},
        body: {isCancelled: true, expectedUpdatedAt: OCCURRENCE.updatedAt},
      },
    ]);
  });

  it('stays unsaved when the question is closed', async () => {
    const {user, server} = await renderEditor('concert');

    await replaceText(user, 'Title', 'Choir');
    await pressButton(user, 'Save');
    await pressButton(user, 'Close');
    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    expect(server.getRequests('PATCH /events/concert')).toHaveLength(0);
  });

  it('is deleted alone on request', async () => {
    const {user, server} = await renderEditor('concert');

    await pressButton(user, 'Delete');
    await pressButton(user, /Only this date/);

    await screen.findByText('Deleted');
    expect(server.getRequests('DELETE /events/concert')).toMatchObject([
      {query: {scope: 'this'}},
    ]);
  });
});

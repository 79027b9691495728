import {screen} from '@testing-library/react-native';
import {buildPlace} from '@townbell/domain/testing/builders';

import {pressButton, replaceText} from '../../testing/formActions';
import {renderScreen} from '../../testing/renderScreen';
import {buildErrorResponse} from '../../testing/stubServer';

const PLACE = buildPlace({id: 'cafe'});
const NEWER_UPDATED_AT = '2027-05-12T11:00:00.000Z';

async function renderEditor() {
  const result = await renderScreen(
    'PlaceEditor',
    {placeId: 'cafe'},
    {
      signedInAs: 'staff',
      setUp({server}) {
        server.stubRoute('GET /places/cafe', {body: PLACE});
        server.stubRoute('PATCH /places/cafe', {body: PLACE});
        server.stubRoute('DELETE /places/cafe', {});
      },
    },
  );
  await screen.findByLabelText('Name');
  return {
    ...result,
    getPatches: () =>
      result.server
        .getRequests('PATCH /places/cafe')
        .map(request => request.body),
  };
}

/** Saves a new address after `remoteChanges` were stored on the server. */
async function saveOverNewerVersion(remoteChanges: object) {
  const result = await renderEditor();
  const newerPlace = {...PLACE, ...remoteChanges, updatedAt: NEWER_UPDATED_AT};
  result.server.stubRoute('GET /places/cafe', {body: newerPlace});
  result.server.stubRoute('PATCH /places/cafe', ({body}) =>
    (body as {expectedUpdatedAt: string}).expectedUpdatedAt === NEWER_UPDATED_AT
      ? {body: newerPlace}
      : buildErrorResponse('edit_conflict'),
  );
  await replaceText(result.user, 'Address', 'Mühlweg 2');
  await pressButton(result.user, 'Save');
  return result;
}

describe('saving', () => {
  it('sends only the changed field and the edited version', async () => {
    const {user, getPatches} = await renderEditor();

    await replaceText(user, 'Phone', '01234');
    await pressButton(user, 'Save');

    await screen.findByText('Saved');
    expect(getPatches()).toEqual([
      {phone: '01234', expectedUpdatedAt: PLACE.updatedAt},
    ]);
  });

  it('sends nothing when nothing changed', async () => {
    const {user, getPatches} = await renderEditor();

    await pressButton(user, 'Save');

    await screen.findByText('Saved');
    expect(getPatches()).toEqual([]);
  });

  it('keeps the typed text when the server is unreachable', async () => {
    const {user, server} = await renderEditor();
    server.stubRoute('PATCH /places/cafe', 'unreachable');

    await replaceText(user, 'Phone', '01234');
    await pressButton(user, 'Save');

    await screen.findByText(/No connection/);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('01234');
  });

  it('keeps the form when a refetch finds the item deleted', async () => {
    const {user, server, services, runAndSettle} = await renderEditor();
    await replaceText(user, 'Phone', '01234');
    server.stubRoute('GET /places/cafe', buildErrorResponse('not_found'));

    await runAndSettle(() => services.queryClient.refetchQueries());

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('01234');
  });
});

describe('an edit conflict', () => {
  it('names the field that saving would replace', async () => {
    await saveOverNewerVersion({address: 'Burgweg 1'});

    expect(
      await screen.findByText(/Saving replaces their version of: Address/),
    ).toBeOnTheScreen();
  });

  it('saves the own change on top of the newer version when confirmed', async () => {
    const {user, getPatches} = await saveOverNewerVersion({phone: '555'});

    await pressButton(user, 'Save my changes');

    await screen.findByText('Saved');
    expect(getPatches().at(-1)).toEqual({
      address: 'Mühlweg 2',
      expectedUpdatedAt: NEWER_UPDATED_AT,
    });
  });

  it('keeps the typed text when declined', async () => {
    const {user} = await saveOverNewerVersion({phone: '555'});

    await pressButton(user, 'Keep editing');

    await screen.findByText(/in the meantime/);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Mühlweg 2');
  });

  it('counts as saved when the newer version already has the change', async () => {
    await saveOverNewerVersion({address: 'Mühlweg 2'});

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('sends no request before the confirmation', async () => {
    const {user, server} = await renderEditor();

    await pressButton(user, 'Delete');

    expect(screen.getByText('Delete “Corner café”?')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /places/cafe')).toHaveLength(0);
  });

  it('closes a changed form without the discard question', async () => {
    const {user} = await renderEditor();
    await replaceText(user, 'Phone', '01234');

    await pressButton(user, 'Delete');
    await user.press(screen.getByText('Delete'));

    await screen.findByText('Deleted');
    expect(screen.queryByLabelText('Phone')).toBeNull();
  });
});

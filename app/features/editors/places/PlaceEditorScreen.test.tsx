import {screen} from '@testing-library/react-native';
import {buildPlace, buildTour} from '@townbell/domain/testing/builders';

import {
  pickDateTime,
  pressButton,
  replaceText,
} from '../../../testing/formActions';
import {renderScreen} from '../../../testing/renderScreen';
import {buildErrorResponse} from '../../../testing/stubServer';

async function renderEditor(overrides = {}) {
  const place = buildPlace({id: 'cafe', ...overrides});
  const result = await renderScreen(
    'PlaceEditor',
    {placeId: 'cafe'},
    {
      signedInAs: 'staff',
      content: {tours: [buildTour({id: 'old-town'})]},
      setUp({server}) {
        server.stubRoute('GET /places/cafe', {body: place});
        server.stubRoute('PATCH /places/cafe', {body: place});
      },
    },
  );
  async function saveChanges() {
    await pressButton(result.user, 'Save');
    await screen.findByText('Saved');
    return result.server.getRequests('PATCH /places/cafe')[0]?.body;
  }
  return {...result, saveChanges};
}

it('marks the name, the category and the pin of an empty form as required', async () => {
  const {user} = await renderScreen('PlaceEditor', undefined, {
    signedInAs: 'staff',
  });

  await pressButton(user, 'Save');

  expect(await screen.findAllByText('This is required')).toHaveLength(3);
});

it('copies a day with two intervals to the next day', async () => {
  const {user, saveChanges} = await renderEditor({
    hours: [{weekday: 1, opens: '08:00', closes: '12:00'}],
  });

  await pressButton(user, /Monday/);
  await pressButton(user, 'Add hours');
  await pickDateTime(user, 'Closes: 16:00', '00:00');
  await user.press(screen.getByLabelText('Tuesday'));

  const intervals = [
    {opens: '08:00', closes: '12:00'},
    {opens: '13:00', closes: '24:00'},
  ];
  expect(await saveChanges()).toMatchObject({
    hours: [1, 2].flatMap(weekday =>
      intervals.map(interval => ({weekday, ...interval})),
    ),
  });
});

it('keeps the reason of a closure when its dates change', async () => {
  const {user, saveChanges} = await renderEditor();

  await pressButton(user, /Add holiday or closure/);
  await replaceText(user, 'Reason', 'Renovation');
  await pickDateTime(user, /^Last day/, '2027-05-20');

  expect(await saveChanges()).toMatchObject({
    hoursExceptions: [
      {
        startDate: '2027-05-12',
        endDate: '2027-05-20',
        hours: [],
        note: 'Renovation',
      },
    ],
  });
});

it('removes an exception without leaving its reason on the next one', async () => {
  const secondException = {
    startDate: '2027-12-25',
    endDate: '2027-12-25',
    hours: [],
  };
  const {user, saveChanges} = await renderEditor({
    hoursExceptions: [
      {
        startDate: '2027-06-01',
        endDate: '2027-06-01',
        hours: [],
        note: 'Outing',
      },
      secondException,
    ],
  });

  await pressButton(user, /Outing/);
  await pressButton(user, 'Remove these dates');

  expect(await saveChanges()).toHaveProperty('hoursExceptions', [
    secondException,
  ]);
});

it('does not count an exception that was only opened as a change', async () => {
  const {user, saveChanges} = await renderEditor({
    hoursExceptions: [
      {startDate: '2027-06-01', endDate: '2027-06-01', hours: []},
    ],
  });

  await pressButton(user, /1 Jun/);

  expect(await saveChanges()).toBeUndefined();
});

it('keeps the first photo when the upload of the second fails', async () => {
  const {user, server, platform, saveChanges} = await renderEditor();
  jest.spyOn(platform.files, 'appendUpload').mockResolvedValue();
  server.stubRoute('POST /media', () =>
    server.getRequests('POST /media').length === 1
      ? {body: {url: '/media/first', width: 4, height: 3}}
      : buildErrorResponse('invalid_image'),
  );
  platform.photos.selectPhotos({}, {});

  await pressButton(user, 'Add photo');
  await pressButton(user, /Choose from gallery/);

  await screen.findByText(/This image cannot be used/);
  expect(await saveChanges()).toMatchObject({photoUrls: ['/media/first']});
});

it('moves a photo to the start and keeps the order of the others', async () => {
  const {user, saveChanges} = await renderEditor({
    photoUrls: ['/media/front', '/media/garden', '/media/counter'],
  });

  await pressButton(user, 'Make photo 3 the first');

  expect(await saveChanges()).toMatchObject({
    photoUrls: ['/media/counter', '/media/front', '/media/garden'],
  });
});

it('links a tour', async () => {
  const {user, saveChanges} = await renderEditor();

  await pressButton(user, '360° tour: No tour');
  await user.press(screen.getByRole('radio', {name: /Old town/}));

  expect(await saveChanges()).toMatchObject({panoramaTourId: 'old-town'});
});

it('accepts a website without its scheme', async () => {
  const {user, saveChanges} = await renderEditor();

  await replaceText(user, 'Website', 'www.cafe.example');

  expect(await saveChanges()).toMatchObject({
    website: 'https://www.cafe.example',
  });
});

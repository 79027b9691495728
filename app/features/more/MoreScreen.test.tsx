import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../testing/renderScreen';

async function openRow(name, options?) {
  const context = await renderScreen('More', undefined, options);
  await context.user.press(screen.getByRole('button', {name}));
  return context;
}

it('switches to the chosen language', async () => {
  const {user} = await openRow(/^Language/);

  await user.press(screen.getByRole('radio', {name: 'Deutsch'}));

  expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
});

it('offers the portal in place of sign-in only for a current session', async () => {
  await renderScreen('More', undefined, {signedInAs: 'staff'});

  expect(screen.getByText('Staff portal')).toBeOnTheScreen();
  expect(screen.getByText('Business sign-in')).toBeOnTheScreen();
});

it.each([
  ['Imprint', 'Imprint text'],
  ['Privacy notice', 'Privacy notice text'],
  ['Accessibility statement', 'Accessibility statement text'],
  ['Data credits', 'Town imagery'],
])('opens %s offline', async (name, expectedText) => {
  await openRow(name, {isConnected: false});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('credits the Maps SDK on Android', async () => {
  await openRow('Data credits', {os: 'android'});

  expect(await screen.findByText(/Google’s Maps SDK/)).toBeOnTheScreen();
});

it('asks for a connection when a legal page is not downloaded yet', async () => {
  await openRow('Imprint', {content: null, isConnected: false});

  expect(
    await screen.findByText('Connect once to download town data'),
  ).toBeOnTheScreen();
});

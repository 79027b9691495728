import {fireEvent, screen, type userEvent} from '@testing-library/react-native';

type User = ReturnType<typeof userEvent.setup>;

export async function pressButton(
  user: User,
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole('button', {name}));
}

export async function replaceText(
  user: User,
  label: string,
  text: string,
): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Opens the date or time picker of the button `name` and confirms `value`. */
export async function pickDateTime(
  user: User,
  name: string | RegExp,
  value: string,
): Promise<void> {
  await pressButton(user, name);
  fireEvent(screen.getByTestId('DateTimePicker'), 'confirm', value);
}

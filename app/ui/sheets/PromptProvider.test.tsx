import {act, screen} from '@testing-library/react-native';
import {Keyboard, Modal} from 'react-native';

import {setPlatform} from '../../platform/native/testing/setPlatform';
import {renderWithProviders} from '../../testing/renderWithProviders';
import {Button} from '../Button';
import {BottomSheet} from './BottomSheet';
import {useConfirm} from './useConfirm';

// The preset's mock never reports a dismissal, so each test decides when the native modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

function DeleteButton({onAnswer}) {
  const confirm = useConfirm();
  const question = {title: 'Delete?', message: 'Final.', confirmLabel: 'Yes'};
  return (
    <Button
      label="Delete"
      onPress={() => void confirm(question).then(onAnswer)}
    />
  );
}

async function confirmDeletion() {
  const onAnswer = jest.fn();
  const {user} = await renderWithProviders(
    <DeleteButton onAnswer={onAnswer} />,
  );
  await user.press(screen.getByRole('button', {name: 'Delete'}));
  await user.press(screen.getByRole('button', {name: 'Yes'}));
  return onAnswer;
}

afterEach(() => jest.restoreAllMocks());

it('holds the answer on iOS until the modal is dismissed', async () => {
  const onAnswer = await confirmDeletion();
  expect(onAnswer).not.toHaveBeenCalled();

  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

  expect(onAnswer).toHaveBeenCalledWith(true);
});

it('answers on Android, which reports no dismissal', async () => {
  setPlatform('android');

  expect(await confirmDeletion()).toHaveBeenCalledWith(true);
});

it('closes an open sheet before it shows a prompt', async () => {
  const onClose = jest.fn();
  const {user} = await renderWithProviders(
    <BottomSheet isVisible title="Preview" onClose={onClose}>
      <DeleteButton onAnswer={jest.fn()} />
    </BottomSheet>,
  );

  await user.press(screen.getByRole('button', {name: 'Delete'}));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses the keyboard when a prompt opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const {user} = await renderWithProviders(
    <DeleteButton onAnswer={jest.fn()} />,
  );

  await user.press(screen.getByRole('button', {name: 'Delete'}));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

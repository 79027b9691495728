import {screen} from '@testing-library/react-native';
import {createTextSchema} from '@townbell/domain/validation/fields';
import * as z from 'zod';

import {RootStack} from '../../navigation/RootStack';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {ApiError} from '../../services/api/ApiError';
import {renderWithProviders} from '../../testing/renderWithProviders';
import {Button} from '../Button';
import {TextField} from '../forms/TextField';
import {useFormSubmit} from '../forms/useFormSubmit';
import {useSchemaForm} from '../forms/useSchemaForm';
import {FormScreen} from './FormScreen';

const schema = z.object({title: createTextSchema(3, 20)});

function ListScreen() {
  const navigation = useRootNavigation();
  return (
    <Button label="New" onPress={() => navigation.navigate('NewsEditor')} />
  );
}

function EditorScreen({onSubmit}) {
  const navigation = useRootNavigation();
  const form = useSchemaForm(schema, {title: ''});
  const submission = useFormSubmit(form, {
    onSubmit,
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} submission={submission} submitLabel="Save">
      <TextField control={form.control} name="title" label="Title" />
    </FormScreen>
  );
}

async function renderEditor(title: string, onSubmit = jest.fn()) {
  const {user, pressButton} = await renderWithProviders(
    <RootStack.Navigator screenOptions={{headerShown: false}}>
      <RootStack.Screen name="StaffNewsList" component={ListScreen} />
      <RootStack.Screen name="NewsEditor">
        {() => <EditorScreen onSubmit={onSubmit} />}
      </RootStack.Screen>
    </RootStack.Navigator>,
  );
  await pressButton('New');
  await user.paste(screen.getByLabelText('Title'), title);
  return {pressButton, onSubmit};
}

describe('submitting', () => {
  it('submits the parsed values', async () => {
    const {pressButton, onSubmit} = await renderEditor('  Market  ');

    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({title: 'Market'});
  });

  it('shows a schema error with its limit and does not submit', async () => {
    const {pressButton, onSubmit} = await renderEditor('ab');

    await pressButton('Save');

    expect(
      screen.getByRole('alert', {name: 'Enter at least 3 characters'}),
    ).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('submits once while a submission is pending', async () => {
    const {pressButton, onSubmit} = await renderEditor(
      'Market',
      jest.fn(() => new Promise(() => {})),
    );

    await pressButton('Save');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('shows a field error from the server', async () => {
    const error = new ApiError('validation_failed', '', {
      title: {code: 'already_exists'},
    });
    const {pressButton} = await renderEditor(
      'Market',
      jest.fn().mockRejectedValue(error),
    );

    await pressButton('Save');

    expect(screen.getByText('This is already in use')).toBeOnTheScreen();
  });

  it('shows a general failure for an error of a field that the form lacks', async () => {
    const error = new ApiError('validation_failed', '', {
      id: {code: 'invalid'},
    });
    const {pressButton} = await renderEditor(
      'Market',
      jest.fn().mockRejectedValue(error),
    );

    await pressButton('Save');

    expect(screen.getByText(/were not accepted/)).toBeOnTheScreen();
  });

  it('keeps the text when the server is unreachable', async () => {
    const error = new ApiError('unreachable', '');
    const {pressButton} = await renderEditor(
      'Market',
      jest.fn().mockRejectedValue(error),
    );

    await pressButton('Save');

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Market');
  });
});

describe('leaving', () => {
  it('closes an unchanged form without asking', async () => {
    const {pressButton} = await renderEditor('');

    await pressButton('Back');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('closes a saved form without asking', async () => {
    const {pressButton} = await renderEditor('Market');

    await pressButton('Save');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('keeps a changed form when the user cancels the discard question', async () => {
    const {pressButton} = await renderEditor('Market');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Market');
  });

  it('closes a changed form when the user confirms the discard question', async () => {
    const {pressButton} = await renderEditor('Market');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('still asks after a failed save', async () => {
    const {pressButton} = await renderEditor(
      'Market',
      jest.fn().mockRejectedValue(new ApiError('unreachable', '')),
    );

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

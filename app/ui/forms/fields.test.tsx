import {fireEvent, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';

import {renderWithProviders} from '../../testing/renderWithProviders';
import {ChipField} from './ChipField';
import {InstantField} from './InstantField';
import {SelectField} from './SelectField';
import {SwitchField} from './SwitchField';
import {TextField} from './TextField';

const options = [
  {value: 'news', label: 'News'},
  {value: 'events', label: 'Events'},
];

async function renderField(FieldComponent, defaultValue, fieldProps = {}) {
  const forms = [];
  function SingleFieldForm() {
    const form = useForm({defaultValues: {field: defaultValue}});
    forms.push(form);
    return (
      <FieldComponent
        control={form.control}
        name="field"
        label="Field"
        {...fieldProps}
      />
    );
  }
  const context = await renderWithProviders(<SingleFieldForm />);
  return {...context, getValue: () => forms[0].getValues('field')};
}

it('TextField keeps and counts text past maxLength', async () => {
  const {user, getValue} = await renderField(TextField, null, {maxLength: 3});

  await user.type(screen.getByLabelText('Field'), 'abcd');

  expect(getValue()).toBe('abcd');
  expect(screen.getByText('4 / 3')).toBeOnTheScreen();
});

it('SelectField stores the option chosen in its sheet', async () => {
  const {user, getValue} = await renderField(SelectField, null, {options});

  await user.press(screen.getByRole('button', {name: 'Field: Choose'}));
  await user.press(screen.getByRole('radio', {name: 'Events'}));

  expect(getValue()).toBe('events');
});

it('ChipField replaces a single value', async () => {
  const {user, getValue} = await renderField(ChipField, 'news', {options});

  await user.press(screen.getByRole('radio', {name: 'Events'}));

  expect(getValue()).toBe('events');
});

it('ChipField toggles the elements of an array value', async () => {
  const {user, getValue} = await renderField(ChipField, ['news'], {options});

  await user.press(screen.getByRole('checkbox', {name: 'Events'}));
  await user.press(screen.getByRole('checkbox', {name: 'News'}));

  expect(getValue()).toEqual(['events']);
});

it('SwitchField toggles its value', async () => {
  const {user, getValue} = await renderField(SwitchField, false);

  await user.press(screen.getByRole('switch', {name: 'Field'}));

  expect(getValue()).toBe(true);
});

it('InstantField keeps the town time when the date crosses a daylight-saving change', async () => {
  const {user, runAndSettle, getValue} = await renderField(
    InstantField,
    '2027-03-27T17:00:00.000Z',
  );

  await user.press(screen.getByRole('button', {name: /Field, Date/}));
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('DateTimePicker'), 'confirm', '2027-03-29'),
  );

  expect(getValue()).toBe('2027-03-29T16:00:00.000Z');
});

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../testing/renderWithProviders';
import type {DateTimePickerProps} from '../components';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {IosDateTimePicker} from './IosDateTimePicker';
import {formatPickerValue, parsePickerValue} from './pickerValue';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function buildProps(): DateTimePickerProps {
  return {
    mode: 'time',
    value: '09:00',
    locale: 'en',
    labels: {title: 'Opens', confirm: 'Done', cancel: 'Cancel'},
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

it.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
] as const)('formats a parsed %s as its original value', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

it('does not reopen the Android dialog when its callbacks change', () => {
  render(<AndroidDateTimePicker {...buildProps()} />);

  screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms the selected time on iOS', async () => {
  const props = buildProps();
  await renderWithProviders(<IosDateTimePicker {...props} />);

  fireEvent(
    screen.getByTestId('date-time-picker'),
    'valueChange',
    {},
    new Date('2000-01-01T17:45Z'),
  );
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(props.onConfirm).toHaveBeenCalledWith('17:45');
});

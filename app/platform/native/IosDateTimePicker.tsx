import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../styles/theme';
import {Button} from '../../ui/Button';
import {BottomSheet} from '../../ui/sheets/BottomSheet';
import type {DateTimePickerProps} from '../components';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerValue';

/** The iOS picker is a view and not a dialog, so a sheet supplies the title and the buttons. */
export function IosDateTimePicker({
  mode,
  value,
  locale,
  labels,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {colors} = useTheme();
  const [selectedDate, setSelectedDate] = useState(() =>
    parsePickerValue(mode, value),
  );

  return (
    <BottomSheet isVisible title={labels.title} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        locale={locale}
        timeZoneName={PICKER_TIME_ZONE}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
        testID="date-time-picker"
      />
      <Button
        label={labels.confirm}
        onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

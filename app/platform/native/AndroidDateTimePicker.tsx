import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DateTimePickerProps} from '../components';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerValue';

/** Uses the imperative API, because the library's component resets the selection whenever a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  labels,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      positiveButton: {label: labels.confirm},
      negativeButton: {label: labels.cancel},
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => {
        if (isMounted) cancelSelection();
      },
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, labels.confirm, labels.cancel]);

  return null;
}

import {getTownTime} from '@townbell/domain/time/townTime';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../locales/useLocale';
import {usePlatform} from '../../platform/PlatformContext';
import {useTimeZone} from '../../services/content/useMunicipality';
import {useFormatter} from '../format/useFormatter';
import {PickerButton} from './PickerButton';

interface DateTimeButtonProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`, by `mode`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  hasError?: boolean;
}

/** Opens the system's picker, which starts at the town's current date or time when there is no value. */
export function DateTimeButton({
  mode,
  label,
  value,
  onChange,
  hasError,
}: DateTimeButtonProps) {
  const {t} = useTranslation();
  const {clock, components} = usePlatform();
  const locale = useLocale();
  const timeZone = useTimeZone();
  const {formatWeekdayDate} = useFormatter();
  const [pickerValue, setPickerValue] = useState<string | null>(null);

  function openPicker() {
    // A closing time can be 24:00, which a picker shows as 00:00.
    setPickerValue(
      value?.replace('24:00', '00:00') ||
        getTownTime(clock.getNow(), timeZone)[mode],
    );
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={
          value ? (mode === 'date' ? formatWeekdayDate(value) : value) : null
        }
        placeholder={t(`common.picker.${mode}`)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hasError={hasError}
        onPress={openPicker}
      />
      {pickerValue !== null && (
        <components.DateTimePicker
          mode={mode}
          value={pickerValue}
          locale={locale}
          labels={{
            title: label,
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onConfirm={pickedValue => {
            setPickerValue(null);
            onChange(pickedValue);
          }}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}

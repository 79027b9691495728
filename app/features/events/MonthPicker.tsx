import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FloatingPill} from '../../ui/FloatingPill';
import {useFormatter} from '../../ui/format/useFormatter';
import {ChoiceSheet} from '../../ui/sheets/ChoiceSheet';
import type {AgendaMonth} from './agenda';

interface MonthPickerProps {
  months: readonly AgendaMonth[];
  value: string;
  onChange: (month: string) => void;
}

export function MonthPicker({months, value, onChange}: MonthPickerProps) {
  const {t} = useTranslation();
  const {formatMonth, formatShortMonth} = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FloatingPill
        label={formatShortMonth(value)}
        accessibilityLabel={`${t('events.chooseMonth')}: ${formatMonth(value)}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={t('events.chooseMonth')}
        options={months.map(({month, events}) => ({
          value: month,
          label: formatMonth(month),
          description: t('events.eventCount', {count: events.length}),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

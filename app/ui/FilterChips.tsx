import {useTranslation} from 'react-i18next';

import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import type {Option} from './option';

interface FilterChipsProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  /** Null selects "All". */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChips<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const {t} = useTranslation();

  return (
    <ChipRow accessibilityLabel={accessibilityLabel}>
      <Chip
        role="radio"
        label={t('common.all')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

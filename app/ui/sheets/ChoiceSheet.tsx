import {View} from 'react-native';

import {Icon} from '../Icon';
import {MenuRow} from '../MenuRow';
import type {ChoiceProps, OptionValue} from '../option';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';

type ChoiceSheetProps<Value extends OptionValue> = ChoiceProps<Value> &
  Pick<BottomSheetProps, 'isVisible' | 'title' | 'onClose'>;

/** Closes itself after a choice. */
export function ChoiceSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <MenuRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              description={option.description}
              icon={option.icon}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={isSelected ? 'primary' : 'inputBorder'}
                />
              }
              onPress={() => {
                sheetProps.onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

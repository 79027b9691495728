import {View} from 'react-native';

import {MenuRow} from '../MenuRow';
import type {Option} from '../option';
import {usePrompt} from './PromptProvider';

interface ActionSheet<Value extends string> {
  title: string;
  options: readonly (Option<Value> & {isDestructive?: boolean})[];
}

/** Returns a function that offers actions in a sheet and resolves to the chosen value, or null. */
export function useActionSheet() {
  const showPrompt = usePrompt();

  return async function chooseAction<const Value extends string>({
    title,
    options,
  }: ActionSheet<Value>): Promise<Value | null> {
    const actionIndex = await showPrompt({
      title,
      renderContent: close => (
        <View>
          {options.map(({value, isDestructive, ...rowProps}, index) => (
            <MenuRow
              key={value}
              {...rowProps}
              color={isDestructive ? 'danger' : 'text'}
              trailing={null}
              onPress={() => close(index)}
            />
          ))}
        </View>
      ),
    });
    return actionIndex === null ? null : (options[actionIndex]?.value ?? null);
  };
}

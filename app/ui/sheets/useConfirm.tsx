import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {Stack} from '../Stack';
import {Text} from '../Text';
import {usePrompt} from './PromptProvider';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks in a sheet and resolves to whether the user confirmed. */
export function useConfirm() {
  const {t} = useTranslation();
  const showPrompt = usePrompt();

  return async function confirm({
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive = false,
  }: Confirmation): Promise<boolean> {
    const actionIndex = await showPrompt({
      title,
      renderContent: close => (
        <Stack gap="xl">
          <Text color="textSecondary">{message}</Text>
          <Stack gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'filled'}
              onPress={() => close(0)}
            />
            <Button
              label={cancelLabel}
              variant="text"
              color="text"
              onPress={() => close(null)}
            />
          </Stack>
        </Stack>
      ),
    });
    return actionIndex !== null;
  };
}

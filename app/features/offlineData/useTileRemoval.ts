import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../ui/sheets/useConfirm';
import {showToast} from '../../ui/showToast';

interface TileRemoval {
  prompt: {title: string; message: string; confirmLabel: string};
  successMessage: string;
  removeTiles: () => Promise<void>;
  onSettled: () => Promise<unknown>;
}

/** Asks, removes tiles and reports the result with a toast. */
export function useTileRemoval({
  prompt,
  successMessage,
  removeTiles,
  onSettled,
}: TileRemoval) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {mutate, isPending} = useMutation({
    mutationFn: removeTiles,
    onSuccess: () => showToast(successMessage, 'success'),
    onError: () => showToast(t('offlineData.storage.removalFailed'), 'error'),
    onSettled: () => onSettled(),
  });

  async function confirmRemoval(): Promise<void> {
    if (await confirm({...prompt, isDestructive: true})) mutate();
  }

  return {isPending, onPress: () => void confirmRemoval()};
}

import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../../ui/sheets/useConfirm';
import {showToast} from '../../../ui/showToast';
import type {ReportFormState} from './useReportForm';

/** Returns a function that asks, discards the form's report, and then calls `onDiscard`. */
export function useDiscardPrompt(
  {discard}: ReportFormState,
  onDiscard: () => void,
): () => void {
  const {t} = useTranslation();
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('reports.discard.title'),
      message: t('reports.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await discard())) return;
    showToast(t('reports.toasts.discarded'), 'info');
    onDiscard();
  }

  return () => void confirmDiscard();
}

import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../ui/sheets/useConfirm';
import {getFieldLabels} from './getFieldLabels';
import type {EditConflict} from './saveItem';

/** Returns a function that names what someone else changed and resolves to whether to save all the same. */
export function useConflictPrompt() {
  const {t} = useTranslation();
  const confirm = useConfirm();

  return function confirmOverwrite({
    remoteFields,
    overwrittenFields,
  }: EditConflict): Promise<boolean> {
    const [remoteLabels, overwrittenLabels] = [
      remoteFields,
      overwrittenFields,
    ].map(fields => getFieldLabels(fields, t).join(', '));
    const isDestructive = overwrittenFields.length > 0;
    const sentences = [
      remoteLabels && t('portal.conflict.changed', {fields: remoteLabels}),
      isDestructive
        ? t('portal.conflict.overlap', {fields: overwrittenLabels})
        : t('portal.conflict.noOverlap'),
    ];
    return confirm({
      title: t('portal.conflict.title'),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('portal.conflict.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive,
    });
  };
}

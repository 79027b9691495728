import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {forgetPushRegistration} from '../../notifications/pushRegistration';
import {useServices} from '../../services/ServicesContext';
import {useConfirm} from '../../ui/sheets/useConfirm';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {deleteReportData} from '../reports/data/deleteReportData';

export function useDataDeletion() {
  const {t} = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const {mutate, isPending, isSuccess, error} = useMutation({
    mutationFn: () =>
      forgetPushRegistration(services, () => deleteReportData(services)),
  });
  useAnnouncement(isSuccess ? t('legal.deletion.doneTitle') : null);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('legal.deletion.confirmTitle'),
      message: t('legal.deletion.confirmMessage'),
      confirmLabel: t('legal.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return {confirmDeletion, isPending, isSuccess, error};
}

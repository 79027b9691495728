import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {useServices} from '../../../services/ServicesContext';
import {Button} from '../../../ui/Button';
import {getErrorMessage} from '../../../ui/format/getErrorMessage';
import {useConfirm} from '../../../ui/sheets/useConfirm';
import {showToast} from '../../../ui/showToast';
import type {ListedReport} from '../data/localReport';
import {unsubscribeFromReport} from '../data/reportSubscriptions';

export function UnsubscribeButton({
  subscription,
}: {
  subscription: ListedReport;
}) {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const {mutate, isPending} = useMutation({
    mutationFn: () => unsubscribeFromReport(services, subscription),
    onSuccess() {
      showToast(t('reports.toasts.unsubscribed'), 'info');
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: error => showToast(getErrorMessage(error, t), 'error'),
  });

  async function confirmUnsubscription() {
    const isConfirmed = await confirm({
      title: t('reports.subscription.stopTitle'),
      message: t('reports.subscription.stopMessage'),
      confirmLabel: t('reports.subscription.stop'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <Button
      fill
      variant="tinted"
      icon="notifications-off-outline"
      label={t('reports.subscription.stop')}
      isPending={isPending}
      onPress={() => void confirmUnsubscription()}
    />
  );
}

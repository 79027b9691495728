import type {InboxFilter} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../ui/states/EmptyState';
import {NoMatchState} from '../../portal/NoMatchState';

interface EmptyInboxStateProps {
  filter: InboxFilter;
  onClearFilters: () => void;
}

export function EmptyInboxState({
  filter: {status, search},
  onClearFilters,
}: EmptyInboxStateProps) {
  const {t} = useTranslation();
  if (search) return <NoMatchState search={search} onClear={onClearFilters} />;
  if (!status)
    return (
      <EmptyState
        icon="file-tray-outline"
        title={t('staff.inbox.empty.title')}
        message={t('staff.inbox.empty.message')}
      />
    );

  const action = {label: t('staff.inbox.showAll'), onPress: onClearFilters};
  return status === 'open' ? (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('staff.inbox.noneOpen')}
      message={t('staff.inbox.empty.message')}
      action={action}
      actionVariant="tinted"
    />
  ) : (
    <EmptyState
      icon="file-tray-outline"
      title={t('staff.inbox.noneWithStatus.title')}
      message={t('staff.inbox.noneWithStatus.message')}
      action={action}
      actionVariant="tinted"
    />
  );
}

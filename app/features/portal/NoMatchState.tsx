import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../ui/states/EmptyState';

export function NoMatchState({
  search,
  onClear,
}: {
  search: string;
  onClear: () => void;
}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('portal.noMatch.title', {search})}
      message={t('portal.noMatch.message')}
      action={{label: t('portal.noMatch.action'), onPress: onClear}}
      actionVariant="tinted"
    />
  );
}

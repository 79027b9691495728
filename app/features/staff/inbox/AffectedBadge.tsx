import {useTranslation} from 'react-i18next';

import {Badge} from '../../../ui/Badge';

/** Renders nothing while only the reporter is affected. */
export function AffectedBadge({affectedCount}: {affectedCount: number}) {
  const {t} = useTranslation();
  if (affectedCount < 2) return null;
  return (
    <Badge
      tone="warning"
      icon="people"
      label={t('staff.report.affected', {total: affectedCount})}
    />
  );
}

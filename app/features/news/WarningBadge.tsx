import {useTranslation} from 'react-i18next';

import {useNow} from '../../services/device/useNow';
import {Badge} from '../../ui/Badge';

export function WarningBadge({expiresAt}: {expiresAt: string | null}) {
  const {t} = useTranslation();
  const now = useNow();

  if (expiresAt === null) return null;
  if (new Date(expiresAt) <= now)
    return <Badge label={t('news.expiredWarning')} />;
  return <Badge tone="danger" icon="warning" label={t('news.warning')} />;
}

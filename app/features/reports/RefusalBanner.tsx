import {DAILY_REPORT_LIMIT} from '@townbell/domain/reports/reportInput';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../ui/Banner';
import type {DraftReport} from './data/localReport';

export function RefusalBanner({
  refusal: {code, fieldErrors},
}: Pick<DraftReport, 'refusal'>) {
  const {t} = useTranslation();
  if (code === 'daily_limit_reached') {
    return (
      <Banner
        tone="warning"
        title={t('errors.api.daily_limit_reached')}
        message={t('reports.refusal.dailyLimit', {limit: DAILY_REPORT_LIMIT})}
      />
    );
  }
  if (code === 'lost_by_server') {
    return (
      <Banner
        tone="warning"
        title={t('reports.refusal.lostTitle')}
        message={t('reports.refusal.lost')}
      />
    );
  }
  const isOutside = fieldErrors.lat?.code === 'outside_municipality';
  return (
    <Banner
      tone="warning"
      title={t('reports.refusal.title')}
      message={t(isOutside ? 'reports.refusal.outside' : `errors.api.${code}`)}
    />
  );
}

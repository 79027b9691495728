import type {NewsItem} from '@townbell/domain/content/news';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../ui/Banner';
import {useOpenContent} from '../content/useOpenContent';

export function WarningBanner({warning}: {warning: NewsItem}) {
  const {t} = useTranslation();
  const openContent = useOpenContent();

  return (
    <Banner
      tone="danger"
      icon="warning"
      title={t('news.warning')}
      message={warning.title}
      onPress={() => openContent('news', warning.id)}
    />
  );
}

import {createListPageSchema} from '@townbell/domain/api/listPage';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {EmptyState} from '../../ui/states/EmptyState';
import {NewsRow} from '../news/NewsRow';
import {PortalListScreen} from '../portal/PortalListScreen';
import {NEWS_RESOURCE} from './useNewsEditor';

const newsPageSchema = createListPageSchema(NEWS_RESOURCE.itemSchema);

export function StaffNewsListScreen({
  navigation,
}: RootScreenProps<'StaffNewsList'>) {
  const {t} = useTranslation();

  return (
    <PortalListScreen
      kind={NEWS_RESOURCE.kind}
      path={NEWS_RESOURCE.path}
      pageSchema={newsPageSchema}
      title={t('newsEditor.listTitle')}
      searchPlaceholder={t('newsEditor.search')}
      renderItem={newsItem => (
        <NewsRow
          newsItem={newsItem}
          onPress={() =>
            navigation.navigate('NewsEditor', {newsId: newsItem.id})
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="newspaper-outline"
          title={t('news.emptyTitle')}
          message={t('newsEditor.emptyMessage')}
        />
      }
      addAction={{
        label: t('newsEditor.write'),
        onPress: () => navigation.navigate('NewsEditor'),
      }}
    />
  );
}

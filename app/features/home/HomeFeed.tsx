import type {NewsItem} from '@townbell/domain/content/news';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {NotificationOfferCard} from '../../notifications/NotificationOfferCard';
import {Button} from '../../ui/Button';
import {SectionHeader} from '../../ui/SectionHeader';
import type {EventSummary} from '../events/eventQueries';
import {EventRow} from '../events/EventRow';
import {LeadNewsCard} from '../news/LeadNewsCard';
import {NewsRow} from '../news/NewsRow';
import {NoNewsState} from '../news/NoNewsState';

/** The rows between the lead card and the events, which would otherwise lie below all ten news items. */
const TOP_ROW_COUNT = 2;

interface HomeFeedProps {
  news: readonly NewsItem[];
  events: readonly EventSummary[];
}

function renderNewsRow(newsItem: NewsItem) {
  return <NewsRow key={newsItem.id} newsItem={newsItem} />;
}

export function HomeFeed({news, events}: HomeFeedProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const [leadItem, ...otherItems] = news;
  const olderItems = otherItems.slice(TOP_ROW_COUNT);
  const openNewsList = () => navigation.navigate('NewsList');

  return (
    <>
      {leadItem && (
        <>
          <SectionHeader
            title={t('home.news')}
            action={{label: t('home.seeAll'), onPress: openNewsList}}
          />
          <LeadNewsCard newsItem={leadItem} />
          {otherItems.slice(0, TOP_ROW_COUNT).map(renderNewsRow)}
        </>
      )}
      <NotificationOfferCard />
      {events.length > 0 && (
        <>
          <SectionHeader
            title={t('home.events')}
            action={{
              label: t('home.seeAll'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
            }}
          />
          {events.map(event => (
            <EventRow key={event.id} event={event} />
          ))}
        </>
      )}
      {olderItems.length > 0 && (
        <>
          {events.length > 0 && <SectionHeader title={t('home.moreNews')} />}
          {olderItems.map(renderNewsRow)}
          <Button
            variant="tinted"
            label={t('news.all')}
            onPress={openNewsList}
          />
        </>
      )}
      {!leadItem && <NoNewsState />}
    </>
  );
}
